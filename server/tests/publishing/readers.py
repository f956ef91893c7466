from tests.builders import Cells
from wakelore.publishing.csv_format import read_csv_grid
from wakelore.publishing.table import extract_rows
from wakelore.publishing.xlsx_format import read_xlsx_grid


def read_csv_rows(content: bytes) -> list[Cells]:
    return [row.cells for row in extract_rows(read_csv_grid(content))]


def read_xlsx_rows(content: bytes) -> list[Cells]:
    return [row.cells for row in extract_rows(read_xlsx_grid(content))]

import io
import zipfile
from itertools import chain, repeat

import pytest

from tests.builders import (
    build_csv,
    build_easy_row,
    build_grid,
    build_numbered_rows,
    build_rows,
    encode_csv,
    encode_xlsx,
    replace_in_xlsx,
)
from tests.publishing.readers import read_csv_rows, read_xlsx_rows
from wakelore.publishing.problems import InvalidFileError
from wakelore.publishing.table import MAX_CELL_LENGTH, MAX_COLUMN_COUNT, extract_rows
from wakelore.publishing.xlsx_format import (
    MAX_UNCOMPRESSED_BYTE_SIZE,
    MAX_XML_ELEMENT_COUNT,
    MAX_XML_ROW_COUNT,
)

ROWS = build_rows()
GRID = build_grid(ROWS)
CLEAN_XLSX = encode_xlsx(GRID)


def append_xlsx_rows(rows_xml: str) -> bytes:
    return replace_in_xlsx(CLEAN_XLSX, "</sheetData>", f"{rows_xml}</sheetData>")


def test_10000_rows_are_accepted() -> None:
    assert len(read_csv_rows(build_csv(build_numbered_rows(10_000)))) == 10_000


def test_10001_rows_are_refused() -> None:
    with pytest.raises(InvalidFileError, match="more than 10,000 rows"):
        read_csv_rows(build_csv(build_numbered_rows(10_001)))


@pytest.mark.parametrize("column_count", [0, 11, 5000])
def test_reading_stops_in_a_long_run_of_empty_rows(column_count: int) -> None:
    empty_rows = repeat([""] * column_count, 5_000_000 // max(column_count, 1))
    with pytest.raises(InvalidFileError, match="1,500,000 cells, counting empty ones"):
        extract_rows(chain(GRID, empty_rows))
    assert next(empty_rows, None) is not None


def test_row_wider_than_a_spreadsheet_is_refused() -> None:
    with pytest.raises(InvalidFileError, match="more than 16,384 columns"):
        read_csv_rows(b"," * MAX_COLUMN_COUNT)


def test_oversized_cell_is_refused_with_its_position() -> None:
    with pytest.raises(InvalidFileError) as error:
        read_csv_rows(build_csv([build_easy_row(meaning="a" * (MAX_CELL_LENGTH + 1))]))
    assert str(error.value.problems[0]).startswith("row 2: meaning: Has 2,001 characters")


def test_oversized_cell_in_an_extra_column_is_ignored() -> None:
    header, *body = GRID
    grid = [[*header, "Remarks"], *([*values, "a" * (MAX_CELL_LENGTH + 1)] for values in body)]
    assert read_csv_rows(encode_csv(grid)) == ROWS


def test_xlsx_that_declares_the_largest_dimension_is_accepted() -> None:
    dimension = '<dimension ref="A1:XFD1048576"/>'
    content = replace_in_xlsx(CLEAN_XLSX, "<sheetViews>", f"{dimension}<sheetViews>")
    assert read_xlsx_rows(content) == ROWS


def test_xlsx_with_a_formatted_last_cell_is_accepted() -> None:
    content = append_xlsx_rows('<row r="1048576"><c r="XFD1048576" s="0"/></row>')
    assert read_xlsx_rows(content) == ROWS


def test_xlsx_with_too_many_empty_rows_is_refused() -> None:
    with pytest.raises(InvalidFileError, match="too many rows or cells"):
        read_xlsx_rows(append_xlsx_rows("<row/>" * MAX_XML_ROW_COUNT))


def test_xlsx_with_too_many_empty_cells_is_refused() -> None:
    row_xml = f"<row>{'<c/>' * 1000}</row>"
    with pytest.raises(InvalidFileError, match="too many rows or cells"):
        read_xlsx_rows(append_xlsx_rows(row_xml * (MAX_XML_ELEMENT_COUNT // 1000)))


def test_xlsx_over_the_uncompressed_limit_is_refused() -> None:
    output = io.BytesIO(CLEAN_XLSX)
    with zipfile.ZipFile(output, "a", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("padding.xml", bytes(MAX_UNCOMPRESSED_BYTE_SIZE))
    with pytest.raises(InvalidFileError, match="more than 50 MB"):
        read_xlsx_rows(output.getvalue())

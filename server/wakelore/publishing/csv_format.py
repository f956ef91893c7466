"""Reads and writes lesson files as CSV."""

import csv
import io
from collections.abc import Iterable, Iterator
from itertools import islice

from wakelore.publishing.columns import COLUMN_NAMES, convert_to_cells
from wakelore.publishing.formula_escaping import escape_formula
from wakelore.publishing.lesson import Lesson
from wakelore.publishing.problems import InvalidFileError, Problem
from wakelore.publishing.table import HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, is_header

DELIMITERS = ",;\t"


def read_csv_grid(content: bytes) -> Iterator[list[str]]:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = "The file is not UTF-8 text. Save it as “CSV UTF-8” or as XLSX."
        raise InvalidFileError(Problem(message)) from error
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=_find_delimiter(text), skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for values in reader:
            yield values
            row_number += 1
    except csv.Error as error:
        message = f"The row is not valid CSV ({error}). Check its quotation marks."
        raise InvalidFileError(Problem(message, row_number)) from error


def write_csv(lessons: Iterable[Lesson]) -> bytes:
    """Serialize lessons with a byte order mark, which makes Excel decode the file as UTF-8."""
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_NAMES)
    for lesson in lessons:
        writer.writerow(escape_formula(cell) for cell in convert_to_cells(lesson).values())
    return output.getvalue().encode("utf-8-sig")


def _find_delimiter(text: str) -> str:
    """Return the delimiter that splits the header. Lesson text never affects the result."""
    for line in islice(io.StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT):
        for delimiter in DELIMITERS:
            if is_header(line.replace('"', "").split(delimiter, MAX_COLUMN_COUNT)):
                return delimiter
    return ","

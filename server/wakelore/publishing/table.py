"""Finds the header in a grid of cells and maps the rows below it to the lesson columns."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice

from wakelore.publishing.columns import COLUMN_NAMES, COLUMNS
from wakelore.publishing.formula_escaping import unescape_formula
from wakelore.publishing.problems import InvalidFileError, Problem

MAX_ROW_COUNT = 10_000
# A spreadsheet has 16,384 columns and 1,048,576 rows, and may save formatted empty ones at its
# far edges. These limits accept that. An empty row counts as one cell.
MAX_COLUMN_COUNT = 16_384
MAX_CELL_COUNT = 1_500_000
# Above every column's own limit. Normalizing and searching a cell can take quadratic time.
MAX_CELL_LENGTH = 2_000
HEADER_SEARCH_ROW_COUNT = 20

_COLUMN_NAMES_BY_KEY = {name.lower(): name for name in COLUMN_NAMES}

# The lesson column's name at each labelled index, or None for a column that is ignored.
Header = dict[int, str | None]


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    cells: dict[str, str]


def is_header(values: Sequence[str]) -> bool:
    return sum(get_column_name(value) is not None for value in values) >= 3


def extract_rows(grid: Iterable[Sequence[str]]) -> list[Row]:
    """Return the non-empty rows below the header, with an entry for every lesson column."""
    numbered_rows = _enumerate_within_limits(grid)
    header = _read_header(numbered_rows)
    lesson_columns = {index: name for index, name in header.items() if name}
    rows: list[Row] = []
    problems: list[Problem] = []
    for number, values in numbered_rows:
        if not "".join(values).strip():
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise InvalidFileError(
                Problem(f"The file has more than {MAX_ROW_COUNT:,} rows. Split the topic in two.")
            )
        rows.append(_read_row(number, values, lesson_columns))
        if text := _find_unlabelled_text(values, header):
            message = (
                f"“{text[:40]}” is in a column without a header. "
                "Remove it, or put quotes around the cell that contains the separator."
            )
            problems.append(Problem(message, number))
    if problems:
        raise InvalidFileError(*problems)
    return rows


def _enumerate_within_limits(grid: Iterable[Sequence[str]]) -> Iterator[tuple[int, Sequence[str]]]:
    """Yield each row with its number, until MAX_COLUMN_COUNT or MAX_CELL_COUNT is exceeded."""
    cell_count = 0
    for number, values in enumerate(grid, start=1):
        if len(values) > MAX_COLUMN_COUNT:
            message = f"The row has more than {MAX_COLUMN_COUNT:,} columns. Remove the extra ones."
            raise InvalidFileError(Problem(message, number))
        cell_count += len(values) or 1
        if cell_count > MAX_CELL_COUNT:
            message = (
                f"The file has more than {MAX_CELL_COUNT:,} cells, counting empty ones. "
                "Copy only the lessons into a new file."
            )
            raise InvalidFileError(Problem(message))
        yield number, values


def _read_row(number: int, values: Sequence[str], lesson_columns: Mapping[int, str]) -> Row:
    cells = dict.fromkeys(COLUMN_NAMES, "")
    for index, name in lesson_columns.items():
        value = values[index] if index < len(values) else ""
        if len(value) > MAX_CELL_LENGTH:
            message = f"Has {len(value):,} characters, far more than a lesson can show."
            raise InvalidFileError(Problem(message, number, name))
        cells[name] = _clean_cell(value)
    return Row(number, cells)


def _find_unlabelled_text(values: Sequence[str], header: Header) -> str | None:
    texts = (value.strip() for index, value in enumerate(values) if index not in header)
    return next(filter(None, texts), None)


def _read_header(numbered_rows: Iterator[tuple[int, Sequence[str]]]) -> Header:
    """Consume numbered_rows up to and including the header."""
    for number, values in islice(numbered_rows, HEADER_SEARCH_ROW_COUNT):
        if is_header(values):
            return _parse_header(number, values)
    raise InvalidFileError(
        Problem(
            f"There is no header in the first {HEADER_SEARCH_ROW_COUNT} rows. "
            f"It names the columns {', '.join(COLUMN_NAMES)}."
        )
    )


def _parse_header(row_number: int, values: Sequence[str]) -> Header:
    header = {index: get_column_name(value) for index, value in enumerate(values) if value.strip()}
    names = list(header.values())
    problems: list[Problem] = []
    for column in COLUMNS:
        count = names.count(column.name)
        if count > 1:
            problems.append(Problem("The header has this column twice.", row_number, column.name))
        # Beside an unknown label, a missing optional column may be a misspelling of it.
        elif count == 0 and (column.is_required or None in names):
            problems.append(Problem("The header lacks this column.", row_number, column.name))
    if problems:
        raise InvalidFileError(*problems)
    return header


def get_column_name(value: str) -> str | None:
    return _COLUMN_NAMES_BY_KEY.get(re.sub(r"[\s_-]", "", value).lower())


def _clean_cell(value: str) -> str:
    text = unicodedata.normalize("NFC", re.sub(r"\r\n?", "\n", value)).strip()
    # An export keeps its escapes when a spreadsheet saves it again, as CSV or as XLSX.
    return unescape_formula(text)

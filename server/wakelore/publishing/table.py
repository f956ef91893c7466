"""Finds the header in a grid of cells and maps the rows below it to the lesson columns."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from wakelore.publishing.columns import COLUMN_NAMES, COLUMNS
from wakelore.publishing.formula_escaping import unescape_formula
from wakelore.publishing.problems import InvalidFileError, Problem

MAX_ROW_COUNT = 10_000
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
    numbered_rows = enumerate(grid, start=1)
    header = _read_header(numbered_rows)
    rows: list[Row] = []
    problems: list[Problem] = []
    for number, values in numbered_rows:
        texts = {index: _clean_cell(value) for index, value in enumerate(values) if value.strip()}
        if not texts:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise InvalidFileError(
                Problem(f"The file has more than {MAX_ROW_COUNT:,} rows. Split the topic in two.")
            )
        cells = {name: texts.get(index, "") for index, name in header.items() if name}
        rows.append(Row(number, dict.fromkeys(COLUMN_NAMES, "") | cells))
        if unlabelled_indexes := texts.keys() - header.keys():
            message = (
                f"“{texts[min(unlabelled_indexes)][:40]}” is in a column without a header. "
                "Remove it, or put quotes around the cell that contains the separator."
            )
            problems.append(Problem(message, number))
    if problems:
        raise InvalidFileError(*problems)
    return rows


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

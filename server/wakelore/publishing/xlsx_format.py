"""Reads lesson files that are saved as XLSX workbooks."""

import io
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import closing
from itertools import islice
from typing import Any
from xml.etree.ElementTree import ParseError

from openpyxl import Workbook, load_workbook

from wakelore.publishing.problems import InvalidFileError, Problem
from wakelore.publishing.table import HEADER_SEARCH_ROW_COUNT, get_column_name, is_header

MAX_UNCOMPRESSED_BYTE_SIZE = 50_000_000
# Formatted empty rows and cells take as long to parse as lessons do. For comparison, 10,000
# lessons have about 300,000 elements.
MAX_XML_ELEMENT_COUNT = 600_000
MAX_XML_ROW_COUNT = 100_000

# openpyxl has no exception type of its own for a damaged workbook.
_READ_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    LookupError,
    OSError,
    TypeError,
    ValueError,
)
# The number formats in which a spreadsheet displays a number as its plain digits.
_PLAIN_NUMBER_FORMATS = ("General", "@", "0")
_CONVERTED_TYPES = {
    "b": "a true or false value",
    "d": "a date or time",
    "e": "a formula error",
    "n": "a formatted number",
}


def read_xlsx_grid(content: bytes) -> Iterator[list[str]]:
    problems: list[Problem] = []
    try:
        _check_archive_size(content)
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        with closing(workbook):
            column_names: list[str | None] = []
            for cells in _find_lesson_sheet(workbook).iter_rows():
                # One formatted row at the bottom of a sheet puts a million of these before it.
                if not cells:
                    yield []
                    continue
                values = list(map(_get_cell_text, cells))
                problems += [
                    _describe_conversion(cell, column_name)
                    for cell, column_name in zip(cells, column_names, strict=False)
                    if column_name and _is_converted_cell(cell)
                ]
                if not column_names and is_header(values):
                    column_names = list(map(get_column_name, values))
                yield values
    except _READ_ERRORS as error:
        message = "The file is not a readable XLSX workbook. Save it again, without a password."
        raise InvalidFileError(Problem(message)) from error
    if problems:
        raise InvalidFileError(*problems)


def _check_archive_size(content: bytes) -> None:
    """Runs before load_workbook, which can parse whole sheets before it returns a row."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_UNCOMPRESSED_BYTE_SIZE:
            message = "The workbook unpacks to more than 50 MB. Copy the lessons into a new one."
            raise InvalidFileError(Problem(message))
        xml = b"".join(map(archive.read, members))
    element_count = xml.count(b"<") - xml.count(b"</")
    if element_count > MAX_XML_ELEMENT_COUNT or xml.count(b"<row") > MAX_XML_ROW_COUNT:
        message = (
            "The workbook has too many rows or cells, counting empty ones. "
            "Copy only the lessons into a new one."
        )
        raise InvalidFileError(Problem(message))


def _find_lesson_sheet(workbook: Workbook) -> Any:
    sheets = [sheet for sheet in workbook.worksheets if _has_header(sheet)]
    if len(sheets) > 1:
        titles = ", ".join(f"“{sheet.title}”" for sheet in sheets)
        raise InvalidFileError(Problem(f"Several sheets have lessons ({titles}). Keep only one."))
    return (sheets or workbook.worksheets)[0]


def _has_header(sheet: Any) -> bool:
    # Some programs record a wrong sheet size, which read-only mode would otherwise trust.
    sheet.reset_dimensions()
    rows = islice(sheet.iter_rows(values_only=True), HEADER_SEARCH_ROW_COUNT)
    return any(is_header([str(value) for value in values if value]) for values in rows)


def _get_cell_text(cell: Any) -> str:
    # Excel stores a carriage return as _x000D_, which openpyxl does not decode.
    return "" if cell.value is None else str(cell.value).replace("_x000D_", "\r")


def _is_converted_cell(cell: Any) -> bool:
    """Whether the stored value can differ from the text that the author typed."""
    if cell.value is None or cell.data_type not in _CONVERTED_TYPES:
        return False
    return cell.data_type != "n" or cell.number_format not in _PLAIN_NUMBER_FORMATS


def _describe_conversion(cell: Any, column_name: str) -> Problem:
    kind = _CONVERTED_TYPES[cell.data_type]
    message = f"The spreadsheet stored this cell as {kind}. Format it as text and type it again."
    return Problem(message, cell.row, column_name)

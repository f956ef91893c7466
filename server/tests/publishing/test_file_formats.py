import csv
import unicodedata
from datetime import date

import pytest

from tests.builders import (
    Cells,
    build_easy_row,
    build_grid,
    build_rows,
    encode_csv,
    encode_xlsx,
    replace_in_xlsx,
)
from tests.publishing.readers import read_csv_rows, read_xlsx_rows
from wakelore.publishing.columns import convert_to_lesson, split_list
from wakelore.publishing.csv_format import read_csv_grid, write_csv
from wakelore.publishing.problems import InvalidFileError
from wakelore.publishing.table import extract_rows

ROWS = build_rows(build_easy_row(id="ratio", term="3:1", meaning='three; "to", one'))
GRID = build_grid(ROWS)
HEADER, *BODY = GRID
CLEAN_CSV = encode_csv(GRID)

CSV_VARIANTS = {
    "clean": CLEAN_CSV,
    "byte order mark": b"\xef\xbb\xbf" + CLEAN_CSV,
    "semicolons": encode_csv(GRID, delimiter=";"),
    "tabs": encode_csv(GRID, delimiter="\t"),
    "CRLF": encode_csv(GRID, lineterminator="\r\n"),
    "all quoted": encode_csv(GRID, quoting=csv.QUOTE_ALL, delimiter=";"),
    "header case and spacing": encode_csv([[f" {name.upper()} " for name in HEADER], *BODY]),
    "header words": CLEAN_CSV.replace(b"exampleSentence", b"Example sentence"),
    "empty rows": encode_csv([HEADER, [], [""] * 11, *BODY, []]),
    "title": encode_csv([["Spanish, January; draft"], [], *GRID], delimiter=";"),
    "reordered columns": encode_csv(values[::-1] for values in GRID),
    "extra column": encode_csv([*values, "Remarks"] for values in GRID),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_CSV.decode()).encode(),
}


@pytest.mark.parametrize("variant", CSV_VARIANTS)
def test_csv_variant_gives_the_rows_of_a_clean_file(variant: str) -> None:
    assert read_csv_rows(CSV_VARIANTS[variant]) == ROWS


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (CLEAN_CSV.decode().encode("cp1252"), "not UTF-8"),
        (CLEAN_CSV.decode().encode("utf-16"), "not UTF-8"),
        (b"", "no header"),
        (CLEAN_CSV + b'x,easy,"unclosed', "quotation marks"),
        (CLEAN_CSV + b"x," * 12, "without a header"),
        (CLEAN_CSV.replace(b"note", b"term", 1), "twice"),
        (CLEAN_CSV.replace(b"acceptedAnswers", b"acepted"), "lacks this column"),
    ],
    ids=["cp1252", "utf-16", "empty", "quote", "overflow", "duplicate", "misspelled"],
)
def test_unreadable_csv_names_the_cause(content: bytes, expected_text: str) -> None:
    with pytest.raises(InvalidFileError, match=expected_text):
        read_csv_rows(content)


def test_row_numbers_count_title_and_empty_rows() -> None:
    rows = extract_rows(read_csv_grid(encode_csv([["Title"], HEADER, [], BODY[0]])))
    assert [row.number for row in rows] == [4]


def test_double_bar_in_a_list_is_text() -> None:
    assert split_list("a || b|c") == ("a || b", "c")


@pytest.mark.parametrize("term", ["=SUM(A1)", "+=", "-1", "@property"])
def test_export_escapes_formulas(term: str) -> None:
    exported = write_csv([convert_to_lesson(build_easy_row(term=term))])
    assert f',"\'{term}",'.encode() in exported


@pytest.mark.parametrize(
    "changes",
    [
        {"term": "=="},
        {"term": "'=' sign"},
        {"term": "'quoted'"},
        {"exampleSentence": "if x:\n    y()"},
        {"acceptedAnswers": "|| | or"},
    ],
)
def test_export_is_read_back_unchanged(changes: Cells) -> None:
    lesson = convert_to_lesson(build_easy_row(**changes))
    assert list(map(convert_to_lesson, read_csv_rows(write_csv([lesson])))) == [lesson]


def test_xlsx_with_a_cover_sheet_and_a_title_gives_the_rows_of_a_clean_file() -> None:
    assert read_xlsx_rows(encode_xlsx([["Cover"]], [["Title"], [], *GRID])) == ROWS


@pytest.mark.parametrize(("value", "expected"), [(1969, "1969"), (12.0, "12"), (1.5, "1.5")])
def test_xlsx_number_is_read_as_displayed(value: float, expected: str) -> None:
    [row] = read_xlsx_rows(encode_xlsx([HEADER, ["x", "easy", value]]))
    assert row["term"] == expected


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [(date(2027, 1, 2), "a date"), (True, "true or false"), ("#NAME?", "formula error")],
)
def test_xlsx_converted_cell_is_refused_with_its_position(
    value: object, expected_text: str
) -> None:
    with pytest.raises(InvalidFileError, match=expected_text) as error:
        read_xlsx_rows(encode_xlsx([HEADER, ["x", "easy", value]]))
    assert str(error.value.problems[0]).startswith("row 2: term: ")


def test_xlsx_date_in_an_extra_column_is_ignored() -> None:
    grid = [[*HEADER, "Checked on"], *([*values, date(2027, 1, 2)] for values in BODY)]
    assert read_xlsx_rows(encode_xlsx(grid)) == ROWS


def test_export_saved_as_xlsx_is_read_back_unchanged() -> None:
    row = build_easy_row(term="===")
    exported_lines = write_csv([convert_to_lesson(row)]).decode("utf-8-sig").splitlines()
    assert read_xlsx_rows(encode_xlsx(csv.reader(exported_lines))) == [row]


def test_xlsx_escaped_carriage_return_is_part_of_the_line_break() -> None:
    [row] = read_xlsx_rows(encode_xlsx(build_grid([build_easy_row(example="a_x000D_\nb")])))
    assert row["example"] == "a\nb"


def test_xlsx_with_two_lesson_sheets_is_refused() -> None:
    with pytest.raises(InvalidFileError, match="Several sheets"):
        read_xlsx_rows(encode_xlsx(GRID, GRID))


@pytest.mark.parametrize(
    "content",
    [
        CLEAN_CSV,
        encode_xlsx(GRID)[:2000],
        replace_in_xlsx(encode_xlsx(GRID), "<workbookView ", '<workbookView unknown="1" '),
    ],
    ids=["csv", "truncated", "unknown attribute"],
)
def test_damaged_xlsx_is_refused(content: bytes) -> None:
    with pytest.raises(InvalidFileError, match="not a readable XLSX"):
        read_xlsx_rows(content)

from typing import Any

import pytest

from tests.builders import (
    Cells,
    build_easy_row,
    build_edition,
    build_extra_row,
    build_grid,
    build_hard_row,
    build_normal_row,
    build_rows,
)
from wakelore.enums import TopicField
from wakelore.publishing.problems import InvalidFileError, Problem
from wakelore.publishing.table import extract_rows
from wakelore.publishing.validation import validate_rows


def find_problems(rows: list[Cells], **edition: Any) -> list[Problem]:
    try:
        validate_rows(extract_rows(build_grid(rows)), build_edition(**edition))
    except InvalidFileError as error:
        return list(error.problems)
    return []


@pytest.mark.parametrize(
    ("column", "value", "expected_text"),
    [
        ("id", "La Silla", "lower-case letters"),
        ("id", "mesa", "already used in row 2"),
        ("difficulty", "medium", "not a level"),
        ("term", "LA MESA", "already used in row 2"),
        ("term", "la façade", "“ç” is not on the app’s Spanish keyboard"),
        ("meaning", "", "Is empty"),
        ("meaning", "x" * 71, "71 characters"),
        ("meaning", "the table.", "full stop"),
        ("meaning", "like LA SÍLLA", "gives the answer away"),
        ("meaning", "silla", "gives the answer away"),
        ("example", "una\x00silla", "U+0000"),
        ("example", "una\nsilla", "one line"),
        ("note", "A note", "Must be empty"),
        ("distractors", "dog|cat", "Has 2 wrong meanings"),
        ("distractors", "dog|Dog|cat", "same option"),
        ("distractors", "dog|Thé Table|cat", "same option"),
        ("acceptedAnswers", "|".join(map(str, range(21))), "Has 21 answers"),
    ],
)
def test_invalid_cell_is_reported_with_its_row_and_column(
    column: str, value: str, expected_text: str
) -> None:
    row = build_easy_row(id="silla", term="la silla") | {column: value}
    [problem] = find_problems(build_rows(row))
    assert (problem.row_number, problem.column) == (5, column)
    assert expected_text in problem.message


def test_every_problem_is_reported() -> None:
    rows = [build_easy_row(meaning=""), build_normal_row(), build_hard_row(id="?", note="")]
    locations = {(problem.row_number, problem.column) for problem in find_problems(rows)}
    assert locations == {(2, "meaning"), (4, "id"), (4, "note")}


def test_file_needs_all_three_levels() -> None:
    [problem] = find_problems([build_easy_row(), build_normal_row()])
    assert "no hard lesson" in problem.message


def test_meaning_may_contain_the_term_inside_a_longer_word() -> None:
    assert find_problems(build_rows(build_easy_row(id="a", term="arte", meaning="a quarter"))) == []


def test_term_may_have_a_typographic_apostrophe() -> None:
    rows = build_rows(build_easy_row(id="eau", term="l’eau"))
    assert find_problems(rows, subject_lang="fr") == []


@pytest.mark.parametrize(
    ("code", "expected_count"), [("a\nb\nc", 0), ("a\nb\nc\nd", 1), ("a\n" + "b" * 37, 1)]
)
def test_code_example_is_limited_to_three_short_lines(code: str, expected_count: int) -> None:
    rows = [build_easy_row(), build_normal_row(exampleSentence=code), build_hard_row()]
    assert len(find_problems(rows, field=TopicField.CODE)) == expected_count


@pytest.mark.parametrize("term", ["学校", "学校 ( )"])
def test_japanese_text_needs_romaji(term: str) -> None:
    rows = [build_easy_row(term=term, example="大きい学校 (ookii gakkou)")]
    problems = find_problems(rows, subject_lang="ja")
    assert [problem.column for problem in problems if problem.row_number] == ["term"]


def test_lessons_are_ordered_by_level_then_by_row() -> None:
    rows = extract_rows(build_grid(build_rows(build_extra_row())))
    lessons = validate_rows(rows, build_edition())
    assert [lesson.id for lesson in lessons] == ["mesa", "cama", "cafe", "madrugar"]

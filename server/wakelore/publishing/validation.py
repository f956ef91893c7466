"""Validates the rows of a lesson file. Messages are written for the staff who fix the file."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Mapping
from itertools import chain

from wakelore.enums import Difficulty, TopicField
from wakelore.publishing.columns import COLUMNS, Column, convert_to_lesson, split_list
from wakelore.publishing.lesson import SLUG_PATTERN, Lesson, TopicEdition, group_lessons_by_level
from wakelore.publishing.problems import InvalidFileError, Problem
from wakelore.publishing.questions import list_accepted_answers
from wakelore.publishing.table import Row
from wakelore.publishing.text import find_contained_answer, fold_text, split_romanized

DISTRACTOR_COUNT = 3
MAX_ACCEPTED_ANSWER_COUNT = 20
MAX_CODE_LINE_COUNT = 3
MAX_CODE_LINE_LENGTH = 36
# The app's answer checker treats these as ASCII quotes and a space.
ASCII_EQUIVALENTS = "‘’“”\u00a0"

# A column name and a message.
CellError = tuple[str, str]


def validate_rows(rows: Iterable[Row], edition: TopicEdition) -> list[Lesson]:
    """Return the lessons ordered by level, or raise InvalidFileError with every problem."""
    lessons: list[Lesson] = []
    problems: list[Problem] = []
    first_row_numbers: dict[tuple[str, str], int] = {}
    for row in rows:
        errors = list(_check_duplicates(row, first_row_numbers))
        if row.cells["difficulty"].lower() in list(Difficulty):
            lesson = convert_to_lesson(row.cells)
            lessons.append(lesson)
            errors += _check_lesson(lesson, row.cells, edition)
        else:
            value = row.cells["difficulty"]
            errors.append(("difficulty", f"“{value}” is not a level. Use easy, normal or hard."))
        problems += [Problem(message, row.number, column) for column, message in errors]

    lessons_by_level = group_lessons_by_level(lessons)
    problems += [
        Problem(f"There is no {level} lesson. A file needs all three levels.", column="difficulty")
        for level, level_lessons in lessons_by_level.items()
        if not level_lessons
    ]
    if problems:
        raise InvalidFileError(*problems)
    return list(chain.from_iterable(lessons_by_level.values()))


def _check_duplicates(
    row: Row, first_row_numbers: dict[tuple[str, str], int]
) -> Iterator[CellError]:
    for column in ("id", "term"):
        value = row.cells[column]
        first_row_number = first_row_numbers.setdefault((column, value.lower()), row.number)
        if value and first_row_number != row.number:
            yield column, f"“{value}” is already used in row {first_row_number}."


def _check_lesson(
    lesson: Lesson, cells: Mapping[str, str], edition: TopicEdition
) -> Iterator[CellError]:
    for column in COLUMNS:
        for message in _check_cell(cells[column.name], column, lesson.difficulty):
            yield column.name, message
    if lesson.id and not re.fullmatch(SLUG_PATTERN, lesson.id):
        yield "id", f"“{lesson.id}” must be lower-case letters and digits, joined by hyphens."
    if lesson.meaning.endswith(".") and not lesson.meaning.endswith("..."):
        yield "meaning", "Remove the final full stop."
    yield from _check_line_breaks(cells, edition)
    yield from _check_distractors(lesson)
    yield from _check_answers(lesson, edition)
    if edition.subject_language.is_romanized:
        yield from _check_romanization(cells)


def _check_cell(cell: str, column: Column, difficulty: Difficulty) -> Iterator[str]:
    entries = split_list(cell) if column.is_list else [cell] if cell else []
    if difficulty not in column.levels:
        if cell:
            yield f"Must be empty: {difficulty} lessons do not use it."
        return
    if column.is_required and not entries:
        yield f"Is empty, but {difficulty} lessons need it."
    for entry in entries:
        if len(entry) > column.max_length:
            yield f"Has {len(entry)} characters; at most {column.max_length} fit."
    for character in sorted(set(cell) - {"\n"}):
        if unicodedata.category(character) == "Cc":
            yield f"Contains the control character U+{ord(character):04X}."


def _check_line_breaks(cells: Mapping[str, str], edition: TopicEdition) -> Iterator[CellError]:
    for column, cell in cells.items():
        if "\n" not in cell:
            continue
        lines = cell.split("\n")
        if column != "exampleSentence" or edition.field is not TopicField.CODE:
            yield column, "Must be one line."
        elif len(lines) > MAX_CODE_LINE_COUNT:
            yield column, f"Has {len(lines)} lines; at most {MAX_CODE_LINE_COUNT} fit."
        elif (length := max(map(len, lines))) > MAX_CODE_LINE_LENGTH:
            yield column, f"A line has {length} characters; at most {MAX_CODE_LINE_LENGTH} fit."


def _check_distractors(lesson: Lesson) -> Iterator[CellError]:
    if not lesson.distractors or lesson.difficulty is Difficulty.HARD:
        return
    if (count := len(lesson.distractors)) != DISTRACTOR_COUNT:
        yield "distractors", f"Has {count} wrong meanings; give {DISTRACTOR_COUNT}, separated by |."
        return
    options = {fold_text(lesson.meaning): lesson.meaning}
    for distractor in lesson.distractors:
        key = fold_text(distractor)
        if key in options:
            yield "distractors", f"“{distractor}” is the same option as “{options[key]}”."
        options[key] = distractor


def _check_answers(lesson: Lesson, edition: TopicEdition) -> Iterator[CellError]:
    if not lesson.term:
        return
    if (count := len(lesson.accepted_answers)) > MAX_ACCEPTED_ANSWER_COUNT:
        yield "acceptedAnswers", f"Has {count} answers; the limit is {MAX_ACCEPTED_ANSWER_COUNT}."
        return
    answers = list_accepted_answers(lesson, edition)
    if answer := find_contained_answer(lesson.meaning, answers):
        yield "meaning", f"Contains “{answer}”, which gives the answer away."
    if find_contained_answer(lesson.term, [lesson.meaning]) and not answer:
        yield "meaning", "Appears in the term, which gives the answer away."
    language = edition.subject_language
    untypable = sorted(
        character
        for character in set(answers[0].lower())
        if not character.isascii()
        and character not in language.accented_letters + ASCII_EQUIVALENTS
    )
    if untypable and not language.is_romanized:
        yield "term", f"“{' '.join(untypable)}” is not on the app’s {language.name} keyboard."


def _check_romanization(cells: Mapping[str, str]) -> Iterator[CellError]:
    for column in ("term", "example", "exampleSentence"):
        if cells[column] and not split_romanized(cells[column]):
            yield column, "Must end with a space and ASCII romaji in parentheses: 学校 (gakkou)."

"""The columns of a lesson file, and the conversion between cells and a Lesson."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from wakelore.enums import Difficulty
from wakelore.publishing.lesson import MAX_SLUG_LENGTH, Lesson

_ALL = frozenset(Difficulty)
_ABOVE_EASY = _ALL - {Difficulty.EASY}
_BELOW_HARD = _ALL - {Difficulty.HARD}
_HARD = frozenset({Difficulty.HARD})

# A single | separates list entries. A run of two or more is text, as in the operator ||.
_LIST_SEPARATOR = re.compile(r"(?<!\|)\|(?!\|)")


@dataclass(frozen=True)
class Column:
    name: str
    # In a list column the limit applies to each entry.
    max_length: int
    levels: frozenset[Difficulty] = _ALL
    is_required: bool = True
    is_list: bool = False


COLUMNS = (
    Column("id", MAX_SLUG_LENGTH),
    Column("difficulty", 6),
    Column("term", 40),
    Column("meaning", 70),
    Column("example", 70),
    Column("exampleSentence", 100, _ABOVE_EASY),
    Column("exampleTranslation", 110, _ABOVE_EASY),
    Column("preciseSense", 130, _HARD),
    Column("note", 140, _HARD),
    Column("distractors", 70, _BELOW_HARD, is_list=True),
    Column("acceptedAnswers", 40, is_required=False, is_list=True),
)
COLUMN_NAMES = tuple(column.name for column in COLUMNS)


def split_list(cell: str) -> tuple[str, ...]:
    return tuple(entry.strip() for entry in _LIST_SEPARATOR.split(cell) if entry.strip())


def join_list(entries: tuple[str, ...]) -> str:
    # Spaces keep the separator apart from an entry that starts or ends with ||.
    separator = " | " if any("|" in entry for entry in entries) else "|"
    return separator.join(entries)


def convert_to_lesson(cells: Mapping[str, str]) -> Lesson:
    return Lesson(
        id=cells["id"],
        difficulty=Difficulty(cells["difficulty"].lower()),
        term=cells["term"],
        meaning=cells["meaning"],
        example=cells["example"],
        example_sentence=cells["exampleSentence"],
        example_translation=cells["exampleTranslation"],
        precise_sense=cells["preciseSense"],
        note=cells["note"],
        distractors=split_list(cells["distractors"]),
        accepted_answers=split_list(cells["acceptedAnswers"]),
    )


def convert_to_cells(lesson: Lesson) -> dict[str, str]:
    return {
        "id": lesson.id,
        "difficulty": lesson.difficulty.value,
        "term": lesson.term,
        "meaning": lesson.meaning,
        "example": lesson.example,
        "exampleSentence": lesson.example_sentence,
        "exampleTranslation": lesson.example_translation,
        "preciseSense": lesson.precise_sense,
        "note": lesson.note,
        "distractors": join_list(lesson.distractors),
        "acceptedAnswers": join_list(lesson.accepted_answers),
    }

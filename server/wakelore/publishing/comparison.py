"""Compares an uploaded file's lessons with the published ones."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Literal

from wakelore.publishing.columns import convert_to_cells
from wakelore.publishing.lesson import Lesson


@dataclass(frozen=True)
class Change:
    kind: Literal["added", "changed", "removed"]
    lesson: Lesson
    # The old and the new text of each changed cell, by column name.
    cells: dict[str, tuple[str, str]] = field(default_factory=dict)
    # The id under which an added lesson's term is already published.
    previous_id: str | None = None


@dataclass(frozen=True)
class LanguageMismatches:
    """How a file's ids and levels differ from those of another lesson language."""

    # Pairs of the file's lesson and the other language's.
    different_ids: list[tuple[Lesson, Lesson]]
    different_levels: list[tuple[Lesson, Lesson]]
    only_in_file: list[Lesson]
    only_in_other_language: list[Lesson]


def compare_lessons(published: Sequence[Lesson], uploaded: Sequence[Lesson]) -> list[Change]:
    """Return the removed, changed and added lessons, in that order."""
    published_by_id = {lesson.id: lesson for lesson in published}
    ids_by_term = {lesson.term.lower(): lesson.id for lesson in published}
    uploaded_ids = {lesson.id for lesson in uploaded}
    removed = [Change("removed", lesson) for lesson in published if lesson.id not in uploaded_ids]
    changed = [
        Change("changed", lesson, cells=_compare_cells(old, lesson))
        for lesson in uploaded
        if (old := published_by_id.get(lesson.id)) and old != lesson
    ]
    added = [
        Change("added", lesson, previous_id=ids_by_term.get(lesson.term.lower()))
        for lesson in uploaded
        if lesson.id not in published_by_id
    ]
    return [*removed, *changed, *added]


def compare_languages(
    uploaded: Sequence[Lesson], other_lessons: Sequence[Lesson]
) -> LanguageMismatches | None:
    """Pair the lessons by term, else by id. Return None if all ids and levels agree."""
    others_by_id = {other.id: other for other in other_lessons}
    others_by_term = {other.term.lower(): other for other in other_lessons}
    pairs: list[tuple[Lesson, Lesson]] = []
    only_in_file: list[Lesson] = []
    for lesson in uploaded:
        if other := others_by_term.get(lesson.term.lower()) or others_by_id.get(lesson.id):
            pairs.append((lesson, other))
        else:
            only_in_file.append(lesson)
    known_ids = {lesson.id for lesson in uploaded} | {other.id for _, other in pairs}
    mismatches = LanguageMismatches(
        different_ids=[(lesson, other) for lesson, other in pairs if lesson.id != other.id],
        different_levels=[
            (lesson, other) for lesson, other in pairs if lesson.difficulty is not other.difficulty
        ],
        only_in_file=only_in_file,
        only_in_other_language=[other for other in other_lessons if other.id not in known_ids],
    )
    return mismatches if any(vars(mismatches).values()) else None


def _compare_cells(old: Lesson, new: Lesson) -> dict[str, tuple[str, str]]:
    old_cells = convert_to_cells(old)
    return {
        column: (old_cells[column], text)
        for column, text in convert_to_cells(new).items()
        if text != old_cells[column]
    }

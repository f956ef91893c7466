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


def _compare_cells(old: Lesson, new: Lesson) -> dict[str, tuple[str, str]]:
    old_cells = convert_to_cells(old)
    return {
        column: (old_cells[column], text)
        for column, text in convert_to_cells(new).items()
        if text != old_cells[column]
    }

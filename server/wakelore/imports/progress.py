"""Reports an import's progress to the database and to the browsers that watch it."""

import time
from collections.abc import Iterable, Iterator
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import update

from wakelore.extensions import db, socketio
from wakelore.models import LessonImport
from wakelore.models.base import get_current_time
from wakelore.models.lesson_import import PENDING_STATES

REPORT_INTERVAL_SECONDS = 0.1

Item = TypeVar("Item")


class SupersededAttemptError(Exception):
    """The import was retried or has finished, so this attempt must stop."""


def render_status(lesson_import: LessonImport) -> dict[str, Any]:
    return {
        "state": lesson_import.effective_state.value,
        "checkedRowCount": lesson_import.checked_row_count,
        "rowCount": lesson_import.row_count,
    }


class ProgressReporter:
    def __init__(self, import_id: UUID, attempt: int) -> None:
        self._import_id = import_id
        self._attempt = attempt
        self._reported_at = time.monotonic()

    def report_progress(self, **values: Any) -> LessonImport:
        """Store the column values with a heartbeat, and emit the new status."""
        lesson_import = db.session.scalar(
            update(LessonImport)
            .filter_by(id=self._import_id, attempt=self._attempt)
            .where(LessonImport.state.in_(PENDING_STATES))
            .values(heartbeat_at=get_current_time(), **values)
            .returning(LessonImport)
        )
        if lesson_import is None:
            raise SupersededAttemptError
        status = render_status(lesson_import)
        db.session.commit()
        socketio.emit("progress", status, to=str(self._import_id))
        self._reported_at = time.monotonic()
        return lesson_import

    def track_items(self, items: Iterable[Item], count_column: str) -> Iterator[Item]:
        """Yield items, and periodically report in count_column how many were consumed."""
        for count, item in enumerate(items):
            if time.monotonic() - self._reported_at >= REPORT_INTERVAL_SECONDS:
                self.report_progress(**{count_column: count})
            yield item

import uuid
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wakelore.models.base import Base, get_current_time
from wakelore.models.topic import Topic

HEARTBEAT_TIMEOUT = timedelta(seconds=30)


class ImportState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    # The task raised an exception, or its worker stopped reporting. It can be retried.
    INTERRUPTED = "interrupted"
    INVALID = "invalid"
    READY = "ready"
    PUBLISHED = "published"


PENDING_STATES = (ImportState.QUEUED, ImportState.RUNNING)


class LessonImport(Base):
    """An uploaded lesson file on its way to publication."""

    __tablename__ = "lesson_imports"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id"), index=True)
    explain_lang: Mapped[str]
    file_name: Mapped[str]
    stored_file_name: Mapped[str]
    created_by: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    state: Mapped[ImportState] = mapped_column(default=ImportState.QUEUED)
    # Incremented by a retry, so that the task of an earlier attempt can no longer write.
    attempt: Mapped[int] = mapped_column(default=1)
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
    checked_row_count: Mapped[int] = mapped_column(default=0)
    row_count: Mapped[int] = mapped_column(default=0)
    problems: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)
    rows: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list, deferred=True)
    published_version: Mapped[int | None]

    topic: Mapped[Topic] = relationship()

    @property
    def effective_state(self) -> ImportState:
        """The stored state, or INTERRUPTED after HEARTBEAT_TIMEOUT without a report."""
        is_stale = get_current_time() - self.heartbeat_at > HEARTBEAT_TIMEOUT
        return ImportState.INTERRUPTED if self.state in PENDING_STATES and is_stale else self.state

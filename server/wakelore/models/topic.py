"""Topics and their published versions. Rows of a version are never updated."""

from datetime import datetime

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wakelore.enums import Difficulty, TopicField
from wakelore.models.base import Base, get_current_time


class Topic(Base):
    __tablename__ = "topics"

    id: Mapped[str] = mapped_column(primary_key=True)
    field: Mapped[TopicField]
    # None when the terms are in the lesson language.
    subject_lang: Mapped[str | None]
    titles: Mapped[dict[str, str]] = mapped_column(JSONB)
    # 0 until the first publication.
    latest_version: Mapped[int] = mapped_column(default=0)

    @property
    def display_title(self) -> str:
        """The title in the console's language, if the topic has one."""
        return self.titles.get("en") or self.id.replace("-", " ").capitalize()

    @property
    def taught_language(self) -> str | None:
        """A language topic's subject, which cannot also be its lesson language."""
        return self.subject_lang if self.field is TopicField.LANGUAGES else None


class TopicVersion(Base):
    __tablename__ = "topic_versions"

    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # An account's email address, or None for seeded content.
    published_by: Mapped[str | None]
    description: Mapped[str]

    lesson_sets: Mapped[list["LessonSet"]] = relationship(order_by="LessonSet.explain_lang")
    packs: Mapped[list["Pack"]] = relationship(order_by="[Pack.explain_lang, Pack.difficulty]")


def _create_version_reference() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["topic_id", "version"], ["topic_versions.topic_id", "topic_versions.version"]
    )


class LessonSet(Base):
    """The source lessons of one version in one lesson language."""

    __tablename__ = "lesson_sets"
    __table_args__ = (_create_version_reference(),)

    topic_id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    explain_lang: Mapped[str] = mapped_column(primary_key=True)
    # Covers the rows and the topic's metadata, but not the version number.
    sha256: Mapped[str]
    rows: Mapped[list[dict[str, str]]] = mapped_column(JSONB, deferred=True)


class Pack(Base):
    """A response of GET /packs, rendered and compressed at publication."""

    __tablename__ = "packs"
    __table_args__ = (_create_version_reference(),)

    topic_id: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    explain_lang: Mapped[str] = mapped_column(primary_key=True)
    difficulty: Mapped[Difficulty] = mapped_column(primary_key=True)
    item_count: Mapped[int]
    # Of the uncompressed body.
    sha256: Mapped[str]
    gzipped_body: Mapped[bytes] = mapped_column(deferred=True)


class SeededFile(Base):
    """The digest that a file of content/ had when it was last seeded."""

    __tablename__ = "seeded_files"

    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id"), primary_key=True)
    file_name: Mapped[str] = mapped_column(primary_key=True)
    sha256: Mapped[str]

"""The steps of an import that a member of staff triggers. Each one commits."""

import uuid

from werkzeug.datastructures import FileStorage

from wakelore.extensions import db, lesson_uploads
from wakelore.imports.tasks import check_import
from wakelore.languages import LESSON_LANGUAGES
from wakelore.models import ImportState, LessonImport, Topic
from wakelore.models.base import get_current_time
from wakelore.publishing.columns import convert_to_lesson
from wakelore.publishing.versions import find_lesson_sets, lock_topic, publish_version

MAX_LESSON_FILE_BYTE_SIZE = 5_000_000
MAX_FILE_NAME_LENGTH = 120


class StalePreviewError(Exception):
    """The published lessons changed after the preview was rendered."""


def start_import(topic: Topic, explain_lang: str, file: FileStorage, email: str) -> LessonImport:
    file_name = "".join(filter(str.isprintable, file.filename or ""))
    # Flask-Reuploaded rejects a name without an ASCII stem, such as урок.csv.
    file.filename = f"{uuid.uuid4()}.{file_name.rpartition('.')[2].lower()}"
    lesson_import = LessonImport(
        topic_id=topic.id,
        explain_lang=explain_lang,
        file_name=file_name[-MAX_FILE_NAME_LENGTH:],
        stored_file_name=lesson_uploads.save(file),
        created_by=email,
    )
    db.session.add(lesson_import)
    _commit_and_enqueue_check(lesson_import)
    return lesson_import


def retry_import(lesson_import: LessonImport) -> None:
    db.session.refresh(lesson_import, with_for_update=True)
    if lesson_import.effective_state is not ImportState.INTERRUPTED:
        return
    lesson_import.state = ImportState.QUEUED
    lesson_import.attempt += 1
    lesson_import.heartbeat_at = get_current_time()
    lesson_import.row_count = lesson_import.checked_row_count = 0
    _commit_and_enqueue_check(lesson_import)


def publish_import(lesson_import: LessonImport, previewed_sha256: str, email: str) -> None:
    """Publish a READY import, and do nothing in any other state, so a repeat is harmless.

    previewed_sha256 identifies the lesson set that the preview compared with, or is empty.
    """
    topic = lock_topic(lesson_import.topic_id)
    db.session.refresh(lesson_import)
    if lesson_import.state is not ImportState.READY:
        return
    language = lesson_import.explain_lang
    lesson_set = find_lesson_sets(topic).get(language)
    if previewed_sha256 != (lesson_set.sha256 if lesson_set else ""):
        raise StalePreviewError
    publish_version(
        topic,
        {language: [convert_to_lesson(cells) for cells in lesson_import.rows]},
        description=f"Imported {lesson_import.file_name} in {LESSON_LANGUAGES[language].name}",
        published_by=email,
    )
    lesson_import.state = ImportState.PUBLISHED
    lesson_import.published_version = topic.latest_version
    lesson_import.rows = []
    db.session.commit()


def _commit_and_enqueue_check(lesson_import: LessonImport) -> None:
    db.session.commit()
    check_import.delay(str(lesson_import.id), lesson_import.attempt)

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

import pytest
from flask import Flask
from sqlalchemy import text
from werkzeug.test import TestResponse

from tests.builders import (
    build_csv,
    build_easy_row,
    build_extra_row,
    build_grid,
    build_hard_row,
    build_normal_row,
    build_rows,
    encode_xlsx,
    publish_rows,
)
from tests.console.console_client import ConsoleClient, extract_text
from wakelore.extensions import db
from wakelore.imports.tasks import check_import
from wakelore.models import ImportState, LessonImport

NEW_ROWS = build_rows(build_extra_row())
NEW_CSV = build_csv(NEW_ROWS)
OTHER_ROWS = build_rows(build_easy_row(id="luz", term="la luz"))


@pytest.fixture
def preview(editor: ConsoleClient) -> TestResponse:
    return editor.upload_lessons(NEW_CSV)


def test_preview_lists_added_changed_and_removed_lessons(editor: ConsoleClient) -> None:
    rows = [NEW_ROWS[-1], build_normal_row(meaning="the espresso"), build_hard_row()]
    page_text = extract_text(editor.upload_lessons(build_csv(rows)))
    assert "Added la cama" in page_text
    assert "Changed el café Normal · cafe meaning the coffee the espresso" in page_text
    assert "Removed la mesa" in page_text


def test_preview_warns_when_a_term_gets_a_new_id(editor: ConsoleClient) -> None:
    rows = [build_easy_row(id="table"), build_normal_row(), build_hard_row()]
    assert "live with the id mesa" in extract_text(editor.upload_lessons(build_csv(rows)))


@pytest.mark.usefixtures("preview")
def test_upload_alone_publishes_nothing(editor: ConsoleClient) -> None:
    assert editor.count_versions() == 1


@pytest.mark.parametrize(
    ("file_name", "content"),
    [("урок.csv", NEW_CSV), ("../Lessons.XLSX", encode_xlsx(build_grid(NEW_ROWS)))],
    ids=["csv", "xlsx"],
)
def test_published_file_is_served(editor: ConsoleClient, file_name: str, content: bytes) -> None:
    editor.publish_preview(editor.upload_lessons(content, file_name))
    assert (
        "spanish.cama" in editor.get("/packs?topicId=spanish&explainLang=en&difficulty=easy").text
    )


def test_import_adds_a_lesson_language(editor: ConsoleClient) -> None:
    editor.publish_preview(editor.upload_lessons(NEW_CSV, language="fr"))
    assert editor.get("/topics?explainLang=fr").get_json()["topics"][0]["title"] == "Espagnol"


def test_errors_are_listed_with_row_and_column(editor: ConsoleClient) -> None:
    rows = [build_easy_row(meaning=""), build_normal_row(), build_hard_row(note="")]
    page_text = extract_text(editor.upload_lessons(build_csv(rows)))
    assert "2 meaning Is empty" in page_text
    assert "4 note Is empty" in page_text


def test_error_that_quotes_a_nul_is_shown(editor: ConsoleClient) -> None:
    response = editor.upload_lessons(build_csv(build_rows(build_easy_row(difficulty="ea\x00sy"))))
    assert "is not a level" in extract_text(response)


def test_invalid_import_cannot_be_published(editor: ConsoleClient) -> None:
    editor.post(f"{editor.upload_lessons(b'', language='fr').request.path}/publish")
    assert editor.count_versions() == 1


@pytest.mark.parametrize(
    ("file_name", "byte_size", "expected_text"),
    [
        ("lessons.pdf", 10, "ends in .csv or .xlsx"),
        ("lessons.csv", 5_000_001, "larger than 5 MB"),
        ("lessons.csv", 7_000_000, "up to 5 MB"),
    ],
)
def test_unsuitable_upload_is_refused_in_the_request(
    editor: ConsoleClient, file_name: str, byte_size: int, expected_text: str
) -> None:
    response = editor.upload_lessons(bytes(byte_size), file_name)
    assert response.history == ()
    assert expected_text in extract_text(response)


@pytest.mark.usefixtures("preview")
def test_checked_file_is_deleted(app: Flask) -> None:
    assert list(Path(app.config["UPLOADED_LESSONS_DEST"]).iterdir()) == []


def test_double_submission_publishes_once(editor: ConsoleClient, preview: TestResponse) -> None:
    editor.publish_preview(preview)
    assert "Published as version 2" in extract_text(editor.publish_preview(preview))
    assert editor.count_versions() == 2


def test_outdated_preview_publishes_nothing(
    app: Flask, editor: ConsoleClient, preview: TestResponse
) -> None:
    publish_rows(app, {"en": OTHER_ROWS})
    assert "Removed la luz" in extract_text(editor.publish_preview(preview))
    assert editor.count_versions() == 2


def test_publication_in_another_language_does_not_conflict(
    app: Flask, editor: ConsoleClient, preview: TestResponse
) -> None:
    publish_rows(app, {"fr": OTHER_ROWS})
    assert "Published as version 3" in extract_text(editor.publish_preview(preview))


def test_only_one_of_two_concurrent_editors_publishes(app: Flask, editor: ConsoleClient) -> None:
    other_editor = ConsoleClient(app)
    other_editor.sign_in()
    previews = [editor.upload_lessons(NEW_CSV), other_editor.upload_lessons(build_csv(OTHER_ROWS))]
    with ThreadPoolExecutor() as executor:
        responses = list(
            executor.map(ConsoleClient.publish_preview, [editor, other_editor], previews)
        )
    assert sorted("Someone changed" in response.text for response in responses) == [False, True]
    assert editor.count_versions() == 2


def test_failed_publication_leaves_no_partial_version(
    app: Flask, editor: ConsoleClient, preview: TestResponse
) -> None:
    with app.app_context():
        db.session.execute(text("ALTER TABLE packs ADD CONSTRAINT failure CHECK (version = 1)"))
        db.session.commit()
    response = editor.publish_preview(preview)
    with app.app_context():
        db.session.execute(text("ALTER TABLE packs DROP CONSTRAINT failure"))
        db.session.commit()
    assert (response.status_code, editor.count_versions()) == (500, 1)


def run_check_without_its_file(app: Flask, preview: TestResponse, attempt: int) -> ImportState:
    """Queue the import as attempt 2, run the task as attempt, and return the import's state."""
    import_id = UUID(preview.request.path.split("/")[-1])
    with app.app_context():
        db.session.merge(LessonImport(id=import_id, state=ImportState.QUEUED, attempt=2))
        db.session.commit()
        check_import.delay(str(import_id), attempt)
        return db.session.get_one(LessonImport, import_id).state


def test_superseded_attempt_writes_nothing(app: Flask, preview: TestResponse) -> None:
    assert run_check_without_its_file(app, preview, attempt=1) is ImportState.QUEUED


def test_task_exception_interrupts_the_import(app: Flask, preview: TestResponse) -> None:
    assert run_check_without_its_file(app, preview, attempt=2) is ImportState.INTERRUPTED


def test_retry_does_not_change_a_finished_import(
    editor: ConsoleClient, preview: TestResponse
) -> None:
    assert "Added la cama" in extract_text(editor.post(f"{preview.request.path}/retry"))

import pytest
from flask import Flask
from playwright.sync_api import Page, expect
from sqlalchemy import select, update

from dev.processes import wait_until
from tests.builders import (
    build_csv,
    build_extra_row,
    build_numbered_rows,
    build_rows,
)
from tests.integration.worker import Worker
from tests.services import Inbox
from wakelore.extensions import db
from wakelore.models import ImportState, LessonImport
from wakelore.models.lesson_import import HEARTBEAT_TIMEOUT

NEW_CSV = build_csv(build_rows(build_extra_row()))
LARGE_CSV = build_csv(build_numbered_rows(10_000))


def choose_file(page: Page, topic_id: str, content: bytes) -> None:
    page.goto(f"/console/topics/{topic_id}")
    page.get_by_label("Lesson file").set_input_files(
        {"name": "lessons.csv", "mimeType": "text/csv", "buffer": content}
    )


def upload_file(page: Page, topic_id: str, content: bytes) -> None:
    choose_file(page, topic_id, content)
    page.get_by_role("button", name="Check the file").click()
    expect(page.get_by_role("status")).to_have_text("Waiting for its turn…")


def record_status_texts(page: Page) -> list[str]:
    """Return a list that collects every later text of the status line, however brief."""
    texts: list[str] = []
    page.expose_function("recordText", lambda text: texts.append(text))
    page.get_by_role("status").evaluate(
        """line => new MutationObserver(() => recordText(line.textContent))
            .observe(line, { childList: true })"""
    )
    return texts


def fetch_easy_item_ids(page: Page, topic_id: str) -> list[str]:
    response = page.request.get(f"/packs?topicId={topic_id}&explainLang=en&difficulty=easy")
    return [item["id"].removeprefix(f"{topic_id}.") for item in response.json()["items"]]


def get_import_state(app: Flask, topic_id: str) -> ImportState | None:
    with app.app_context():
        return db.session.scalar(select(LessonImport.state).filter_by(topic_id=topic_id))


def expire_heartbeats(app: Flask) -> None:
    with app.app_context():
        expired_at = LessonImport.heartbeat_at - HEARTBEAT_TIMEOUT
        db.session.execute(update(LessonImport).values(heartbeat_at=expired_at))
        db.session.commit()


def test_uploaded_file_is_published_to_the_api(page: Page, worker: Worker, topic_id: str) -> None:
    upload_file(page, topic_id, NEW_CSV)
    worker.resume_process()
    expect(page.get_by_role("row", name="Added la cama")).to_be_visible()
    page.get_by_role("button", name="Publish").click()
    expect(page.get_by_role("heading", name="Published as version 2")).to_be_visible()
    assert fetch_easy_item_ids(page, topic_id) == ["mesa", "cama"]


def test_progress_from_the_worker_reaches_a_reloaded_page(
    page: Page, worker: Worker, topic_id: str
) -> None:
    upload_file(page, topic_id, LARGE_CSV)
    page.reload()
    expect(page.get_by_role("status")).to_have_text("Waiting for its turn…")
    status_texts = record_status_texts(page)
    worker.resume_process()
    expect(page.get_by_role("button", name="Publish")).to_be_visible()
    assert any(text.endswith("of 10000 rows checked") for text in status_texts)


@pytest.fixture
def interrupted_page(page: Page, worker: Worker, database_app: Flask, topic_id: str) -> Page:
    """The page of an import whose worker was killed during the check, then started again."""
    upload_file(page, topic_id, LARGE_CSV)
    worker.resume_process()
    wait_until(lambda: get_import_state(database_app, topic_id) is ImportState.RUNNING)
    worker.kill_process()
    worker.start_process()
    expire_heartbeats(database_app)
    expect(page.get_by_role("heading", name="The check did not finish")).to_be_visible()
    return page


def test_killed_worker_publishes_nothing(interrupted_page: Page, topic_id: str) -> None:
    assert fetch_easy_item_ids(interrupted_page, topic_id) == ["mesa"]


def test_interrupted_import_can_be_retried(interrupted_page: Page, topic_id: str) -> None:
    page = interrupted_page
    page.get_by_role("button", name="Retry").click()
    page.get_by_role("button", name="Publish").click()
    expect(page.get_by_role("heading", name="Published as version 2")).to_be_visible()
    assert len(fetch_easy_item_ids(page, topic_id)) == 9998


def test_worker_mails_an_invitation_that_opens_the_console(
    page: Page, worker: Worker, inbox: Inbox
) -> None:
    page.goto("/console/team")
    page.get_by_label("Email").fill("ana@example.com")
    page.get_by_role("button", name="Send the invitation").click()
    worker.resume_process()
    wait_until(lambda: inbox.messages)
    page.context.clear_cookies()
    page.goto(inbox.get_latest_link())
    page.get_by_label("New password").fill("a long password")
    page.get_by_label("Repeat the password").fill("a long password")
    page.get_by_role("button", name="Save and sign in").click()
    expect(page.get_by_role("heading", name="Topics", exact=True)).to_be_visible()


def test_oversized_file_is_refused_before_the_upload(page: Page, topic_id: str) -> None:
    choose_file(page, topic_id, bytes(5_000_001))
    field = page.get_by_label("Lesson file")
    expect(field).to_have_js_property("validationMessage", "The file is larger than 5 MB.")


def test_double_click_submits_a_form_once(page: Page) -> None:
    page.goto("/console/team")
    page.get_by_label("Email").fill("ben@example.com")
    # Cancelling each submission keeps the page loaded for the second click.
    page.evaluate(
        """window.submissionCount = 0;
        addEventListener("submit", (event) => { event.preventDefault(); submissionCount += 1; })"""
    )
    page.get_by_role("button", name="Send the invitation").dblclick()
    assert page.evaluate("submissionCount") == 1

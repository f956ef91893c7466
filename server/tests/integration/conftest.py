"""The production entry points, as separate processes on real Redis, driven by Chromium."""

import os
import shutil
import uuid
from collections.abc import Iterator

import pytest
from flask import Flask
from playwright.sync_api import Browser, Page, expect, sync_playwright

from dev.login import EMAIL, PASSWORD, create_test_login
from tests.builders import build_rows, publish_rows
from tests.integration.worker import Worker
from tests.services import Inbox, run_production_server
from wakelore.application import create_app
from wakelore.config import read_config


@pytest.fixture(scope="package")
def environment(
    tmp_path_factory: pytest.TempPathFactory, smtp_server: Inbox
) -> Iterator[dict[str, str]]:
    """Run gunicorn, and yield the environment that a worker shares with it."""
    with run_production_server(
        tmp_path_factory.mktemp("uploads"),
        smtp_server.get_environment(),
        "--threads=20",
        "--graceful-timeout=1",
    ) as environment:
        yield environment


@pytest.fixture(scope="package")
def database_app(environment: dict[str, str]) -> Flask:
    """An in-process application on the same database, to arrange and inspect its rows."""
    app = create_app(read_config({"DATABASE_URL": environment["DATABASE_URL"]}))
    with app.app_context():
        create_test_login()
    return app


@pytest.fixture(scope="package")
def shared_worker(environment: dict[str, str]) -> Iterator[Worker]:
    worker = Worker(environment)
    yield worker
    worker.kill_process()


@pytest.fixture
def worker(shared_worker: Worker) -> Worker:
    """A suspended worker, so that tasks stay queued until the test resumes it."""
    shared_worker.suspend_process()
    return shared_worker


@pytest.fixture
def topic_id(database_app: Flask) -> str:
    topic_id = f"topic-{uuid.uuid4().hex}"
    publish_rows(database_app, {"en": build_rows()}, topic_id)
    return topic_id


@pytest.fixture(scope="package")
def browser() -> Iterator[Browser]:
    executable_path = os.environ.get("CHROMIUM_PATH") or shutil.which("chromium")
    assert executable_path, "chromium is not on PATH and CHROMIUM_PATH is not set"
    expect.set_options(timeout=30_000)
    with sync_playwright() as playwright:
        yield playwright.chromium.launch(executable_path=executable_path)


@pytest.fixture
def page(browser: Browser, environment: dict[str, str], database_app: Flask) -> Iterator[Page]:
    """A signed-in page."""
    with browser.new_context(base_url=environment["PUBLIC_URL"]) as context:
        page = context.new_page()
        page.goto("/console/")
        page.get_by_label("Email").fill(EMAIL)
        page.get_by_label("Password").fill(PASSWORD)
        page.get_by_role("button", name="Sign in").click()
        expect(page.get_by_role("heading", name="Topics", exact=True)).to_be_visible()
        yield page

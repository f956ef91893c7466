import pytest
from flask import Flask

from dev.login import create_test_login
from tests.builders import build_rows, publish_rows
from tests.console.console_client import ConsoleClient


@pytest.fixture(autouse=True)
def create_account_and_topic(app: Flask) -> None:
    publish_rows(app, {"en": build_rows()})
    with app.app_context():
        create_test_login()


@pytest.fixture
def visitor(app: Flask) -> ConsoleClient:
    return ConsoleClient(app)


@pytest.fixture
def editor(app: Flask) -> ConsoleClient:
    client = ConsoleClient(app)
    client.sign_in()
    return client

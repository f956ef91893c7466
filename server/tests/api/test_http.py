import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import func, select

from dev.processes import find_free_port
from wakelore.application import create_app
from wakelore.config import read_config
from wakelore.extensions import db


@pytest.fixture
def client_without_database() -> FlaskClient:
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/wakelore"
    return create_app(read_config({"DATABASE_URL": database_url, "SECRET_KEY": "k"})).test_client()


@pytest.mark.parametrize("url", ["/sounds", "/topics", "/missing"])
def test_api_allows_any_origin(client: FlaskClient, url: str) -> None:
    assert client.get(url).access_control_allow_origin == "*"


def test_api_varies_only_by_encoding(client: FlaskClient) -> None:
    assert client.get("/sounds").headers["Vary"] == "Accept-Encoding"


def test_preflight_allows_only_get(client: FlaskClient) -> None:
    assert client.options("/sounds").headers["Access-Control-Allow-Methods"] == "GET"


def test_console_allows_no_other_origin(client: FlaskClient) -> None:
    assert client.get("/console/sign-in").access_control_allow_origin is None


def test_405_lists_the_allowed_methods(client: FlaskClient) -> None:
    assert "GET" in client.post("/sounds").allow


def test_health_needs_no_database(client_without_database: FlaskClient) -> None:
    assert client_without_database.get("/health").status_code == 200


def test_unreachable_database_gives_503(client_without_database: FlaskClient) -> None:
    assert client_without_database.get("/sounds").get_json()["code"] == 503


def test_console_shows_a_page_when_the_database_is_unreachable(
    client_without_database: FlaskClient,
) -> None:
    response = client_without_database.get("/console/choose-password/token")
    assert "The console is unavailable" in response.text


@pytest.mark.parametrize("url", ["/sounds", "/packs?topicId=a&explainLang=en&difficulty=easy"])
def test_request_recovers_from_a_terminated_connection(
    app: Flask, client: FlaskClient, url: str
) -> None:
    expected_status = client.get(url).status_code
    with app.app_context(), db.engine.connect() as pooled, db.engine.connect() as detached:
        detached.detach()
        backend_pid = pooled.scalar(select(func.pg_backend_pid()))
        pooled.close()
        detached.execute(select(func.pg_terminate_backend(backend_pid, 5000)))
    assert client.get(url).status_code == expected_status

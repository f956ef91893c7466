import pytest
from flask import Flask

from dev.login import EMAIL, PASSWORD
from tests.console.console_client import ConsoleClient, extract_text


def test_email_is_compared_ignoring_case_and_spaces(visitor: ConsoleClient) -> None:
    visitor.sign_in(email=f" {EMAIL.upper()} ")
    assert visitor.is_signed_in()


def test_wrong_password_is_refused(visitor: ConsoleClient) -> None:
    visitor.sign_in(password="not the password")
    assert not visitor.is_signed_in()


def test_unknown_address_gets_the_response_of_a_wrong_password(visitor: ConsoleClient) -> None:
    unknown = visitor.sign_in(email="nobody@example.com")
    assert extract_text(unknown) == extract_text(visitor.sign_in(password="not the password"))


def test_address_with_a_nul_is_a_form_error(visitor: ConsoleClient) -> None:
    assert "Enter an address" in extract_text(visitor.sign_in(email="a\x00@example.com"))


def test_sign_out_ends_the_login(editor: ConsoleClient) -> None:
    editor.post("/console/sign-out")
    assert not editor.is_signed_in()


@pytest.mark.parametrize(
    ("next_url", "expected_path"),
    [("/console/team", "/console/team"), ("//example.com/console/", "/console/")],
)
def test_sign_in_returns_only_to_a_console_page(
    visitor: ConsoleClient, next_url: str, expected_path: str
) -> None:
    response = visitor.post(f"/console/sign-in?next={next_url}", email=EMAIL, password=PASSWORD)
    assert response.history[0].location == expected_path


def test_sign_in_after_a_refused_form_opens_the_topics(visitor: ConsoleClient) -> None:
    sign_in_path = visitor.post("/console/sign-out").request.full_path
    assert visitor.post(sign_in_path, email=EMAIL, password=PASSWORD).request.path == "/console/"


def test_ten_failures_block_the_address_from_any_client(app: Flask, visitor: ConsoleClient) -> None:
    for _ in range(10):
        visitor.sign_in(password="")
    other_client = ConsoleClient(app)
    other_client.http.environ_base["REMOTE_ADDR"] = "192.0.2.1"
    assert other_client.sign_in().status_code == 429


def test_thirty_failures_block_the_client_for_any_address(visitor: ConsoleClient) -> None:
    for index in range(30):
        visitor.sign_in(email=f"user{index}@example.com", password="")
    assert visitor.sign_in().status_code == 429

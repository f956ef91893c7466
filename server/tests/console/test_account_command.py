import pytest
from flask import Flask

from dev.login import EMAIL, PASSWORD
from tests.console.console_client import ConsoleClient


def test_created_account_can_sign_in(app: Flask, visitor: ConsoleClient) -> None:
    arguments = ["accounts", "create", "Ana@example.com"]
    app.test_cli_runner().invoke(args=arguments, input="a long password\n" * 2)
    visitor.sign_in("ana@example.com", "a long password")
    assert visitor.is_signed_in()


@pytest.mark.parametrize(
    ("email", "password", "expected_text"),
    [
        ("ana@example.com", "short", "12 to 128"),
        ("ana", PASSWORD, "@-sign"),
        (EMAIL, PASSWORD, "already has an account"),
    ],
)
def test_create_refuses_invalid_input(
    app: Flask, email: str, password: str, expected_text: str
) -> None:
    result = app.test_cli_runner().invoke(
        args=["accounts", "create", email, "--password", password]
    )
    assert expected_text in result.output

"""The test login of development, tests and benchmarks."""

from wakelore.accounts.credentials import add_account, find_account
from wakelore.extensions import db

EMAIL = "editor@example.com"
PASSWORD = "wakelore-dev-password"


def create_test_login() -> None:
    if find_account(EMAIL) is None:
        add_account(EMAIL, PASSWORD)
        db.session.commit()

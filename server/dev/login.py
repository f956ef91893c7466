"""The test login of development, tests and benchmarks."""

from wakelore.accounts.credentials import find_account, set_password
from wakelore.extensions import db
from wakelore.models import Account

EMAIL = "editor@example.com"
PASSWORD = "wakelore-dev-password"


def create_test_login() -> None:
    if find_account(EMAIL) is None:
        account = Account(email=EMAIL)
        set_password(account, PASSWORD)
        db.session.add(account)
        db.session.commit()

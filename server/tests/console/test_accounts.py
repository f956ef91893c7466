from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from flask import Flask
from sqlalchemy import select, update
from werkzeug.test import TestResponse

from dev.login import EMAIL
from tests.console.console_client import ConsoleClient, extract_text
from tests.services import Inbox
from wakelore.extensions import db
from wakelore.models import Account

COLLEAGUE_EMAIL = "ana@example.com"
NEW_PASSWORD = "a brand new password"


def choose_password(client: ConsoleClient, link: str, password: str = NEW_PASSWORD) -> TestResponse:
    return client.post(urlsplit(link).path, password=password, confirmation=password)


def request_reset(client: ConsoleClient, email: str = EMAIL) -> TestResponse:
    return client.post("/console/forgot-password", email=email)


def get_account_path(app: Flask, email: str) -> str:
    with app.app_context():
        return f"/console/team/{db.session.scalar(select(Account.id).filter_by(email=email))}"


def backdate_links(app: Flask, age: timedelta) -> None:
    with app.app_context():
        db.session.execute(update(Account).values(link_expires_at=Account.link_expires_at - age))
        db.session.commit()


@pytest.fixture
def invitation_link(editor: ConsoleClient, inbox: Inbox) -> str:
    editor.post("/console/team", email=COLLEAGUE_EMAIL)
    return inbox.get_latest_link()


@pytest.fixture
def colleague(app: Flask, invitation_link: str) -> ConsoleClient:
    client = ConsoleClient(app)
    choose_password(client, invitation_link)
    return client


@pytest.mark.usefixtures("invitation_link")
def test_invitation_is_mailed_to_the_invited_address(inbox: Inbox) -> None:
    assert [message["To"] for message in inbox.messages] == [COLLEAGUE_EMAIL]


def test_link_has_the_public_url(invitation_link: str) -> None:
    assert invitation_link.startswith("https://wakelore.example.com/console/")


def test_accepting_an_invitation_signs_in(colleague: ConsoleClient) -> None:
    assert colleague.is_signed_in()


def test_link_works_once(visitor: ConsoleClient, invitation_link: str) -> None:
    choose_password(visitor, invitation_link)
    assert choose_password(visitor, invitation_link).status_code == 410


def test_short_password_is_refused(visitor: ConsoleClient, invitation_link: str) -> None:
    assert "Use 12 to 128" in extract_text(choose_password(visitor, invitation_link, "short"))


def test_short_password_leaves_the_link_usable(
    visitor: ConsoleClient, invitation_link: str
) -> None:
    choose_password(visitor, invitation_link, "short")
    assert choose_password(visitor, invitation_link).status_code == 200


def test_new_invitation_replaces_the_previous_link(
    editor: ConsoleClient, visitor: ConsoleClient, invitation_link: str
) -> None:
    editor.post("/console/team", email=COLLEAGUE_EMAIL)
    assert choose_password(visitor, invitation_link).status_code == 410


@pytest.mark.parametrize(("age_hours", "expected_status"), [(71, 200), (72, 410)])
def test_invitation_expires_after_three_days(
    app: Flask, visitor: ConsoleClient, invitation_link: str, age_hours: int, expected_status: int
) -> None:
    backdate_links(app, timedelta(hours=age_hours))
    assert choose_password(visitor, invitation_link).status_code == expected_status


def test_existing_account_cannot_be_invited(editor: ConsoleClient, inbox: Inbox) -> None:
    assert "already has an account" in extract_text(editor.post("/console/team", email=EMAIL))
    assert inbox.messages == []


def test_reset_replaces_the_password(app: Flask, visitor: ConsoleClient, inbox: Inbox) -> None:
    request_reset(visitor)
    choose_password(ConsoleClient(app), inbox.get_latest_link())
    visitor.sign_in(password=NEW_PASSWORD)
    assert visitor.is_signed_in()


def test_reset_ends_other_logins(
    editor: ConsoleClient, visitor: ConsoleClient, inbox: Inbox
) -> None:
    request_reset(visitor)
    choose_password(visitor, inbox.get_latest_link())
    assert not editor.is_signed_in()


def test_reset_link_expires_after_an_hour(app: Flask, visitor: ConsoleClient, inbox: Inbox) -> None:
    request_reset(visitor)
    backdate_links(app, timedelta(hours=1))
    assert choose_password(visitor, inbox.get_latest_link()).status_code == 410


def test_reset_does_not_reveal_an_unknown_address(visitor: ConsoleClient) -> None:
    unknown = request_reset(visitor, "nobody@example.com")
    assert extract_text(unknown) == extract_text(request_reset(visitor))


def test_reset_sends_no_mail_to_an_unknown_address(visitor: ConsoleClient, inbox: Inbox) -> None:
    request_reset(visitor, "nobody@example.com")
    assert inbox.messages == []


def test_reset_mail_is_rate_limited(visitor: ConsoleClient, inbox: Inbox) -> None:
    for _ in range(5):
        request_reset(visitor)
    assert len(inbox.messages) == 3


class TestDeactivation:
    @pytest.fixture(autouse=True)
    def deactivate_colleague(
        self, app: Flask, editor: ConsoleClient, colleague: ConsoleClient
    ) -> None:
        editor.post(f"{get_account_path(app, COLLEAGUE_EMAIL)}/deactivate")

    def test_ends_the_login(self, colleague: ConsoleClient) -> None:
        assert not colleague.is_signed_in()

    def test_prevents_sign_in(self, visitor: ConsoleClient) -> None:
        assert "is wrong" in extract_text(visitor.sign_in(COLLEAGUE_EMAIL, NEW_PASSWORD))

    def test_prevents_reset_mail(self, visitor: ConsoleClient, inbox: Inbox) -> None:
        inbox.messages.clear()
        request_reset(visitor, COLLEAGUE_EMAIL)
        assert inbox.messages == []

    def test_reactivation_does_not_restore_the_login(
        self, app: Flask, editor: ConsoleClient, colleague: ConsoleClient
    ) -> None:
        editor.post(f"{get_account_path(app, COLLEAGUE_EMAIL)}/reactivate")
        assert not colleague.is_signed_in()

    def test_reactivation_allows_sign_in(
        self, app: Flask, editor: ConsoleClient, colleague: ConsoleClient
    ) -> None:
        editor.post(f"{get_account_path(app, COLLEAGUE_EMAIL)}/reactivate")
        colleague.sign_in(COLLEAGUE_EMAIL, NEW_PASSWORD)
        assert colleague.is_signed_in()


def test_own_account_cannot_be_deactivated(app: Flask, editor: ConsoleClient) -> None:
    editor.post(f"{get_account_path(app, EMAIL)}/deactivate")
    assert editor.is_signed_in()

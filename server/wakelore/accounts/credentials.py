"""Passwords, logins and single-use links. The caller commits."""

import secrets
from datetime import timedelta
from functools import cache

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from wakelore.encoding import compute_sha256
from wakelore.extensions import db
from wakelore.models import Account
from wakelore.models.base import get_current_time

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 128
INVITATION_LIFETIME = timedelta(days=3)
RESET_LIFETIME = timedelta(hours=1)


def normalize_email(email: str | None) -> str:
    return (email or "").strip().lower()


def find_account(email: str) -> Account | None:
    return db.session.scalar(select(Account).filter_by(email=email))


def find_signed_in_account(login_token: str) -> Account | None:
    return db.session.scalar(select(Account).filter_by(login_token=login_token, is_active=True))


def authenticate_account(email: str, password: str) -> Account | None:
    """Return the account. Always verifies a hash, so the duration does not reveal an address."""
    account = find_account(email)
    password_hash = account.password_hash if account else None
    is_match = check_password_hash(password_hash or _generate_unmatchable_hash(), password)
    return account if is_match and account and account.is_active else None


def add_account(email: str, password: str) -> None:
    account = Account(email=email)
    set_password(account, password)
    db.session.add(account)


def set_password(account: Account, password: str) -> None:
    account.password_hash = generate_password_hash(password)
    _revoke_logins_and_link(account)


def deactivate_account(account: Account) -> None:
    account.is_active = False
    _revoke_logins_and_link(account)


def issue_link_token(account: Account) -> str:
    """Replace the account's link. Only the token's digest is stored."""
    token = secrets.token_urlsafe()
    lifetime = RESET_LIFETIME if account.password_hash else INVITATION_LIFETIME
    account.link_sha256 = compute_sha256(token.encode())
    account.link_expires_at = get_current_time() + lifetime
    return token


def lock_account_by_link(token: str) -> Account | None:
    """Return the account of a valid link, locked so that one of two concurrent uses fails."""
    return db.session.scalar(
        select(Account)
        .filter_by(link_sha256=compute_sha256(token.encode()), is_active=True)
        .where(Account.link_expires_at > get_current_time())
        .with_for_update()
    )


def _revoke_logins_and_link(account: Account) -> None:
    account.login_token = secrets.token_hex()
    account.link_sha256 = None
    account.link_expires_at = None


@cache
def _generate_unmatchable_hash() -> str:
    return generate_password_hash(secrets.token_hex())

"""flask accounts: manage the console's accounts."""

import click
from email_validator import EmailNotValidError, validate_email
from flask.cli import AppGroup

from wakelore.accounts.credentials import (
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    add_account,
    find_account,
    normalize_email,
)
from wakelore.extensions import db

accounts_cli = AppGroup("accounts", help="Manage the console's accounts.")


@accounts_cli.command("create")
@click.argument("email")
@click.password_option()
def create_account(email: str, password: str) -> None:
    """Create an account for EMAIL. Prompts for its password."""
    email = normalize_email(email)
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        message = f"must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        raise click.BadParameter(message, param_hint="password")
    if find_account(email):
        raise click.BadParameter(f"{email} already has an account", param_hint="EMAIL")
    add_account(email, password)
    db.session.commit()
    click.echo(f"Created {email}")

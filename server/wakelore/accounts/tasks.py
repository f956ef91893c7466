from celery import shared_task
from flask import current_app, render_template
from flask_mail import Message

from wakelore.accounts.credentials import find_account, issue_link_token
from wakelore.extensions import db, mail


@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_password_link(email: str) -> None:
    """Mail an invitation or, if the account has a password, a reset link.

    The lookup happens here, so that the request is the same for known and unknown addresses.
    """
    account = find_account(email)
    if account is None or not account.is_active:
        return
    token = issue_link_token(account)
    db.session.commit()
    # The origin comes from the configuration, never from a request's Host header.
    path = current_app.url_map.bind("").build("console.auth.choose_password", {"token": token})
    link = current_app.config["PUBLIC_URL"] + path
    if account.password_hash:
        subject, template = "Reset your Wakelore console password", "mail/reset.txt"
    else:
        subject, template = "You are invited to the Wakelore console", "mail/invitation.txt"
    mail.send(Message(subject, [account.email], body=render_template(template, link=link)))

"""The application with development defaults. Without MAIL_SERVER it prints mail."""

import os
import secrets

from flask import Flask
from flask_mail import Message, email_dispatched

from wakelore.application import create_app
from wakelore.config import read_config

PORT = int(os.environ.get("PORT", "8000"))
DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///wakelore_dev",
    "MAIL_SENDER": "console@example.com",
    "PUBLIC_URL": f"http://localhost:{PORT}",
    "SECRET_KEY": secrets.token_hex(),
}


def print_mail(_app: Flask, message: Message) -> None:
    print(f"Mail to {message.recipients[0]}: {message.subject}\n{message.body}", flush=True)


config = read_config({**DEFAULT_ENVIRONMENT, **os.environ})
if not config["MAIL_SERVER"]:
    config["MAIL_SUPPRESS_SEND"] = True
    email_dispatched.connect(print_mail)
app = create_app(config)
celery_app = app.extensions["celery"]

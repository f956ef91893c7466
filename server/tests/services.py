"""The database, SMTP server and Redis server that tests run against."""

import os
import re
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask_migrate import upgrade
from sqlalchemy import make_url

from dev.database import create_database_if_missing, drop_database
from dev.processes import find_free_port, is_listening, run_process, wait_until
from wakelore.application import create_app
from wakelore.config import read_config


def generate_database_url() -> str:
    """Return the URL of an unused database name on the server that TEST_DATABASE_URL names."""
    server_url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres"))
    url = server_url.set(database=f"wakelore_test_{uuid.uuid4().hex}")
    return url.render_as_string(hide_password=False)


@contextmanager
def create_migrated_database() -> Iterator[str]:
    database_url = generate_database_url()
    create_database_if_missing(database_url)
    try:
        with create_app(read_config({"DATABASE_URL": database_url})).app_context():
            upgrade()
        yield database_url
    finally:
        drop_database(database_url)


class Inbox:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def get_latest_link(self) -> str:
        return str(re.findall(r"http\S+", self.messages[-1].get_content())[0])

    def get_environment(self) -> dict[str, str]:
        return {
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(self.port),
            "MAIL_SECURITY": "none",
            "MAIL_SENDER": "console@example.com",
        }


@contextmanager
def run_smtp_server() -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


@contextmanager
def run_redis_server() -> Iterator[str]:
    port = find_free_port()
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--logfile", os.devnull]
    with run_process(["redis-server", *options]):
        wait_until(lambda: is_listening(port))
        yield f"redis://127.0.0.1:{port}"

"""The servers that tests and benchmarks run against."""

import os
import re
import secrets
import sys
import uuid
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask_migrate import upgrade
from sqlalchemy import make_url

from dev.database import create_database_if_missing, drop_database
from dev.processes import find_free_port, is_port_listening, run_process, wait_until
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
        wait_until(lambda: is_port_listening(port))
        yield f"redis://127.0.0.1:{port}"


@contextmanager
def run_production_server(
    upload_directory: Path, mail_environment: Mapping[str, str], *gunicorn_options: str
) -> Iterator[dict[str, str]]:
    """Run gunicorn on a new database and Redis server, and yield its environment."""
    port = find_free_port()
    with create_migrated_database() as database_url, run_redis_server() as redis_url:
        environment = {
            **os.environ,
            **mail_environment,
            "DATABASE_URL": database_url,
            "PUBLIC_URL": f"http://127.0.0.1:{port}",
            "REDIS_URL": redis_url,
            "SECRET_KEY": secrets.token_hex(),
            "UPLOAD_DIRECTORY": str(upload_directory),
        }
        command = [sys.executable, "-m", "gunicorn", f"--bind=127.0.0.1:{port}", *gunicorn_options]
        with run_process([*command, "--no-control-socket", "wakelore.wsgi:app"], environment):
            wait_until(lambda: is_port_listening(port))
            yield environment

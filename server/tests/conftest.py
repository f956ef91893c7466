import secrets
from collections.abc import Iterator
from pathlib import Path

import pytest
from flask import Flask
from flask.testing import FlaskClient
from jinja2 import BytecodeCache, FileSystemBytecodeCache

from tests.services import Inbox, create_migrated_database, run_smtp_server
from wakelore.api.packs import load_pack
from wakelore.application import create_app
from wakelore.config import read_config
from wakelore.extensions import db


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def smtp_server() -> Iterator[Inbox]:
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture(scope="session")
def template_cache(tmp_path_factory: pytest.TempPathFactory) -> BytecodeCache:
    """Saves each test's application from compiling the templates again."""
    return FileSystemBytecodeCache(str(tmp_path_factory.mktemp("templates")))


@pytest.fixture
def inbox(smtp_server: Inbox) -> Inbox:
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture
def app(
    database_url: str, inbox: Inbox, template_cache: BytecodeCache, tmp_path: Path
) -> Iterator[Flask]:
    """An application with empty tables, which runs tasks in process."""
    environment = {
        "DATABASE_URL": database_url,
        "PUBLIC_URL": "https://wakelore.example.com",
        "SECRET_KEY": secrets.token_hex(),
        "UPLOAD_DIRECTORY": str(tmp_path / "uploads"),
        **inbox.get_environment(),
    }
    app = create_app(read_config(environment))
    app.jinja_env.bytecode_cache = template_cache
    yield app
    load_pack.cache_clear()
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def client(app: Flask) -> FlaskClient:
    return app.test_client()

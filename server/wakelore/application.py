"""The application factory."""

from pathlib import Path

from flask import Flask

from wakelore.api import register_api
from wakelore.celery_app import register_celery
from wakelore.cli.accounts import accounts_cli
from wakelore.cli.content import content_cli
from wakelore.cli.sounds import sounds_cli
from wakelore.config import Config
from wakelore.console import register_console
from wakelore.errors import register_error_handlers
from wakelore.extensions import db, migrate

MIGRATION_DIRECTORY = Path(__file__).parents[1] / "migrations"


def create_app(config: Config) -> Flask:
    app = Flask("wakelore", static_folder=None)
    app.config.from_mapping(config)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATION_DIRECTORY))
    register_celery(app)
    register_api(app)
    register_console(app)
    # After register_api, because flask-smorest installs a handler for every HTTPException.
    register_error_handlers(app)
    app.cli.add_command(accounts_cli)
    app.cli.add_command(content_cli)
    app.cli.add_command(sounds_cli)
    return app

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask

from wakelore.extensions import db


def test_migrations_create_the_schema_of_the_models(app: Flask) -> None:
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []

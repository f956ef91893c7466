"""python -m dev: prepare the development database and serve on PORT."""

import os

from flask_migrate import upgrade
from sqlalchemy.exc import DBAPIError

from dev.database import create_database_if_missing
from wakelore.application import create_app
from wakelore.cli.content import process_topics, seed_and_report
from wakelore.cli.sounds import seed_and_report_sounds
from wakelore.config import read_config

database_url = os.environ.get("DATABASE_URL", "postgresql:///wakelore_dev")
try:
    create_database_if_missing(database_url)
except DBAPIError as error:
    raise SystemExit(f"Cannot use PostgreSQL: {str(error.orig).splitlines()[0]}") from error
app = create_app(read_config({**os.environ, "DATABASE_URL": database_url}))
with app.app_context():
    upgrade()
    process_topics([], seed_and_report)
    seed_and_report_sounds()
app.run(port=int(os.environ.get("PORT", "8000")))

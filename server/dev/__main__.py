"""python -m dev: prepare the development database and serve on PORT.

With REDIS_URL it also runs a Celery worker. Without it, tasks run in the web process.
"""

import signal
import sys
from contextlib import nullcontext

from flask_migrate import upgrade
from sqlalchemy.exc import DBAPIError

from dev.application import PORT, app
from dev.database import create_database_if_missing
from dev.login import EMAIL, PASSWORD, create_test_login
from dev.processes import run_process
from wakelore.cli.content import process_topics, seed_and_report_topic
from wakelore.cli.sounds import seed_and_report_sounds

WORKER_COMMAND = [
    sys.executable,
    "-m",
    "celery",
    "-q",
    "-A",
    "dev.application:celery_app",
    "worker",
    "--pool=solo",
]


def prepare_database() -> None:
    try:
        create_database_if_missing(app.config["SQLALCHEMY_DATABASE_URI"])
    except DBAPIError as error:
        sys.exit(f"Cannot use PostgreSQL (DATABASE_URL): {str(error.orig).splitlines()[0]}")
    with app.app_context():
        upgrade()
        process_topics([], seed_and_report_topic)
        seed_and_report_sounds()
        create_test_login()


def main() -> None:
    # Treating SIGTERM as Ctrl-C unwinds the stack, which stops the worker.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    prepare_database()
    print(f"Console: {app.config['PUBLIC_URL']}/console/ ({EMAIL}, {PASSWORD})", flush=True)
    with run_process(WORKER_COMMAND) if app.config["REDIS_URL"] else nullcontext():
        app.run(port=PORT)


if __name__ == "__main__":
    main()

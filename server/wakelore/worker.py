"""The production entry point for the Celery worker."""

import os

from wakelore.application import create_app
from wakelore.config import read_production_config

celery_app = create_app(read_production_config(os.environ)).extensions["celery"]

"""The production entry point for gunicorn, behind one reverse proxy."""

import os

from werkzeug.middleware.proxy_fix import ProxyFix

from wakelore.application import create_app
from wakelore.config import read_production_config

app = ProxyFix(create_app(read_production_config(os.environ)), x_for=1, x_proto=1)

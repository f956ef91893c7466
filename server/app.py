"""The entry point that the flask command finds. It requires no environment variable."""

import os

from wakelore.application import create_app
from wakelore.config import read_config

app = create_app(read_config(os.environ))

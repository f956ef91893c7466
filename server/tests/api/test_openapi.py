import json
from typing import Any

import pytest
import schemathesis
from flask import Flask
from hypothesis import HealthCheck, settings

from dev.processes import SERVER_DIRECTORY
from tests.builders import build_noise, build_rows, encode_wav, publish_rows
from wakelore.enums import SoundId
from wakelore.sounds.storage import publish_sound

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def published_app(app: Flask) -> Flask:
    publish_rows(app, {"en": build_rows(), "fr": build_rows()})
    with app.app_context():
        publish_sound(SoundId.RAIN, encode_wav(build_noise()))
    return app


def test_openapi_file_is_current(app: Flask) -> None:
    output = app.test_cli_runner().invoke(args=["openapi", "print"]).output
    assert json.loads(output) == json.loads(OPENAPI_PATH.read_bytes())


@schema.parametrize()
@settings(max_examples=50, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_api_conforms_to_its_schema(case: schemathesis.Case[Any], published_app: Flask) -> None:
    # The WSGI transport asks for gzip by default, but does not decompress it.
    case.validate_response(case.call(app=published_app, headers={"Accept-Encoding": "identity"}))

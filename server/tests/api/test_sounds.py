import hashlib

import pytest
from flask import Flask
from flask.testing import FlaskClient

from tests.builders import build_noise, encode_wav
from wakelore.enums import SoundId
from wakelore.sounds.storage import publish_sound

CONTENT = encode_wav(build_noise())


@pytest.fixture(autouse=True)
def publish_rain(app: Flask) -> None:
    with app.app_context():
        publish_sound(SoundId.RAIN, CONTENT)


def test_list_has_the_size_and_digest(client: FlaskClient) -> None:
    assert client.get("/sounds").get_json()["sounds"] == [
        {"id": "rain", "byteSize": len(CONTENT), "sha256": hashlib.sha256(CONTENT).hexdigest()}
    ]


def test_sound_is_served_as_wav(client: FlaskClient) -> None:
    response = client.get("/sounds/rain")
    assert (response.mimetype, response.data) == ("audio/wav", CONTENT)


def test_range_gives_part_of_the_file(client: FlaskClient) -> None:
    response = client.get("/sounds/rain", headers={"Range": "bytes=100-199"})
    assert (response.status_code, response.data) == (206, CONTENT[100:200])


def test_range_beyond_the_end_gives_416(client: FlaskClient) -> None:
    assert client.get("/sounds/rain", headers={"Range": "bytes=9000000-"}).status_code == 416


def test_current_etag_gives_304(client: FlaskClient) -> None:
    headers = {"If-None-Match": client.get("/sounds/rain").headers["ETag"]}
    assert client.get("/sounds/rain", headers=headers).status_code == 304


def test_unpublished_sound_gives_404(client: FlaskClient) -> None:
    assert client.get("/sounds/ocean").status_code == 404

import gzip
import hashlib

import pytest
from flask import Flask
from flask.testing import FlaskClient

from tests.builders import build_extra_row, build_rows, publish_rows

PACK_URL = "/packs?topicId=spanish&explainLang=en&difficulty=easy"


@pytest.fixture(autouse=True)
def publish_first_version(app: Flask) -> None:
    publish_rows(app, {"en": build_rows()})


def fetch_item_ids(client: FlaskClient, url: str) -> list[str]:
    return [item["id"] for item in client.get(url).get_json()["items"]]


def test_catalog_has_the_topic_with_its_item_counts(client: FlaskClient) -> None:
    assert client.get("/topics?explainLang=en").get_json()["topics"] == [
        {
            "id": "spanish",
            "field": "languages",
            "title": "Spanish",
            "subjectLang": "es",
            "packVersion": 1,
            "itemCounts": {"easy": 1, "normal": 1, "hard": 1},
        }
    ]


def test_catalog_omits_a_topic_without_lessons_in_the_language(client: FlaskClient) -> None:
    assert client.get("/topics?explainLang=fr").get_json() == {"topics": []}


def test_pack_has_only_the_items_of_its_level(client: FlaskClient) -> None:
    assert fetch_item_ids(client, PACK_URL) == ["spanish.mesa"]


def test_newest_version_is_served_right_after_publication(app: Flask, client: FlaskClient) -> None:
    client.get(PACK_URL)
    publish_rows(app, {"en": build_rows(build_extra_row())})
    assert fetch_item_ids(client, PACK_URL) == ["spanish.mesa", "spanish.cama"]


def test_older_version_stays_available(app: Flask, client: FlaskClient) -> None:
    publish_rows(app, {"en": build_rows(build_extra_row())})
    assert fetch_item_ids(client, f"{PACK_URL}&version=1") == ["spanish.mesa"]


def test_version_that_was_missing_is_served_once_published(app: Flask, client: FlaskClient) -> None:
    client.get(f"{PACK_URL}&version=2")
    publish_rows(app, {"en": build_rows(build_extra_row())})
    assert client.get(f"{PACK_URL}&version=2").status_code == 200


def test_new_version_includes_the_other_languages(app: Flask, client: FlaskClient) -> None:
    publish_rows(app, {"fr": build_rows()})
    assert client.get(PACK_URL).get_json()["topic"]["packVersion"] == 2


def test_versions_are_listed_newest_first(app: Flask, client: FlaskClient) -> None:
    publish_rows(app, {"en": build_rows(build_extra_row())})
    versions = client.get("/packs/spanish/versions").get_json()["versions"]
    assert [version["version"] for version in versions] == [2, 1]


def test_listed_sha256_is_of_the_uncompressed_body(client: FlaskClient) -> None:
    [version] = client.get("/packs/spanish/versions").get_json()["versions"]
    digests = {pack["difficulty"]: pack["sha256"] for pack in version["packs"]}
    assert digests["easy"] == hashlib.sha256(client.get(PACK_URL).data).hexdigest()


def test_named_version_is_immutable(client: FlaskClient) -> None:
    assert client.get(f"{PACK_URL}&version=1").cache_control.immutable


def test_newest_version_must_be_revalidated(client: FlaskClient) -> None:
    assert client.get(PACK_URL).cache_control.no_cache


@pytest.mark.parametrize("url", [PACK_URL, "/topics?explainLang=en", "/packs/spanish/versions"])
class TestRepresentation:
    def test_gzip_has_the_same_content(self, client: FlaskClient, url: str) -> None:
        response = client.get(url, headers={"Accept-Encoding": "gzip"})
        assert response.content_encoding == "gzip"
        assert gzip.decompress(response.data) == client.get(url).data

    def test_current_etag_gives_304(self, client: FlaskClient, url: str) -> None:
        headers = {"If-None-Match": client.get(url).headers["ETag"]}
        assert client.get(url, headers=headers).status_code == 304

    def test_outdated_etag_gives_200(self, app: Flask, client: FlaskClient, url: str) -> None:
        headers = {"If-None-Match": client.get(url).headers["ETag"]}
        publish_rows(app, {"en": build_rows(build_extra_row())})
        assert client.get(url, headers=headers).status_code == 200


@pytest.mark.parametrize(
    ("url", "parameter"),
    [
        ("/topics", "explainLang"),
        (PACK_URL.replace("easy", "medium"), "difficulty"),
        (PACK_URL.replace("spanish", "a%00"), "topicId"),
        (f"{PACK_URL}&version={2**31}", "version"),
    ],
)
def test_invalid_parameter_is_named(client: FlaskClient, url: str, parameter: str) -> None:
    response = client.get(url)
    assert response.status_code == 422
    assert list(response.get_json()["errors"]["query"]) == [parameter]


@pytest.mark.parametrize(
    "url",
    [
        PACK_URL.replace("spanish", "latin"),
        PACK_URL.replace("=en", "=fr"),
        f"{PACK_URL}&version=2",
        "/packs/latin/versions",
    ],
)
def test_unpublished_pack_gives_404(client: FlaskClient, url: str) -> None:
    response = client.get(url)
    assert response.status_code == 404
    assert "topicId=" in response.get_json()["message"]

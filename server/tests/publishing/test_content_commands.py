import json
from pathlib import Path
from typing import Any

import pytest
from click.testing import Result
from flask import Flask
from flask.testing import FlaskClient

from tests.builders import build_csv, build_extra_row, build_rows, publish_rows
from wakelore.api.schemas import CatalogSchema, PackSchema

MANIFEST = 'field = "languages"\nsubjectLang = "es"\n[titles]\nen = "Spanish"\nfr = "Espagnol"\n'


@pytest.fixture
def directory(tmp_path: Path) -> Path:
    directory = tmp_path / "spanish"
    directory.mkdir()
    (directory / "topic.toml").write_text(MANIFEST)
    for language in ("en", "fr"):
        (directory / f"{language}.csv").write_bytes(build_csv(build_rows()))
    return directory


def run_command(app: Flask, command: str, path: Path) -> Result:
    return app.test_cli_runner().invoke(args=["content", command, str(path)])


def replace_text(path: Path, old: str, new: str) -> None:
    path.write_bytes(path.read_bytes().replace(old.encode(), new.encode()))


def count_versions(client: FlaskClient) -> int:
    return len(client.get("/packs/spanish/versions").get_json().get("versions", []))


def test_check_counts_the_questions(app: Flask, directory: Path) -> None:
    output = run_command(app, "check", directory).output
    assert "spanish/fr hard: 1 items; 0 choice, 1 typed, 1 gap, 0 order" in output


def test_check_names_the_file_row_and_column(app: Flask, directory: Path) -> None:
    replace_text(directory / "fr.csv", "the door", "the bed")
    result = run_command(app, "check", directory)
    assert result.exit_code == 1
    assert "fr.csv: row 2: distractors:" in result.output


def test_check_requires_the_same_ids_in_every_language(app: Flask, directory: Path) -> None:
    (directory / "en.csv").write_bytes(build_csv(build_rows(build_extra_row())))
    assert "fr.csv: id: another language has cama" in run_command(app, "check", directory).output


@pytest.mark.parametrize(
    ("old", "new", "expected_text"),
    [
        ('"languages"', '"cooking"', "Must be one of"),
        ('subjectLang = "es"', "", "requires subjectLang"),
        ('"es"', '"fr"', "own subjectLang"),
        ('fr = "Espagnol"', "", "no entry for fr.csv"),
    ],
)
def test_check_rejects_an_invalid_manifest(
    app: Flask, directory: Path, old: str, new: str, expected_text: str
) -> None:
    replace_text(directory / "topic.toml", old, new)
    assert expected_text in run_command(app, "check", directory).output


def test_seed_publishes_all_languages_as_one_version(
    app: Flask, client: FlaskClient, directory: Path
) -> None:
    run_command(app, "seed", directory)
    [version] = client.get("/packs/spanish/versions").get_json()["versions"]
    assert len(version["packs"]) == 6


@pytest.mark.parametrize(
    ("file_name", "old", "new", "expected_count"),
    [
        ("en.csv", "", "", 1),
        ("en.csv", "\n", "\r\n", 1),
        ("en.csv", "the door", "the wall", 2),
        ("topic.toml", "Spanish", "Castilian", 2),
    ],
    ids=["same bytes", "same lessons", "changed lesson", "changed title"],
)
def test_seed_adds_a_version_only_for_changed_content(
    app: Flask,
    client: FlaskClient,
    directory: Path,
    file_name: str,
    old: str,
    new: str,
    expected_count: int,
) -> None:
    run_command(app, "seed", directory)
    replace_text(directory / file_name, old, new)
    run_command(app, "seed", directory)
    assert count_versions(client) == expected_count


def test_seed_keeps_a_console_publication_when_another_file_changes(
    app: Flask, client: FlaskClient, directory: Path
) -> None:
    run_command(app, "seed", directory)
    publish_rows(app, {"en": build_rows(build_extra_row())})
    replace_text(directory / "fr.csv", "the door", "the wall")
    run_command(app, "seed", directory)
    [topic] = client.get("/topics?explainLang=en").get_json()["topics"]
    assert (topic["packVersion"], topic["itemCounts"]["easy"]) == (3, 2)


def test_seed_publishes_nothing_from_an_invalid_topic(
    app: Flask, client: FlaskClient, directory: Path
) -> None:
    replace_text(directory / "fr.csv", "the door", "the bed")
    assert run_command(app, "seed", directory).exit_code == 1
    assert count_versions(client) == 0


def test_every_pack_of_the_library_matches_the_api_schema(app: Flask, tmp_path: Path) -> None:
    result = run_command(app, "export-packs", tmp_path / "packs.json")
    assert result.exit_code == 0, result.output
    packs = json.loads((tmp_path / "packs.json").read_bytes())
    assert packs
    assert PackSchema(many=True).validate(packs) == {}


@pytest.fixture
def starter_content(app: Flask, tmp_path: Path) -> Any:
    run_command(app, "export-starter", tmp_path / "starter.json")
    return json.loads((tmp_path / "starter.json").read_bytes())


def test_starter_catalogs_match_the_api_schema(starter_content: Any) -> None:
    catalogs = [{"topics": document["topics"]} for document in starter_content.values()]
    assert CatalogSchema(many=True).validate(catalogs) == {}


def test_starter_pack_has_15_items_in_each_language(starter_content: Any) -> None:
    counts = {code: len(document["pack"]["items"]) for code, document in starter_content.items()}
    assert counts == {"en": 15, "es": 15, "fr": 15}

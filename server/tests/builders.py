"""Builds valid lessons, files and topics that a test then changes in one respect."""

import csv
import io
import wave
import zipfile
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace
from typing import Any

import numpy as np
from flask import Flask
from numpy.typing import NDArray
from openpyxl import Workbook

from wakelore.enums import TopicField
from wakelore.extensions import db
from wakelore.models import Topic
from wakelore.publishing.columns import COLUMN_NAMES, convert_to_lesson
from wakelore.publishing.lesson import TopicEdition
from wakelore.publishing.versions import lock_topic, publish_version

Cells = dict[str, str]

SAMPLE_RATE = 16_000

_EASY_CELLS = dict.fromkeys(COLUMN_NAMES, "") | {
    "id": "mesa",
    "difficulty": "easy",
    "term": "la mesa",
    "meaning": "the table",
    "example": "la mesa grande",
    "distractors": "the chair|the door|the bed",
}


def build_edition(**changes: Any) -> TopicEdition:
    return replace(TopicEdition("spanish", TopicField.LANGUAGES, "Spanish", "es", "en"), **changes)


def build_easy_row(**changes: str) -> Cells:
    return _EASY_CELLS | changes


def build_normal_row(**changes: str) -> Cells:
    return _EASY_CELLS | {
        "id": "cafe",
        "difficulty": "normal",
        "term": "el café",
        "meaning": "the coffee",
        "example": "un café con leche",
        "exampleSentence": "El café está muy caliente.",
        "exampleTranslation": "The coffee is very hot.",
        "acceptedAnswers": "café",
        **changes,
    }


def build_hard_row(**changes: str) -> Cells:
    return _EASY_CELLS | {
        "id": "madrugar",
        "difficulty": "hard",
        "term": "madrugar",
        "meaning": "to get up early",
        "example": "madrugar todos los días",
        "exampleSentence": "Mañana tengo que madrugar.",
        "exampleTranslation": "Tomorrow I have to get up early.",
        "preciseSense": "To rise at or before dawn.",
        "note": "From madrugada, the small hours.",
        "distractors": "",
        **changes,
    }


def build_extra_row() -> Cells:
    """Return an Easy lesson that build_rows does not include."""
    return build_easy_row(id="cama", term="la cama")


def build_rows(*extra_rows: Cells) -> list[Cells]:
    """Return one lesson of each level, which are rows 2 to 4 of a file, then extra_rows."""
    return [build_easy_row(), build_normal_row(), build_hard_row(), *extra_rows]


def build_numbered_rows(row_count: int) -> list[Cells]:
    extra_rows = [build_easy_row(id=f"n{n}", term=f"la mesa {n}") for n in range(row_count - 3)]
    return build_rows(*extra_rows)


def build_grid(rows: Iterable[Cells]) -> list[list[Any]]:
    return [list(COLUMN_NAMES), *([row[name] for name in COLUMN_NAMES] for row in rows)]


def encode_csv(grid: Iterable[Sequence[object]], **options: Any) -> bytes:
    output = io.StringIO()
    csv.writer(output, **{"lineterminator": "\n", **options}).writerows(grid)
    return output.getvalue().encode()


def build_csv(rows: Iterable[Cells]) -> bytes:
    return encode_csv(build_grid(rows))


def encode_xlsx(*grids: Iterable[list[Any]]) -> bytes:
    """Return a workbook with one sheet for each grid."""
    workbook = Workbook(write_only=True)
    for grid in grids:
        sheet = workbook.create_sheet()
        for values in grid:
            sheet.append(values)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_in_xlsx(content: bytes, old_xml: str, new_xml: str) -> bytes:
    """Edit a workbook's XML, to get markup that openpyxl does not write."""
    output = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(content)) as source,
        zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        members = {name: source.read(name).decode() for name in source.namelist()}
        assert any(old_xml in xml for xml in members.values()), f"no member contains {old_xml=}"
        for name, xml in members.items():
            target.writestr(name, xml.replace(old_xml, new_xml))
    return output.getvalue()


def build_noise(seconds: float = 30, seed: int = 0) -> NDArray[np.float64]:
    return np.random.default_rng(seed).normal(0, 2000, round(seconds * SAMPLE_RATE))


def encode_wav(samples: NDArray[np.float64], sample_width: int = 2) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, sample_width, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(samples.astype(f"<i{sample_width}").tobytes())
    return output.getvalue()


def publish_rows(
    app: Flask, rows_by_language: Mapping[str, Iterable[Cells]], topic_id: str = "spanish"
) -> None:
    """Publish a version of a Spanish topic, which is created if it does not exist."""
    lessons = {key: list(map(convert_to_lesson, rows)) for key, rows in rows_by_language.items()}
    titles = {"en": "Spanish", "fr": "Espagnol"}
    with app.app_context():
        db.session.merge(
            Topic(id=topic_id, field=TopicField.LANGUAGES, subject_lang="es", titles=titles)
        )
        publish_version(lock_topic(topic_id), lessons, description="Test", published_by=None)
        db.session.commit()

"""Loads the topic directories of content/: topic.toml and one CSV file per lesson language."""

import tomllib
from dataclasses import dataclass
from pathlib import Path

from marshmallow import Schema, ValidationError, fields, validate

from wakelore.enums import FIELDS_WITH_SUBJECT_LANG, TopicField
from wakelore.languages import LESSON_LANGUAGES, SUBJECT_LANGUAGES
from wakelore.publishing.csv_format import read_csv_grid
from wakelore.publishing.lesson import MAX_TITLE_LENGTH, Lesson, create_edition, is_valid_slug
from wakelore.publishing.problems import InvalidFileError
from wakelore.publishing.table import extract_rows
from wakelore.publishing.validation import validate_rows

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
MANIFEST_NAME = "topic.toml"


class InvalidSourceError(Exception):
    """A topic directory has problems. The message has one line for each."""


class ManifestSchema(Schema):
    field = fields.Enum(TopicField, by_value=True, required=True)
    subject_lang = fields.String(
        data_key="subjectLang", load_default=None, validate=validate.OneOf(SUBJECT_LANGUAGES)
    )
    titles = fields.Dict(
        keys=fields.String(validate=validate.OneOf(LESSON_LANGUAGES)),
        values=fields.String(validate=validate.Length(1, MAX_TITLE_LENGTH)),
        required=True,
        validate=validate.Length(min=1),
    )


@dataclass(frozen=True)
class TopicSource:
    directory: Path
    field: TopicField
    subject_lang: str | None
    titles: dict[str, str]

    @property
    def id(self) -> str:
        return self.directory.name

    def get_lesson_path(self, explain_lang: str) -> Path:
        return self.directory / f"{explain_lang}.csv"


def find_topic_directories(content_directory: Path) -> list[Path]:
    return sorted(path.parent for path in content_directory.glob(f"*/{MANIFEST_NAME}"))


def load_topic_source(directory: Path) -> TopicSource:
    manifest_path = directory / MANIFEST_NAME
    if not is_valid_slug(directory.name):
        raise InvalidSourceError(f"{directory}: the directory name is not a valid topic id")
    try:
        manifest = ManifestSchema().load(tomllib.loads(manifest_path.read_text("utf-8")))
    except (OSError, ValueError, ValidationError) as error:
        raise InvalidSourceError(f"{manifest_path}: {error}") from error
    source = TopicSource(directory, **manifest)
    if source.field in FIELDS_WITH_SUBJECT_LANG and not source.subject_lang:
        raise InvalidSourceError(f"{manifest_path}: field {source.field} requires subjectLang")
    if source.field is TopicField.LANGUAGES and source.subject_lang in source.titles:
        raise InvalidSourceError(f"{manifest_path}: titles includes the topic's own subjectLang")
    for path in directory.glob("*.csv"):
        if path.stem not in source.titles:
            raise InvalidSourceError(f"{manifest_path}: titles has no entry for {path.name}")
    return source


def load_lessons(source: TopicSource) -> dict[str, list[Lesson]]:
    """Return the validated lessons of every lesson language, or raise InvalidSourceError."""
    lessons_by_language: dict[str, list[Lesson]] = {}
    messages: list[str] = []
    for language in source.titles:
        path = source.get_lesson_path(language)
        try:
            rows = extract_rows(read_csv_grid(path.read_bytes()))
            lessons_by_language[language] = validate_rows(rows, create_edition(source, language))
        except FileNotFoundError:
            messages.append(f"{path}: the file is missing, but titles lists {language}")
        except InvalidFileError as error:
            messages += [f"{path}: {problem}" for problem in error.problems]
    messages += _compare_languages(source, lessons_by_language)
    if messages:
        raise InvalidSourceError("\n".join(messages))
    return lessons_by_language


def _compare_languages(source: TopicSource, lessons: dict[str, list[Lesson]]) -> list[str]:
    keys = {
        language: {(lesson.id, lesson.difficulty) for lesson in language_lessons}
        for language, language_lessons in lessons.items()
    }
    all_keys = set().union(*keys.values())
    return [
        f"{source.get_lesson_path(language)}: id: another language has {id_} at level {level}"
        for language, language_keys in keys.items()
        for id_, level in sorted(all_keys - language_keys)
    ]

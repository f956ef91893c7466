"""flask content: check, publish and export the lesson source files."""

from collections import Counter
from pathlib import Path

import click
from flask.cli import AppGroup

from wakelore.enums import Difficulty, QuestionKind
from wakelore.publishing.lesson import Lesson, TopicEdition
from wakelore.publishing.questions import generate_questions
from wakelore.publishing.sources import (
    CONTENT_DIRECTORY,
    InvalidSourceError,
    find_topic_directories,
    load_lessons,
    load_topic_source,
)

content_cli = AppGroup("content", help="Check, publish and export the lesson source files.")

DIRECTORY_TYPE = click.Path(exists=True, file_okay=False, path_type=Path)


@content_cli.command("check")
@click.argument("directories", nargs=-1, type=DIRECTORY_TYPE)
def check_content(directories: tuple[Path, ...]) -> None:
    """Validate topic DIRECTORIES (default: all) and count their questions. Needs no database."""
    is_valid = True
    for directory in directories or find_topic_directories(CONTENT_DIRECTORY):
        try:
            source = load_topic_source(directory)
            for language, lessons in load_lessons(source).items():
                click.echo(_describe_lessons(lessons, source.get_edition(language)))
        except InvalidSourceError as error:
            click.echo(str(error), err=True)
            is_valid = False
    if not is_valid:
        raise SystemExit(1)


def _describe_lessons(lessons: list[Lesson], edition: TopicEdition) -> str:
    lines = []
    for level in Difficulty:
        level_lessons = [lesson for lesson in lessons if lesson.difficulty is level]
        counts = Counter(
            question.kind
            for lesson in level_lessons
            for question in generate_questions(lesson, edition)
        )
        kinds = ", ".join(f"{counts[kind]} {kind}" for kind in QuestionKind)
        name = f"{edition.topic_id}/{edition.explain_lang} {level}"
        lines.append(f"{name}: {len(level_lessons)} items; {kinds}")
    return "\n".join(lines)

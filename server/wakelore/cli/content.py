"""flask content: check, publish and export the lesson source files."""

import json
from collections import Counter
from collections.abc import Callable, Sequence
from pathlib import Path

import click
from flask.cli import AppGroup

from wakelore.enums import QuestionKind
from wakelore.publishing.bundles import render_all_packs, render_starter_content
from wakelore.publishing.lesson import create_edition, group_lessons_by_level
from wakelore.publishing.questions import generate_questions
from wakelore.publishing.seeding import seed_topic
from wakelore.publishing.sources import (
    CONTENT_DIRECTORY,
    InvalidSourceError,
    find_topic_directories,
    load_lessons,
    load_topic_source,
)

content_cli = AppGroup("content", help="Check, publish and export the lesson source files.")

DIRECTORY_TYPE = click.Path(exists=True, file_okay=False, path_type=Path)
OUTPUT_PATH_TYPE = click.Path(dir_okay=False, path_type=Path)


@content_cli.command("check")
@click.argument("directories", nargs=-1, type=DIRECTORY_TYPE)
def check_content(directories: Sequence[Path]) -> None:
    """Validate topic DIRECTORIES (default: all) and count their questions. Needs no database."""
    if not process_topics(directories, _print_question_counts):
        raise SystemExit(1)


@content_cli.command("seed")
@click.argument("directories", nargs=-1, type=DIRECTORY_TYPE)
def seed_content(directories: Sequence[Path]) -> None:
    """Publish the files of topic DIRECTORIES (default: all) that changed since the last seed."""
    if not process_topics(directories, seed_and_report_topic):
        raise SystemExit(1)


@content_cli.command("export-starter")
@click.argument("path", type=OUTPUT_PATH_TYPE)
def export_starter(path: Path) -> None:
    """Write the app's bundled catalog and starter pack to PATH. Needs no database."""
    _export_json(render_starter_content, path)


@content_cli.command("export-packs")
@click.argument("path", type=OUTPUT_PATH_TYPE)
def export_packs(path: Path) -> None:
    """Write every pack to PATH as a JSON array. Needs no database."""
    _export_json(render_all_packs, path)


def process_topics(directories: Sequence[Path], process_topic: Callable[[Path], None]) -> bool:
    """Process every directory, print the problems, and return whether all were valid."""
    is_valid = True
    for directory in directories or find_topic_directories(CONTENT_DIRECTORY):
        try:
            process_topic(directory)
        except InvalidSourceError as error:
            click.echo(str(error), err=True)
            is_valid = False
    return is_valid


def seed_and_report_topic(directory: Path) -> None:
    if version := seed_topic(directory):
        click.echo(f"Published {version.topic_id} version {version.version}")


def _print_question_counts(directory: Path) -> None:
    source = load_topic_source(directory)
    for language, lessons in load_lessons(source).items():
        edition = create_edition(source, language)
        for level, level_lessons in group_lessons_by_level(lessons).items():
            counts = Counter(
                question.kind
                for lesson in level_lessons
                for question in generate_questions(lesson, edition)
            )
            kinds = ", ".join(f"{counts[kind]} {kind}" for kind in QuestionKind)
            click.echo(f"{source.id}/{language} {level}: {len(level_lessons)} items; {kinds}")


def _export_json(render_document: Callable[[Path], object], path: Path) -> None:
    try:
        text = json.dumps(render_document(CONTENT_DIRECTORY), ensure_ascii=False, indent=2)
        path.write_text(f"{text}\n", encoding="utf-8")
    except (InvalidSourceError, OSError) as error:
        raise click.ClickException(str(error)) from error

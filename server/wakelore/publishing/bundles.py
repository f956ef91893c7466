"""Renders documents straight from the topic directories, without a database."""

from pathlib import Path

from wakelore.languages import LESSON_LANGUAGES
from wakelore.publishing.documents import Document, render_catalog_topic, render_pack
from wakelore.publishing.lesson import create_edition, group_lessons_by_level
from wakelore.publishing.sources import (
    InvalidSourceError,
    find_topic_directories,
    load_lessons,
    load_topic_source,
)

STARTER_TOPIC_ID = "astronomy"
STARTER_ITEMS_PER_LEVEL = 5
# Lower than every published version, so that the app prefers any download.
UNPUBLISHED_VERSION = 0


def render_all_packs(content_directory: Path) -> list[Document]:
    return [
        render_pack(create_edition(source, language), UNPUBLISHED_VERSION, level_lessons)
        for source in map(load_topic_source, find_topic_directories(content_directory))
        for language, lessons in load_lessons(source).items()
        for level_lessons in group_lessons_by_level(lessons).values()
    ]


def render_starter_content(content_directory: Path) -> dict[str, Document]:
    """Render the catalog and the small pack that the app bundles for each lesson language."""
    content: dict[str, Document] = {language: {"topics": []} for language in LESSON_LANGUAGES}
    for source in map(load_topic_source, find_topic_directories(content_directory)):
        for language, lessons in load_lessons(source).items():
            edition = create_edition(source, language)
            levels = group_lessons_by_level(lessons)
            counts = {level: len(level_lessons) for level, level_lessons in levels.items()}
            topic = render_catalog_topic(edition, UNPUBLISHED_VERSION, counts)
            content[language]["topics"].append(topic)
            if source.id == STARTER_TOPIC_ID:
                first_lessons = [
                    lesson
                    for group in levels.values()
                    for lesson in group[:STARTER_ITEMS_PER_LEVEL]
                ]
                content[language]["pack"] = render_pack(edition, UNPUBLISHED_VERSION, first_lessons)
    if missing := [language for language, document in content.items() if "pack" not in document]:
        raise InvalidSourceError(f"{STARTER_TOPIC_ID} has no lessons in {', '.join(missing)}")
    return content

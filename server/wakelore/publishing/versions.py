"""Reads and writes a topic's immutable versions."""

from collections.abc import Mapping, Sequence
from dataclasses import astuple

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from wakelore.encoding import compress_json, compute_sha256, encode_json
from wakelore.enums import Difficulty
from wakelore.extensions import db
from wakelore.models import LessonSet, Pack, Topic, TopicVersion
from wakelore.publishing.columns import convert_to_cells, convert_to_lesson
from wakelore.publishing.documents import render_pack
from wakelore.publishing.lesson import Lesson, TopicEdition, create_edition, group_lessons_by_level

# Item counts by topic id, lesson language and level.
ItemCounts = dict[str, dict[str, dict[Difficulty, int]]]


def lock_topic(topic_id: str) -> Topic:
    """Return the topic, reloaded and locked until the transaction ends."""
    return db.session.get_one(
        Topic, topic_id, with_for_update={"key_share": True}, populate_existing=True
    )


def find_versions(topic_id: str) -> Sequence[TopicVersion]:
    """Return the topic's versions with their packs, newest first."""
    return db.session.scalars(
        select(TopicVersion)
        .filter_by(topic_id=topic_id)
        .order_by(TopicVersion.version.desc())
        .options(selectinload(TopicVersion.packs))
    ).all()


def find_lesson_sets(topic: Topic) -> dict[str, LessonSet]:
    """Return the newest version's lesson sets by lesson language."""
    latest = db.session.get(TopicVersion, (topic.id, topic.latest_version))
    return (
        {lesson_set.explain_lang: lesson_set for lesson_set in latest.lesson_sets} if latest else {}
    )


def read_lessons(lesson_set: LessonSet | None) -> list[Lesson]:
    return [convert_to_lesson(cells) for cells in lesson_set.rows] if lesson_set else []


def count_published_items() -> ItemCounts:
    """Count the items of each topic's newest version."""
    statement = select(Pack.topic_id, Pack.explain_lang, Pack.difficulty, Pack.item_count).join(
        Topic, (Topic.id == Pack.topic_id) & (Topic.latest_version == Pack.version)
    )
    counts: ItemCounts = {}
    for topic_id, language, level, item_count in db.session.execute(statement):
        counts.setdefault(topic_id, {}).setdefault(language, {})[level] = item_count
    return counts


def publish_version(
    topic: Topic,
    lessons_by_language: Mapping[str, Sequence[Lesson]],
    *,
    description: str,
    published_by: str | None,
) -> TopicVersion | None:
    """Add a version with these lessons and the other languages' current ones.

    Returns None when it would equal the newest version. The caller gets topic from lock_topic
    and commits, so that publications are serialized and each is one transaction.
    """
    current_sets = find_lesson_sets(topic)
    all_lessons = {
        language: read_lessons(lesson_set)
        for language, lesson_set in current_sets.items()
        if language not in lessons_by_language
    } | dict(lessons_by_language)
    editions = {language: create_edition(topic, language) for language in all_lessons}
    new_sets = [
        _build_lesson_set(editions[language], lessons) for language, lessons in all_lessons.items()
    ]
    current_digests = {lesson_set.sha256 for lesson_set in current_sets.values()}
    if {lesson_set.sha256 for lesson_set in new_sets} == current_digests:
        return None

    topic.latest_version += 1
    version = TopicVersion(
        topic_id=topic.id,
        version=topic.latest_version,
        description=description,
        published_by=published_by,
        lesson_sets=new_sets,
        packs=[
            _build_pack(editions[language], topic.latest_version, level, level_lessons)
            for language, lessons in all_lessons.items()
            for level, level_lessons in group_lessons_by_level(lessons).items()
        ],
    )
    db.session.add(version)
    return version


def _build_lesson_set(edition: TopicEdition, lessons: Sequence[Lesson]) -> LessonSet:
    rows = [convert_to_cells(lesson) for lesson in lessons]
    sha256 = compute_sha256(encode_json([astuple(edition), rows]))
    return LessonSet(explain_lang=edition.explain_lang, sha256=sha256, rows=rows)


def _build_pack(
    edition: TopicEdition, version: int, level: Difficulty, lessons: Sequence[Lesson]
) -> Pack:
    document = compress_json(render_pack(edition, version, lessons))
    return Pack(
        explain_lang=edition.explain_lang,
        difficulty=level,
        item_count=len(lessons),
        sha256=document.sha256,
        gzipped_body=document.gzipped_body,
    )

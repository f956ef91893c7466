"""Publishes the topic directories of content/."""

from pathlib import Path

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from wakelore.encoding import compute_sha256
from wakelore.extensions import db
from wakelore.models import SeededFile, Topic, TopicVersion
from wakelore.publishing.sources import MANIFEST_NAME, TopicSource, load_lessons, load_topic_source
from wakelore.publishing.versions import lock_topic, publish_version


def seed_topic(directory: Path) -> TopicVersion | None:
    """Publish the files of directory that changed since they were last seeded.

    An unchanged file is ignored, so seeding never reverts a publication from the console.
    """
    source = load_topic_source(directory)
    changed_digests = _find_changed_files(source)
    if not changed_digests:
        return None
    changed_lessons = {
        language: lessons
        for language, lessons in load_lessons(source).items()
        if source.get_lesson_path(language).name in changed_digests
    }

    db.session.execute(
        insert(Topic).values(id=source.id, field=source.field, titles={}).on_conflict_do_nothing()
    )
    topic = lock_topic(source.id)
    if MANIFEST_NAME in changed_digests:
        topic.field = source.field
        topic.subject_lang = source.subject_lang
        topic.titles = topic.titles | source.titles
    description = f"Seeded from {', '.join(changed_digests)}"
    version = publish_version(topic, changed_lessons, description=description, published_by=None)
    for file_name, sha256 in changed_digests.items():
        db.session.merge(SeededFile(topic_id=topic.id, file_name=file_name, sha256=sha256))
    db.session.commit()
    return version


def _find_changed_files(source: TopicSource) -> dict[str, str]:
    """Return the current digest of each changed file, by file name."""
    seeded_files = db.session.scalars(select(SeededFile).filter_by(topic_id=source.id))
    seeded_digests = {file.file_name: file.sha256 for file in seeded_files}
    paths = [*sorted(source.directory.glob("*.csv")), source.directory / MANIFEST_NAME]
    digests = {path.name: compute_sha256(path.read_bytes()) for path in paths}
    return {name: digest for name, digest in digests.items() if seeded_digests.get(name) != digest}

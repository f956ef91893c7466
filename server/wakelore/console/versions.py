"""A published version: browse its lessons, export them, or publish them again."""

import io

from flask import Blueprint, flash, redirect, render_template, request, send_file, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user

from wakelore.console.pagination import select_page
from wakelore.enums import Difficulty
from wakelore.extensions import db
from wakelore.models import LessonSet, Topic, TopicVersion
from wakelore.models.base import MAX_POSTGRESQL_INTEGER
from wakelore.publishing.csv_format import write_csv
from wakelore.publishing.lesson import create_edition
from wakelore.publishing.questions import generate_questions
from wakelore.publishing.text import fold_text
from wakelore.publishing.versions import lock_topic, publish_version, read_lessons

blueprint = Blueprint(
    "versions",
    __name__,
    url_prefix=f"/topics/<slug:topic_id>/versions/<int(max={MAX_POSTGRESQL_INTEGER}):version>",
)


@blueprint.get("/<slug:language>")
def list_lessons(topic_id: str, version: int, language: str) -> ResponseReturnValue:
    lesson_set = db.get_or_404(LessonSet, (topic_id, version, language))
    topic = db.session.get_one(Topic, topic_id)
    level = request.args.get("level", type=Difficulty)
    query = fold_text(request.args.get("q", ""))
    lessons = [
        lesson
        for lesson in read_lessons(lesson_set)
        if level in (None, lesson.difficulty)
        and query in fold_text(f"{lesson.id} {lesson.term} {lesson.meaning}")
    ]
    page = select_page(lessons, page_size=20)
    edition = create_edition(topic, language)
    return render_template(
        "topics/lessons.html",
        topic=topic,
        version=db.session.get_one(TopicVersion, (topic_id, version)),
        edition=edition,
        level=level,
        page=page,
        questions={lesson.id: generate_questions(lesson, edition) for lesson in page.items},
    )


@blueprint.get("/<slug:language>.csv")
def export_lessons(topic_id: str, version: int, language: str) -> ResponseReturnValue:
    lessons = read_lessons(db.get_or_404(LessonSet, (topic_id, version, language)))
    file_name = f"{topic_id}-{language}-v{version}.csv"
    return send_file(io.BytesIO(write_csv(lessons)), as_attachment=True, download_name=file_name)


@blueprint.post("/republish")
def republish_version(topic_id: str, version: int) -> ResponseReturnValue:
    old_version = db.get_or_404(TopicVersion, (topic_id, version))
    topic = lock_topic(topic_id)
    if request.form.get("latest_version", type=int) != topic.latest_version:
        flash(f"Version {topic.latest_version} was just published. Check it first.", "error")
    elif publish_version(
        topic,
        {
            lesson_set.explain_lang: read_lessons(lesson_set)
            for lesson_set in old_version.lesson_sets
        },
        description=f"Republished version {version}",
        published_by=current_user.email,
    ):
        db.session.commit()
        flash(f"Version {version} is live again, as version {topic.latest_version}.")
    else:
        flash(f"The live version already has the lessons of version {version}.")
    return redirect(url_for("console.topics.show_topic", topic_id=topic_id))

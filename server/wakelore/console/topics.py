"""The topic list, a topic's page with its upload form, and the forms that create and rename."""

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from wtforms import SelectChoice

from wakelore.console.forms import EditTitlesForm, ImportForm, TopicForm
from wakelore.console.pagination import select_page
from wakelore.encoding import compute_sha256, encode_json
from wakelore.enums import TopicField
from wakelore.extensions import db
from wakelore.imports.workflow import start_import
from wakelore.languages import LESSON_LANGUAGES
from wakelore.models import LessonImport, Topic
from wakelore.publishing.versions import (
    count_published_items,
    find_versions,
    lock_topic,
    publish_version,
)

RECENT_IMPORT_COUNT = 5

blueprint = Blueprint("topics", __name__)


@blueprint.get("/")
def list_topics() -> ResponseReturnValue:
    topics = sorted(
        db.session.scalars(select(Topic)),
        key=lambda topic: (list(TopicField).index(topic.field), topic.display_title),
    )
    return render_template("topics/list.html", topics=topics, counts=count_published_items())


@blueprint.route("/new-topic", methods=["GET", "POST"])
def create_topic() -> ResponseReturnValue:
    form = TopicForm()
    if form.validate_on_submit():
        topic = Topic(
            id=form.topic_id.data,
            field=TopicField(form.field.data),
            subject_lang=form.subject_lang.data or None,
            titles=form.get_titles(),
        )
        if form.check_titles(required=[], forbidden=topic.taught_language):
            try:
                db.session.add(topic)
                db.session.commit()
            except IntegrityError:
                db.session.rollback()
                form.topic_id.errors = ["Another topic has this id."]
            else:
                flash("The topic is created. It appears in the app once you publish lessons.")
                return redirect(url_for(".show_topic", topic_id=topic.id))
    return render_template("topics/new.html", form=form)


@blueprint.route("/topics/<slug:topic_id>", methods=["GET", "POST"])
def show_topic(topic_id: str) -> ResponseReturnValue:
    topic = db.get_or_404(Topic, topic_id)
    languages = {
        code: language for code, language in LESSON_LANGUAGES.items() if code in topic.titles
    }
    form = ImportForm()
    form.explain_lang.choices = [
        SelectChoice(code, language.name) for code, language in languages.items()
    ]
    if form.validate_on_submit():
        lesson_import = start_import(
            topic, form.explain_lang.data, form.file.data, current_user.email
        )
        return redirect(url_for("console.imports.show_import", import_id=lesson_import.id))
    imports = db.session.scalars(
        select(LessonImport)
        .filter_by(topic_id=topic.id)
        .order_by(LessonImport.created_at.desc())
        .limit(RECENT_IMPORT_COUNT)
    ).all()
    return render_template(
        "topics/show.html",
        topic=topic,
        languages=languages,
        counts=count_published_items().get(topic.id, {}),
        versions=select_page(find_versions(topic.id), page_size=10),
        imports=imports,
        form=form,
    )


@blueprint.route("/topics/<slug:topic_id>/titles", methods=["GET", "POST"])
def edit_titles(topic_id: str) -> ResponseReturnValue:
    topic = db.get_or_404(Topic, topic_id)
    data = {f"title_{code}": title for code, title in topic.titles.items()}
    form = EditTitlesForm(data=data, loaded_sha256=_compute_titles_sha256(topic))
    if form.validate_on_submit():
        topic = lock_topic(topic_id)
        is_stale = form.loaded_sha256.data != _compute_titles_sha256(topic)
        if is_stale and form.get_titles() != topic.titles:
            titles = ", ".join(f"“{title}”" for title in topic.titles.values())
            flash(f"Someone just changed the titles to {titles}. Save again to use yours.", "error")
            form.loaded_sha256.data = _compute_titles_sha256(topic)
        # A title cannot be removed, because lessons and imports in its language may exist.
        elif form.check_titles(required=list(topic.titles), forbidden=topic.taught_language):
            topic.titles = form.get_titles()
            email = current_user.email
            publish_version(topic, {}, description="Changed the titles", published_by=email)
            db.session.commit()
            flash("The titles are saved.")
            return redirect(url_for(".show_topic", topic_id=topic.id))
    return render_template("topics/titles.html", topic=topic, form=form)


def _compute_titles_sha256(topic: Topic) -> str:
    return compute_sha256(encode_json(sorted(topic.titles.items())))

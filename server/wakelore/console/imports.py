"""An import's page: progress, then its problems or a preview with a Publish button."""

import io
from collections import Counter
from uuid import UUID

from flask import Blueprint, flash, redirect, render_template, request, send_file, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user

from wakelore.console.pagination import select_page
from wakelore.extensions import db
from wakelore.imports.workflow import StalePreviewError, publish_import, retry_import
from wakelore.models import ImportState, LessonImport
from wakelore.publishing.columns import convert_to_lesson
from wakelore.publishing.comparison import compare_languages, compare_lessons
from wakelore.publishing.csv_format import write_csv
from wakelore.publishing.versions import find_lesson_sets, read_lessons

PAGE_SIZE = 100

blueprint = Blueprint("imports", __name__, url_prefix="/imports")


@blueprint.get("/template.csv")
def download_template() -> ResponseReturnValue:
    return send_file(io.BytesIO(write_csv([])), as_attachment=True, download_name="lessons.csv")


@blueprint.get("/<uuid:import_id>")
def show_import(import_id: UUID) -> ResponseReturnValue:
    lesson_import = db.get_or_404(LessonImport, import_id)
    match lesson_import.effective_state:
        case ImportState.READY:
            return _render_preview(lesson_import)
        case ImportState.INVALID:
            page = select_page(lesson_import.problems, PAGE_SIZE)
            return render_template("imports/invalid.html", lesson_import=lesson_import, page=page)
        case ImportState.INTERRUPTED:
            return render_template("imports/interrupted.html", lesson_import=lesson_import)
        case ImportState.PUBLISHED:
            return render_template("imports/published.html", lesson_import=lesson_import)
        case ImportState.QUEUED | ImportState.RUNNING:
            return render_template("imports/pending.html", lesson_import=lesson_import)


@blueprint.post("/<uuid:import_id>/publish")
def submit_publication(import_id: UUID) -> ResponseReturnValue:
    lesson_import = db.get_or_404(LessonImport, import_id)
    try:
        publish_import(lesson_import, request.form.get("previewed_sha256", ""), current_user.email)
    except StalePreviewError:
        flash(
            "Someone changed these lessons while you were reviewing, so nothing was published. "
            "The preview now compares your file with their version.",
            "error",
        )
    return redirect(url_for(".show_import", import_id=import_id))


@blueprint.post("/<uuid:import_id>/retry")
def submit_retry(import_id: UUID) -> ResponseReturnValue:
    retry_import(db.get_or_404(LessonImport, import_id))
    return redirect(url_for(".show_import", import_id=import_id))


def _render_preview(lesson_import: LessonImport) -> str:
    lesson_sets = find_lesson_sets(lesson_import.topic)
    lesson_set = lesson_sets.get(lesson_import.explain_lang)
    published = read_lessons(lesson_set)
    uploaded = [convert_to_lesson(cells) for cells in lesson_import.rows]
    changes = compare_lessons(published, uploaded)
    mismatches_by_language = {
        language: mismatches
        for language, other_set in lesson_sets.items()
        if language != lesson_import.explain_lang
        and (mismatches := compare_languages(uploaded, read_lessons(other_set)))
    }
    return render_template(
        "imports/preview.html",
        lesson_import=lesson_import,
        previewed_sha256=lesson_set.sha256 if lesson_set else "",
        is_identical=published == uploaded,
        mismatches_by_language=mismatches_by_language,
        counts=Counter(change.kind for change in changes),
        page=select_page(changes, PAGE_SIZE),
    )

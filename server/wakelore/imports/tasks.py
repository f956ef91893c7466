from contextlib import suppress
from dataclasses import asdict
from pathlib import Path
from uuid import UUID

from celery import shared_task

from wakelore.extensions import db, lesson_uploads
from wakelore.imports.progress import ProgressReporter, SupersededAttemptError
from wakelore.models import ImportState
from wakelore.publishing.columns import convert_to_cells
from wakelore.publishing.csv_format import read_csv_grid
from wakelore.publishing.lesson import create_edition
from wakelore.publishing.problems import InvalidFileError, Problem
from wakelore.publishing.table import extract_rows
from wakelore.publishing.validation import validate_rows
from wakelore.publishing.xlsx_format import read_xlsx_grid

GRID_READERS = {".csv": read_csv_grid, ".xlsx": read_xlsx_grid}


@shared_task
def check_import(import_id: str, attempt: int) -> None:
    """Store the uploaded file's lessons or its problems. Never publishes."""
    reporter = ProgressReporter(UUID(import_id), attempt)
    with suppress(SupersededAttemptError):
        try:
            _check_file(reporter)
        except Exception:
            db.session.rollback()
            reporter.report_progress(state=ImportState.INTERRUPTED)
            raise


def _check_file(reporter: ProgressReporter) -> None:
    lesson_import = reporter.report_progress(state=ImportState.RUNNING)
    edition = create_edition(lesson_import.topic, lesson_import.explain_lang)
    path = Path(lesson_uploads.path(lesson_import.stored_file_name))
    try:
        grid = GRID_READERS[path.suffix](path.read_bytes())
        rows = extract_rows(reporter.track_items(grid, "row_count"))
        reporter.report_progress(row_count=len(rows))
        lessons = validate_rows(reporter.track_items(rows, "checked_row_count"), edition)
    except InvalidFileError as error:
        reporter.report_progress(
            state=ImportState.INVALID, problems=list(map(_serialize_problem, error.problems))
        )
    else:
        cells = list(map(convert_to_cells, lessons))
        reporter.report_progress(state=ImportState.READY, checked_row_count=len(rows), rows=cells)
    path.unlink()


def _serialize_problem(problem: Problem) -> dict[str, object]:
    # A message can quote a cell, and JSONB cannot store NUL.
    return asdict(problem) | {"message": problem.message.replace("\0", "\N{SYMBOL FOR NULL}")}

import pytest
from flask import Flask

from tests.builders import (
    Cells,
    build_csv,
    build_easy_row,
    build_extra_row,
    build_hard_row,
    build_normal_row,
    build_numbered_rows,
    build_rows,
    publish_rows,
)
from tests.console.console_client import ConsoleClient, extract_text

WARNING = "does not match the topic’s other languages"
NEW_ROWS = build_rows(build_extra_row())
RENAMED_ROWS = [build_easy_row(id="table"), build_normal_row(), build_hard_row()]


def preview_french_rows(editor: ConsoleClient, rows: list[Cells]) -> str:
    return extract_text(editor.upload_lessons(build_csv(rows), language="fr"))


def test_translated_terms_with_the_same_ids_match(editor: ConsoleClient) -> None:
    rows = [build_easy_row(term="la mesita"), build_normal_row(), build_hard_row()]
    page_text = preview_french_rows(editor, rows)
    assert "Added la mesita" in page_text
    assert WARNING not in page_text


def test_file_is_not_compared_with_its_own_language(editor: ConsoleClient) -> None:
    assert WARNING not in editor.upload_lessons(build_csv(NEW_ROWS)).text


def test_term_with_another_id_is_listed(editor: ConsoleClient) -> None:
    assert "la mesa: table here, mesa in English" in preview_french_rows(editor, RENAMED_ROWS)


def test_term_with_another_id_is_not_also_listed_as_missing(editor: ConsoleClient) -> None:
    assert "but not" not in preview_french_rows(editor, RENAMED_ROWS)


def test_swapped_ids_are_listed(editor: ConsoleClient) -> None:
    rows = [build_easy_row(id="cafe"), build_normal_row(id="mesa"), build_hard_row()]
    assert "2 lessons with another id in English" in preview_french_rows(editor, rows)


def test_lesson_at_another_level_is_listed(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": NEW_ROWS})
    rows = build_rows(build_normal_row(id="cama", term="la cama"))
    assert "cama : Normal here, Easy in English" in preview_french_rows(editor, rows)


def test_id_that_only_the_file_has_is_listed(editor: ConsoleClient) -> None:
    assert "1 lesson here but not in English" in preview_french_rows(editor, NEW_ROWS)


def test_id_that_only_the_other_language_has_is_listed(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": NEW_ROWS})
    assert "1 lesson in English but not here" in preview_french_rows(editor, build_rows())


def test_long_list_is_truncated(editor: ConsoleClient) -> None:
    assert "n9 la mesa 9 and 2 more" in preview_french_rows(editor, build_numbered_rows(15))


@pytest.mark.parametrize(("rows", "is_expected"), [(NEW_ROWS, True), (build_rows(), False)])
def test_publish_asks_for_confirmation_only_on_a_mismatch(
    editor: ConsoleClient, rows: list[Cells], is_expected: bool
) -> None:
    preview = editor.upload_lessons(build_csv(rows), language="fr")
    assert ("data-confirmation" in preview.text) is is_expected


def test_new_lesson_can_be_published_one_language_at_a_time(
    app: Flask, editor: ConsoleClient
) -> None:
    publish_rows(app, {"fr": build_rows()})
    editor.publish_preview(editor.upload_lessons(build_csv(NEW_ROWS)))
    page_text = preview_french_rows(editor, NEW_ROWS)
    assert "Added la cama" in page_text
    assert WARNING not in page_text

import pytest
from flask import Flask
from werkzeug.test import TestResponse

from tests.builders import (
    build_easy_row,
    build_extra_row,
    build_numbered_rows,
    build_rows,
    publish_rows,
)
from tests.console.console_client import ConsoleClient, extract_field_value, extract_text

NEW_TOPIC = {"topic_id": "chess", "field": "arts", "subject_lang": "", "title_en": "Chess"}
LESSONS_PATH = "/console/topics/spanish/versions/1/en"
TITLES_PATH = "/console/topics/spanish/titles"
REPUBLISH_PATH = "/console/topics/spanish/versions/1/republish"


def save_english_title(editor: ConsoleClient, page: TestResponse, title: str) -> TestResponse:
    sha256 = extract_field_value(page, "loaded_sha256")
    return editor.post(TITLES_PATH, loaded_sha256=sha256, title_en=title, title_fr="Espagnol")


def test_list_shows_counts_by_language_and_level(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": build_rows(build_extra_row())})
    text = extract_text(editor.get("/console/"))
    assert "2 · 1 · 1 Not offered No lessons yet Version 2" in text


def test_new_topic_is_listed_without_lessons(editor: ConsoleClient) -> None:
    editor.post("/console/new-topic", **NEW_TOPIC)
    assert "Chess Arts No lessons yet" in extract_text(editor.get("/console/"))


def test_new_topic_is_not_in_the_catalog(editor: ConsoleClient) -> None:
    editor.post("/console/new-topic", **NEW_TOPIC)
    assert "chess" not in editor.get("/topics?explainLang=en").text


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        ({"topic_id": "spanish"}, "Another topic has this id"),
        ({"topic_id": "Chess club"}, "lower-case letters"),
        ({"title_en": " "}, "at least one language"),
        ({"title_en": "a\x00"}, "control characters"),
        ({"field": "languages"}, "Choose the language"),
        ({"field": "languages", "subject_lang": "en"}, "not taught in itself"),
    ],
)
def test_invalid_topic_is_refused(
    editor: ConsoleClient, changes: dict[str, str], expected_text: str
) -> None:
    assert expected_text in extract_text(editor.post("/console/new-topic", **NEW_TOPIC | changes))


def test_changed_title_is_published(editor: ConsoleClient) -> None:
    save_english_title(editor, editor.get(TITLES_PATH), "Castilian")
    pack = editor.get("/packs?topicId=spanish&explainLang=en&difficulty=easy").get_json()
    assert (pack["topic"]["title"], pack["topic"]["packVersion"]) == ("Castilian", 2)


def test_title_cannot_be_removed(editor: ConsoleClient) -> None:
    response = save_english_title(editor, editor.get(TITLES_PATH), "")
    assert "Enter a title in this language" in extract_text(response)


class TestOutdatedTitlesForm:
    @pytest.fixture
    def refusal(self, editor: ConsoleClient) -> TestResponse:
        page = editor.get(TITLES_PATH)
        save_english_title(editor, page, "Castilian")
        return save_english_title(editor, page, "Spanish words")

    @pytest.mark.usefixtures("refusal")
    def test_keeps_the_newer_title(self, editor: ConsoleClient) -> None:
        assert "Castilian" in editor.get("/topics?explainLang=en").text

    def test_keeps_the_typed_title_in_the_form(self, refusal: TestResponse) -> None:
        assert extract_field_value(refusal, "title_en") == "Spanish words"

    def test_can_be_saved_again(self, editor: ConsoleClient, refusal: TestResponse) -> None:
        save_english_title(editor, refusal, "Spanish words")
        assert "Spanish words" in editor.get("/topics?explainLang=en").text


def test_lessons_are_shown_with_their_questions(editor: ConsoleClient) -> None:
    assert "Mañana tengo que ____." in extract_text(editor.get(LESSONS_PATH))


@pytest.mark.parametrize("query", ["q=CAFE", "level=normal"])
def test_lessons_can_be_filtered(editor: ConsoleClient, query: str) -> None:
    text = extract_text(editor.get(f"{LESSONS_PATH}?{query}"))
    assert "el café" in text
    assert "la mesa" not in text


def test_page_beyond_the_end_shows_the_last_page(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": build_numbered_rows(21)})
    response = editor.get("/console/topics/spanish/versions/2/en?page=9")
    assert "Page 2 of 2" in extract_text(response)


def test_lesson_text_is_escaped(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": build_rows(build_easy_row(id="tag", term="<b>"))})
    assert "<b>" not in editor.get("/console/topics/spanish/versions/2/en").text


def test_export_imports_without_a_change(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": [build_easy_row(id="equals", term="=="), *build_rows()]})
    exported = editor.get("/console/topics/spanish/versions/2/en.csv").data
    assert "Nothing to publish" in extract_text(editor.upload_lessons(exported))


class TestRepublishing:
    @pytest.fixture(autouse=True)
    def publish_second_version(self, app: Flask) -> None:
        publish_rows(app, {"en": build_rows(build_extra_row())})

    def test_old_lessons_become_a_new_version(self, editor: ConsoleClient) -> None:
        editor.post(REPUBLISH_PATH, latest_version=2)
        [topic] = editor.get("/topics?explainLang=en").get_json()["topics"]
        assert (topic["packVersion"], topic["itemCounts"]["easy"]) == (3, 1)

    def test_history_names_the_source_version(self, editor: ConsoleClient) -> None:
        text = extract_text(editor.post(REPUBLISH_PATH, latest_version=2))
        assert "Republished version 1" in text

    def test_history_names_the_editor(self, editor: ConsoleClient) -> None:
        text = extract_text(editor.post(REPUBLISH_PATH, latest_version=2))
        assert "UTC · editor@example.com" in text

    def test_outdated_page_publishes_nothing(self, editor: ConsoleClient) -> None:
        editor.post(REPUBLISH_PATH, latest_version=1)
        assert editor.count_versions() == 2

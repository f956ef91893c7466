import pytest
from flask import Flask

from tests.builders import build_easy_row, build_numbered_rows, build_rows, publish_rows
from tests.console.console_client import ConsoleClient, extract_text

NEW_TOPIC = {"topic_id": "chess", "field": "arts", "subject_lang": "", "title_en": "Chess"}
LESSONS_PATH = "/console/topics/spanish/versions/1/en"
REPUBLISH_PATH = "/console/topics/spanish/versions/1/republish"
EXTRA_ROW = build_easy_row(id="cama", term="la cama")


def test_list_shows_counts_by_language_and_level(app: Flask, editor: ConsoleClient) -> None:
    publish_rows(app, {"en": build_rows(EXTRA_ROW)})
    text = extract_text(editor.get("/console/"))
    assert "2 · 1 · 1 Not offered No lessons yet Version 2" in text


def test_new_topic_is_a_draft_that_the_app_does_not_see(editor: ConsoleClient) -> None:
    editor.post("/console/new-topic", **NEW_TOPIC)
    assert "Chess Arts No lessons yet" in extract_text(editor.get("/console/"))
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
    editor.post("/console/topics/spanish/titles", title_en="Castilian", title_fr="Espagnol")
    pack = editor.get("/packs?topicId=spanish&explainLang=en&difficulty=easy").get_json()
    assert (pack["topic"]["title"], pack["topic"]["packVersion"]) == ("Castilian", 2)


def test_title_cannot_be_removed(editor: ConsoleClient) -> None:
    response = editor.post("/console/topics/spanish/titles", title_en="", title_fr="Espagnol")
    assert "Enter a title in this language" in extract_text(response)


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
        publish_rows(app, {"en": build_rows(EXTRA_ROW)})

    def test_old_lessons_become_a_new_version(self, editor: ConsoleClient) -> None:
        editor.post(REPUBLISH_PATH, latest_version=2)
        [topic] = editor.get("/topics?explainLang=en").get_json()["topics"]
        assert (topic["packVersion"], topic["itemCounts"]["easy"]) == (3, 1)

    def test_history_names_the_source_and_the_editor(self, editor: ConsoleClient) -> None:
        text = extract_text(editor.post(REPUBLISH_PATH, latest_version=2))
        assert "Republished version 1" in text
        assert "editor@example.com" in text

    def test_outdated_page_publishes_nothing(self, editor: ConsoleClient) -> None:
        editor.post(REPUBLISH_PATH, latest_version=1)
        assert editor.count_versions() == 2

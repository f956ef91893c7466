"""Renders the JSON documents that the app reads. api/schemas.py describes their shape."""

from collections.abc import Iterable, Mapping
from typing import Any

from wakelore.enums import Difficulty
from wakelore.publishing.lesson import Lesson, Question, TopicEdition
from wakelore.publishing.questions import generate_questions

Document = dict[str, Any]


def _render_topic(edition: TopicEdition, version: int) -> Document:
    return {
        "id": edition.topic_id,
        "field": edition.field,
        "title": edition.title,
        "subjectLang": edition.subject_lang,
        "packVersion": version,
    }


def render_catalog_topic(
    edition: TopicEdition, version: int, item_counts: Mapping[Difficulty, int]
) -> Document:
    counts = {level: item_counts[level] for level in Difficulty}
    return {**_render_topic(edition, version), "itemCounts": counts}


def render_pack(edition: TopicEdition, version: int, lessons: Iterable[Lesson]) -> Document:
    return {
        "topic": _render_topic(edition, version),
        "items": [_render_item(lesson, edition) for lesson in lessons],
    }


def _render_item(lesson: Lesson, edition: TopicEdition) -> Document:
    item_id = f"{edition.topic_id}.{lesson.id}"
    return {
        "id": item_id,
        "topicId": edition.topic_id,
        "difficulty": lesson.difficulty,
        "explainLang": edition.explain_lang,
        "term": lesson.term,
        "meaning": lesson.meaning,
        "example": lesson.example,
        "exampleSentence": lesson.example_sentence or None,
        "exampleTranslation": lesson.example_translation or None,
        "preciseSense": lesson.precise_sense or None,
        "note": lesson.note or None,
        "questions": [
            _render_question(question, item_id) for question in generate_questions(lesson, edition)
        ],
    }


def _render_question(question: Question, item_id: str) -> Document:
    return {
        "id": f"{item_id}.{question.kind}",
        "itemId": item_id,
        "kind": question.kind,
        "prompt": question.prompt,
        "hint": question.hint,
        "options": question.options,
        "answer": question.answer,
        "acceptedAnswers": question.accepted_answers,
        "tokens": question.tokens,
    }

from typing import Any

import pytest

from tests.builders import Cells, build_easy_row, build_edition, build_hard_row, build_normal_row
from wakelore.publishing.columns import convert_to_lesson
from wakelore.publishing.lesson import Question
from wakelore.publishing.questions import generate_questions

JAPANESE_ROW = build_normal_row(
    term="学校 (gakkou)",
    meaning="school",
    example="大きい学校 (ookii gakkou)",
    exampleSentence="学校に行きます。 (gakkou ni ikimasu)",
    exampleTranslation="I go to school.",
    acceptedAnswers="がっこう",
)


def generate_questions_by_kind(row: Cells, **edition: Any) -> dict[str, Question]:
    questions = generate_questions(convert_to_lesson(row), build_edition(**edition))
    return {question.kind: question for question in questions}


@pytest.mark.parametrize(
    ("row", "expected_kinds"),
    [
        (build_easy_row(), {"choice", "order"}),
        (build_normal_row(), {"choice", "order", "typed", "gap"}),
        (build_hard_row(), {"typed", "gap"}),
    ],
)
def test_level_determines_question_kinds(row: Cells, expected_kinds: set[str]) -> None:
    assert set(generate_questions_by_kind(row)) == expected_kinds


def test_choice_offers_the_meaning_and_the_distractors() -> None:
    question = generate_questions_by_kind(build_easy_row())["choice"]
    assert question.answer == "the table"
    assert question.options == ("the table", "the chair", "the door", "the bed")


def test_choice_prompt_is_in_the_lesson_language() -> None:
    prompt = generate_questions_by_kind(build_easy_row(), explain_lang="fr")["choice"].prompt
    assert prompt.startswith("Que signifie")


def test_normal_order_asks_for_the_sentence_by_its_translation() -> None:
    question = generate_questions_by_kind(build_normal_row())["order"]
    assert question.prompt == "The coffee is very hot."
    assert question.tokens == ("El", "café", "está", "muy", "caliente.")


@pytest.mark.parametrize("sentence", ["El café a b c d e f g", "el café\nestá caliente"])
def test_order_uses_the_example_when_the_sentence_is_unsuitable(sentence: str) -> None:
    question = generate_questions_by_kind(build_normal_row(exampleSentence=sentence))["order"]
    assert question.answer == "un café con leche"


@pytest.mark.parametrize("example", ["mesa grande", "mesa mesa Mesa"])
def test_order_needs_three_tokens_that_can_be_misordered(example: str) -> None:
    assert "order" not in generate_questions_by_kind(build_easy_row(example=example))


def test_order_is_omitted_when_its_prompt_would_contain_the_answer() -> None:
    row = build_easy_row(term="de vez en cuando", example="de vez en cuando")
    assert "order" not in generate_questions_by_kind(row)


def test_typed_accepts_the_term_and_its_variants() -> None:
    question = generate_questions_by_kind(build_normal_row())["typed"]
    assert question.accepted_answers == ("el café", "café")


def test_hard_typed_hint_is_the_precise_sense() -> None:
    question = generate_questions_by_kind(build_hard_row())["typed"]
    assert question.hint == "To rise at or before dawn."


def test_typed_hint_is_omitted_when_it_contains_the_answer() -> None:
    row = build_hard_row(preciseSense="Madrugar is early.")
    assert generate_questions_by_kind(row)["typed"].hint is None


def test_gap_replaces_the_term_as_the_sentence_spells_it() -> None:
    question = generate_questions_by_kind(build_normal_row())["gap"]
    assert (question.prompt, question.answer) == ("____ está muy caliente.", "El café")


def test_gap_replaces_a_variant_when_the_term_is_absent() -> None:
    row = build_normal_row(exampleSentence="Quiero un café solo.")
    assert generate_questions_by_kind(row)["gap"].prompt == "Quiero un ____ solo."


@pytest.mark.parametrize("sentence", ["Hay dos cafés aquí.", "El café es cafe bueno."])
def test_gap_needs_exactly_one_whole_word_occurrence(sentence: str) -> None:
    assert "gap" not in generate_questions_by_kind(build_normal_row(exampleSentence=sentence))


def test_gap_hint_is_the_meaning_when_the_translation_contains_the_answer() -> None:
    row = build_normal_row(exampleTranslation="The cafe is hot.")
    assert generate_questions_by_kind(row)["gap"].hint == "the coffee"


def test_japanese_typed_accepts_romaji_and_native_text() -> None:
    question = generate_questions_by_kind(JAPANESE_ROW, subject_lang="ja")["typed"]
    assert question.accepted_answers == ("gakkou", "学校", "がっこう")


def test_japanese_gap_uses_the_romaji() -> None:
    question = generate_questions_by_kind(JAPANESE_ROW, subject_lang="ja")["gap"]
    assert question.prompt == "____ ni ikimasu"


def test_japanese_order_uses_the_romaji() -> None:
    question = generate_questions_by_kind(JAPANESE_ROW, subject_lang="ja")["order"]
    assert question.tokens == ("gakkou", "ni", "ikimasu")

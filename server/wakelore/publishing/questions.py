"""Generates a lesson's questions from the text of its own cards."""

from wakelore.enums import Difficulty, QuestionKind
from wakelore.languages import LESSON_LANGUAGES
from wakelore.publishing.lesson import Lesson, Question, TopicEdition
from wakelore.publishing.text import (
    find_contained_answer,
    find_whole_word,
    fold_text,
    get_typable_text,
    split_romanized,
)

GAP_MARKER = "____"
ORDER_TOKEN_COUNTS = range(3, 9)


def generate_questions(lesson: Lesson, edition: TopicEdition) -> list[Question]:
    """Easy asks for recognition, Hard for production, and Normal for both."""
    questions: list[Question | None] = []
    if lesson.difficulty is not Difficulty.HARD:
        questions += [
            _generate_choice_question(lesson, edition),
            _generate_order_question(lesson, edition),
        ]
    if lesson.difficulty is not Difficulty.EASY:
        questions += [
            _generate_typed_question(lesson, edition),
            _generate_gap_question(lesson, edition),
        ]
    return [question for question in questions if question]


def list_accepted_answers(lesson: Lesson, edition: TopicEdition) -> tuple[str, ...]:
    """Return every accepted spelling of the term. The first is the canonical answer."""
    parts = split_romanized(lesson.term) if edition.subject_language.is_romanized else None
    spellings = reversed(parts) if parts else [lesson.term]
    return tuple(dict.fromkeys([*spellings, *lesson.accepted_answers]))


def _generate_choice_question(lesson: Lesson, edition: TopicEdition) -> Question:
    return Question(
        kind=QuestionKind.CHOICE,
        prompt=LESSON_LANGUAGES[edition.explain_lang].choice_prompt.format(term=lesson.term),
        answer=lesson.meaning,
        options=(lesson.meaning, *lesson.distractors),
    )


def _generate_order_question(lesson: Lesson, edition: TopicEdition) -> Question | None:
    example_prompt = LESSON_LANGUAGES[edition.explain_lang].order_prompt.format(term=lesson.term)
    candidates = [
        (lesson.example_sentence, lesson.example_translation),
        (lesson.example, example_prompt),
    ]
    for source_text, prompt in candidates:
        text = get_typable_text(source_text, edition.subject_language)
        tokens = tuple(text.split())
        is_orderable = (
            "\n" not in text
            and len(tokens) in ORDER_TOKEN_COUNTS
            and len({fold_text(token) for token in tokens}) > 1
        )
        if is_orderable and not find_contained_answer(prompt, [text]):
            return Question(QuestionKind.ORDER, prompt, answer=text, tokens=tokens)
    return None


def _generate_typed_question(lesson: Lesson, edition: TopicEdition) -> Question:
    answers = list_accepted_answers(lesson, edition)
    has_hint = lesson.precise_sense and not find_contained_answer(lesson.precise_sense, answers)
    return Question(
        kind=QuestionKind.TYPED,
        prompt=lesson.meaning,
        hint=lesson.precise_sense if has_hint else None,
        answer=answers[0],
        accepted_answers=answers,
    )


def _generate_gap_question(lesson: Lesson, edition: TopicEdition) -> Question | None:
    answers = list_accepted_answers(lesson, edition)
    sentence = get_typable_text(lesson.example_sentence, edition.subject_language)
    span = _find_gap_span(sentence, answers)
    if span is None or GAP_MARKER in sentence:
        return None
    start, end = span
    if any(find_contained_answer(part, answers) for part in (sentence[:start], sentence[end:])):
        return None
    is_revealed = find_contained_answer(lesson.example_translation, answers)
    return Question(
        kind=QuestionKind.GAP,
        prompt=f"{sentence[:start]}{GAP_MARKER}{sentence[end:]}",
        hint=lesson.meaning if is_revealed else lesson.example_translation,
        answer=sentence[start:end],
        accepted_answers=tuple(dict.fromkeys([sentence[start:end], *answers])),
    )


def _find_gap_span(sentence: str, answers: tuple[str, ...]) -> tuple[int, int] | None:
    """Locate the term in sentence, else the longest accepted variant, ignoring case."""
    term, *variants = answers
    for answer in [term, *sorted(variants, key=len, reverse=True)]:
        for index in find_whole_word(
            _fold_text_preserving_indexes(sentence), _fold_text_preserving_indexes(answer)
        ):
            return index, index + len(answer)
    return None


def _fold_text_preserving_indexes(text: str) -> str:
    """Lower the case and straighten apostrophes without changing any character's index."""
    return "".join(character.lower()[0] for character in text).replace("’", "'")

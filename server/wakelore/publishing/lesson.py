"""The values that pass between the pipeline's stages."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol

from wakelore.enums import Difficulty, QuestionKind, TopicField
from wakelore.languages import SUBJECT_LANGUAGES, SubjectLanguage

SLUG_PATTERN = r"[a-z0-9]+(-[a-z0-9]+)*"
MAX_SLUG_LENGTH = 48
MAX_TITLE_LENGTH = 40


def is_valid_slug(value: str) -> bool:
    return len(value) <= MAX_SLUG_LENGTH and re.fullmatch(SLUG_PATTERN, value) is not None


@dataclass(frozen=True)
class TopicEdition:
    """One topic in one lesson language: what a lesson file belongs to."""

    topic_id: str
    field: TopicField
    title: str
    subject_lang: str
    explain_lang: str

    @property
    def subject_language(self) -> SubjectLanguage:
        return SUBJECT_LANGUAGES[self.subject_lang]


class TopicMetadata(Protocol):
    """What a stored topic and a topic directory have in common."""

    @property
    def id(self) -> str: ...
    @property
    def field(self) -> TopicField: ...
    @property
    def subject_lang(self) -> str | None: ...
    @property
    def titles(self) -> Mapping[str, str]: ...


def create_edition(topic: TopicMetadata, explain_lang: str) -> TopicEdition:
    subject_lang = topic.subject_lang or explain_lang
    title = topic.titles[explain_lang]
    return TopicEdition(topic.id, topic.field, title, subject_lang, explain_lang)


@dataclass(frozen=True, slots=True)
class Lesson:
    """One row of a lesson file. An unused cell is an empty string or an empty tuple."""

    id: str
    difficulty: Difficulty
    term: str
    meaning: str
    example: str
    example_sentence: str
    example_translation: str
    precise_sense: str
    note: str
    distractors: tuple[str, ...]
    accepted_answers: tuple[str, ...]


def group_lessons_by_level(lessons: Sequence[Lesson]) -> dict[Difficulty, list[Lesson]]:
    return {
        level: [lesson for lesson in lessons if lesson.difficulty is level] for level in Difficulty
    }


@dataclass(frozen=True, slots=True)
class Question:
    kind: QuestionKind
    prompt: str
    answer: str
    hint: str | None = None
    options: tuple[str, ...] = ()
    accepted_answers: tuple[str, ...] = ()
    tokens: tuple[str, ...] = ()

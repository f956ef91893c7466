"""The languages that a topic can teach and the languages that lessons are written in."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SubjectLanguage:
    name: str
    # The lower-case letters of the app's accent row for this language.
    accented_letters: str = ""
    # Whether text is written as "native script (romanization)".
    is_romanized: bool = False


@dataclass(frozen=True)
class LessonLanguage:
    name: str
    choice_prompt: str
    order_prompt: str


SUBJECT_LANGUAGES = {
    "en": SubjectLanguage("English"),
    "es": SubjectLanguage("Spanish", accented_letters="áéíóúüñ"),
    "fr": SubjectLanguage("French", accented_letters="àâçéèêëîïôùûœ"),
    "de": SubjectLanguage("German", accented_letters="äöüß"),
    "ja": SubjectLanguage("Japanese", is_romanized=True),
}

LESSON_LANGUAGES = {
    "en": LessonLanguage(
        "English",
        choice_prompt="What does “{term}” mean?",
        order_prompt="Rebuild the example for “{term}”.",
    ),
    "es": LessonLanguage(
        "Spanish",
        choice_prompt="¿Qué significa «{term}»?",
        order_prompt="Reconstruye el ejemplo de «{term}».",
    ),
    "fr": LessonLanguage(
        "French",
        choice_prompt="Que signifie «\u00a0{term}\u00a0»\u00a0?",
        order_prompt="Reconstituez l’exemple pour «\u00a0{term}\u00a0».",
    ),
}

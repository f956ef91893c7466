"""Text comparison and the romanized-text notation."""

import re
import unicodedata
from collections.abc import Iterable, Iterator

from wakelore.languages import SubjectLanguage

_ROMANIZED_TEXT = re.compile(r"(?P<native>\S.*) \((?P<romanization>[ -'*-~]+)\)")
_LATIN_MARKS = re.compile("[\u0300-\u036f]")
_EQUIVALENT_CHARACTERS = str.maketrans(
    {"’": "'", "‘": "'", "“": '"', "”": '"', "ł": "l", "ø": "o", "đ": "d", "œ": "oe", "æ": "ae"}
)


def fold_text(text: str) -> str:
    """Remove the differences that the app ignores below Hard: case, accents, spacing, quotes."""
    decomposed = unicodedata.normalize("NFD", text.casefold())
    composed = unicodedata.normalize("NFC", _LATIN_MARKS.sub("", decomposed))
    return " ".join(composed.translate(_EQUIVALENT_CHARACTERS).split())


def find_whole_word(text: str, word: str) -> Iterator[int]:
    """Yield each index of word in text at which it is not part of a longer word."""
    index = text.find(word)
    while index != -1:
        end = index + len(word)
        continues_left = index > 0 and _is_word_pair(text[index - 1], word[0])
        continues_right = end < len(text) and _is_word_pair(word[-1], text[end])
        if not continues_left and not continues_right:
            yield index
        index = text.find(word, index + 1)


def find_contained_answer(text: str, answers: Iterable[str]) -> str | None:
    """Return the first of answers that is a whole word of text, ignoring case and accents."""
    folded_text = fold_text(text)
    for answer in answers:
        folded_answer = fold_text(answer)
        if folded_answer and next(find_whole_word(folded_text, folded_answer), None) is not None:
            return answer
    return None


def split_romanized(text: str) -> tuple[str, str] | None:
    """Split "学校 (gakkou)" into its native text and romanization; None for any other form."""
    match = _ROMANIZED_TEXT.fullmatch(text)
    if match is None or match["romanization"].isspace():
        return None
    return match["native"], match["romanization"].strip()


def get_typable_text(text: str, language: SubjectLanguage) -> str:
    """Return the part of text that a learner types or orders."""
    parts = split_romanized(text) if language.is_romanized else None
    return parts[1] if parts else text


def _is_word_pair(left: str, right: str) -> bool:
    return all(character.isalnum() or character == "_" for character in (left, right))

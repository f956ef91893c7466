"""The closed sets of values that the API, the lesson files and the database share."""

from enum import StrEnum


class Difficulty(StrEnum):
    EASY = "easy"
    NORMAL = "normal"
    HARD = "hard"


class QuestionKind(StrEnum):
    CHOICE = "choice"
    TYPED = "typed"
    GAP = "gap"
    ORDER = "order"


class TopicField(StrEnum):
    LANGUAGES = "languages"
    CODE = "code"
    SCIENCE = "science"
    HISTORY = "history"
    MATHS = "maths"
    BUSINESS = "business"
    ARTS = "arts"
    GEOGRAPHY = "geography"


# In the other fields a topic's terms are in the lesson language.
FIELDS_WITH_SUBJECT_LANG = (TopicField.LANGUAGES, TopicField.CODE)


class SoundId(StrEnum):
    RAIN = "rain"
    FOREST = "forest"
    FIREPLACE = "fireplace"
    OCEAN = "ocean"
    FAN = "fan"
    AIR_CONDITIONER = "air-conditioner"
    BROWN_NOISE = "brown-noise"
    WHITE_NOISE = "white-noise"

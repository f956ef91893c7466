"""The database tables."""

from wakelore.models.account import Account
from wakelore.models.lesson_import import ImportState, LessonImport
from wakelore.models.sound import Sound
from wakelore.models.topic import LessonSet, Pack, SeededFile, Topic, TopicVersion

__all__ = [
    "Account",
    "ImportState",
    "LessonImport",
    "LessonSet",
    "Pack",
    "SeededFile",
    "Sound",
    "Topic",
    "TopicVersion",
]

"""The API's parameters and documents. openapi.json and the app's types derive from these."""

from marshmallow import Schema, fields, validate

from wakelore.enums import Difficulty, QuestionKind, SoundId, TopicField
from wakelore.languages import LESSON_LANGUAGES
from wakelore.models.base import MAX_POSTGRESQL_INTEGER
from wakelore.publishing.lesson import MAX_SLUG_LENGTH, SLUG_PATTERN


class CamelCaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[object]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.capitalize() for word in other_words)


class TopicQuerySchema(CamelCaseSchema):
    explain_lang = fields.String(required=True, validate=validate.OneOf(list(LESSON_LANGUAGES)))


class TopicIdSchema(CamelCaseSchema):
    topic_id = fields.String(
        required=True,
        validate=[validate.Length(max=MAX_SLUG_LENGTH), validate.Regexp(f"^{SLUG_PATTERN}$")],
        metadata={"examples": ["spanish"]},
    )


class PackQuerySchema(TopicIdSchema, TopicQuerySchema):
    difficulty = fields.Enum(Difficulty, by_value=True, required=True)
    version = fields.Integer(
        validate=validate.Range(1, MAX_POSTGRESQL_INTEGER),
        metadata={"description": "Defaults to the newest version."},
    )


class SoundIdSchema(CamelCaseSchema):
    sound_id = fields.Enum(SoundId, by_value=True, required=True)


class HealthSchema(CamelCaseSchema):
    status = fields.String(required=True)


class TopicSchema(CamelCaseSchema):
    id = fields.String(required=True)
    field = fields.Enum(TopicField, by_value=True, required=True)
    title = fields.String(required=True)
    subject_lang = fields.String(required=True)
    pack_version = fields.Integer(required=True)


class ItemCountsSchema(CamelCaseSchema):
    easy = fields.Integer(required=True)
    normal = fields.Integer(required=True)
    hard = fields.Integer(required=True)


class CatalogTopicSchema(TopicSchema):
    item_counts = fields.Nested(ItemCountsSchema, required=True)


class CatalogSchema(CamelCaseSchema):
    topics = fields.List(fields.Nested(CatalogTopicSchema), required=True)


class QuestionSchema(CamelCaseSchema):
    id = fields.String(required=True)
    item_id = fields.String(required=True)
    kind = fields.Enum(QuestionKind, by_value=True, required=True)
    prompt = fields.String(required=True)
    hint = fields.String(required=True, allow_none=True)
    options = fields.List(fields.String(), required=True)
    answer = fields.String(required=True)
    accepted_answers = fields.List(fields.String(), required=True)
    tokens = fields.List(fields.String(), required=True)


class LessonItemSchema(CamelCaseSchema):
    id = fields.String(required=True)
    topic_id = fields.String(required=True)
    difficulty = fields.Enum(Difficulty, by_value=True, required=True)
    explain_lang = fields.String(required=True)
    term = fields.String(required=True)
    meaning = fields.String(required=True)
    example = fields.String(required=True)
    example_sentence = fields.String(required=True, allow_none=True)
    example_translation = fields.String(required=True, allow_none=True)
    precise_sense = fields.String(required=True, allow_none=True)
    note = fields.String(required=True, allow_none=True)
    questions = fields.List(fields.Nested(QuestionSchema), required=True)


class PackSchema(CamelCaseSchema):
    topic = fields.Nested(TopicSchema, required=True)
    items = fields.List(fields.Nested(LessonItemSchema), required=True)


class PackSummarySchema(CamelCaseSchema):
    explain_lang = fields.String(required=True)
    difficulty = fields.Enum(Difficulty, by_value=True, required=True)
    sha256 = fields.String(required=True, metadata={"description": "Of the uncompressed body."})
    item_count = fields.Integer(required=True)


class PackVersionSchema(CamelCaseSchema):
    version = fields.Integer(required=True)
    published_at = fields.DateTime(required=True)
    packs = fields.List(fields.Nested(PackSummarySchema), required=True)


class PackVersionListSchema(CamelCaseSchema):
    versions = fields.List(fields.Nested(PackVersionSchema), required=True)


class SoundSchema(CamelCaseSchema):
    id = fields.Enum(SoundId, by_value=True, required=True)
    byte_size = fields.Integer(required=True)
    sha256 = fields.String(required=True)


class SoundListSchema(CamelCaseSchema):
    sounds = fields.List(fields.Nested(SoundSchema), required=True)

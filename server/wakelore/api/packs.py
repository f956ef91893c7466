from functools import lru_cache

from flask import Response, abort
from flask_smorest import Blueprint
from sqlalchemy import bindparam, select

from wakelore.api.responses import IMMUTABLE, send_json
from wakelore.api.schemas import PackQuerySchema, PackSchema, PackVersionListSchema, TopicIdSchema
from wakelore.encoding import CompressedJson, compress_json
from wakelore.enums import Difficulty
from wakelore.extensions import db
from wakelore.models import Pack, Topic
from wakelore.publishing.versions import find_versions

blueprint = Blueprint("packs", __name__)

_LATEST_VERSION_QUERY = select(Topic.latest_version).where(Topic.id == bindparam("topic_id"))


@blueprint.get("/packs")
@blueprint.arguments(PackQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, PackSchema)
@blueprint.alt_response(304, description="If-None-Match has the current ETag.", success=True)
def get_pack(
    topic_id: str, explain_lang: str, difficulty: Difficulty, version: int | None = None
) -> Response:
    """Get a topic's lessons and questions for one lesson language and level."""
    if version:
        return send_json(load_pack(topic_id, version, explain_lang, difficulty), IMMUTABLE)
    return send_json(load_pack(topic_id, _get_latest_version(topic_id), explain_lang, difficulty))


@blueprint.get("/packs/<topicId>/versions")
@blueprint.arguments(TopicIdSchema(), location="path")
@blueprint.response(200, PackVersionListSchema)
@blueprint.alt_response(304, description="If-None-Match has the current ETag.", success=True)
def list_versions(path: dict[str, str], **_raw_path: str) -> Response:
    """List a topic's versions, newest first."""
    versions = find_versions(path["topic_id"])
    if not versions:
        abort(404, f"No published topic has topicId={path['topic_id']}.")
    return send_json(compress_json(PackVersionListSchema().dump({"versions": versions})))


# A published pack never changes, so entries need no invalidation. A 404 is not cached.
@lru_cache(maxsize=256)
def load_pack(
    topic_id: str, version: int, explain_lang: str, difficulty: Difficulty
) -> CompressedJson:
    row = db.session.execute(
        select(Pack.gzipped_body, Pack.sha256).filter_by(
            topic_id=topic_id, version=version, explain_lang=explain_lang, difficulty=difficulty
        )
    ).one_or_none()
    if row is None:
        abort(404, f"No pack has topicId={topic_id}, explainLang={explain_lang}, {version=}.")
    return CompressedJson(*row)


def _get_latest_version(topic_id: str) -> int:
    with db.engine.connect() as connection:
        version = connection.scalar(_LATEST_VERSION_QUERY, {"topic_id": topic_id})
    if not version:
        abort(404, f"No published topic has topicId={topic_id}.")
    return version

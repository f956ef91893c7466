from flask import Response
from flask_smorest import Blueprint
from sqlalchemy import select

from wakelore.api.responses import send_json
from wakelore.api.schemas import CatalogSchema, TopicQuerySchema
from wakelore.encoding import compress_json
from wakelore.extensions import db
from wakelore.models import Topic
from wakelore.publishing.documents import render_catalog_topic
from wakelore.publishing.lesson import create_edition
from wakelore.publishing.versions import count_published_items

blueprint = Blueprint("topics", __name__)


@blueprint.get("/topics")
@blueprint.arguments(TopicQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, CatalogSchema)
@blueprint.alt_response(304, description="If-None-Match has the current ETag.", success=True)
def list_topics(explain_lang: str) -> Response:
    """List the topics that are published in a lesson language."""
    counts = count_published_items()
    topics = [
        render_catalog_topic(
            create_edition(topic, explain_lang),
            topic.latest_version,
            counts[topic.id][explain_lang],
        )
        for topic in db.session.scalars(select(Topic).order_by(Topic.id))
        if explain_lang in counts.get(topic.id, {})
    ]
    return send_json(compress_json({"topics": topics}))

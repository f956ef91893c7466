from flask_smorest import Blueprint

from wakelore.api.schemas import HealthSchema

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is serving requests, without database access."""
    return {"status": "ok"}

from flask_smorest import Blueprint

from fennlo_server.releases import get_content_version
from fennlo_server.schemas import HealthSchema

blueprint = Blueprint("health", __name__, description="For monitors and load balancers.")


@blueprint.route("/health")
@blueprint.doc(operationId="getHealth")
@blueprint.response(200, HealthSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_health() -> tuple[dict[str, str], dict[str, str]]:
    """Check that the server can read its database."""
    return {"status": "ok", "content_version": get_content_version()}, {"Cache-Control": "no-store"}

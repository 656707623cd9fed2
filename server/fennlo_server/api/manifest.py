import gzip
from functools import lru_cache

from flask import Response, request
from flask_smorest import Blueprint

from fennlo_server.releases import get_content_version, get_manifest_json
from fennlo_server.schemas import ManifestSchema

blueprint = Blueprint("manifest", __name__, description="The list of published clips.")


@blueprint.route("/content/manifest")
@blueprint.doc(operationId="getManifest", parameters=["IF_NONE_MATCH"])
@blueprint.response(200, ManifestSchema, headers={"ETag": "ETAG"})
@blueprint.alt_response(304, "NOT_MODIFIED")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_manifest() -> Response:
    """Get the current manifest, compressed if the client accepts gzip."""
    content_version = get_content_version()
    accepts_gzip = request.accept_encodings["gzip"] > 0
    response = Response(encode_manifest(content_version, accepts_gzip), mimetype="application/json")
    if accepts_gzip:
        response.content_encoding = "gzip"
    response.vary.add("Accept-Encoding")
    response.cache_control.no_cache = True
    # Weak, since both encodings share it.
    response.set_etag(content_version, weak=True)
    response.make_conditional(request)
    return response


# A version is a hash of its manifest, so an entry is never stale.
@lru_cache(maxsize=2)
def encode_manifest(content_version: str, is_compressed: bool) -> bytes:
    body = get_manifest_json(content_version).encode()
    return gzip.compress(body, mtime=0) if is_compressed else body

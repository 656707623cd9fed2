import re

from flask import Response, current_app, request, send_from_directory
from flask_smorest import Blueprint
from werkzeug.exceptions import BadRequest, NotFound

from fennlo_server.clip_files import (
    AUDIO_KEY_PATTERN,
    SHA256_PATTERN,
    get_file_name,
    get_media_type,
)
from fennlo_server.models import Clip, db

IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"
CONDITIONAL_WSGI_KEYS = {
    "HTTP_RANGE",
    "HTTP_IF_MATCH",
    "HTTP_IF_NONE_MATCH",
    "HTTP_IF_MODIFIED_SINCE",
}

AUDIO_CONTENT = {"audio/*": {"schema": {"type": "string", "format": "binary"}}}
RESPONSES = {
    200: {"description": "OK", "content": AUDIO_CONTENT},
    206: {"description": "Partial Content", "content": AUDIO_CONTENT},
    304: "NOT_MODIFIED",
    400: "BAD_REQUEST",
    404: "NOT_FOUND",
}
PARAMETERS = [
    {
        "name": "audioKey",
        "in": "path",
        "required": True,
        "schema": {"type": "string", "pattern": AUDIO_KEY_PATTERN},
    },
    {
        "name": "v",
        "in": "query",
        "description": "The clip's sha256.",
        "schema": {"type": "string", "pattern": SHA256_PATTERN},
    },
    {
        "name": "cacheBuster",
        "in": "query",
        "description": "Ignored. A unique value bypasses a cache that holds a corrupt copy.",
        "schema": {"type": "string"},
    },
]

blueprint = Blueprint("audio", __name__, description="Speech clips and noise loops.")


@blueprint.route("/content/audio/<audioKey>", parameters=PARAMETERS)
@blueprint.doc(operationId="getAudio", responses=RESPONSES)
def get_audio(audioKey: str) -> Response:  # noqa: N803 (the name appears in openapi.json)
    """Get a clip, or a byte range of it.

    With `v` the response is immutable and stays available after later publishes. Without `v` it is
    the current clip, which must not be cached.
    """
    if not re.fullmatch(AUDIO_KEY_PATTERN, audioKey):
        raise BadRequest(f"audioKey must match {AUDIO_KEY_PATTERN}.")

    sha256 = request.args.get("v")
    if sha256 is None:
        clip = db.get_or_404(Clip, audioKey, description=f"No clip has audioKey {audioKey}.")
        return send_clip(audioKey, clip.sha256, cache_control="no-store")

    if not re.fullmatch(SHA256_PATTERN, sha256):
        raise BadRequest(f"v must match {SHA256_PATTERN}.")
    return send_clip(audioKey, sha256, cache_control=IMMUTABLE_CACHE_CONTROL)


def send_clip(audio_key: str, sha256: str, cache_control: str) -> Response:
    try:
        response = send_from_directory(
            current_app.config["CONTENT_DIRECTORY"],
            get_file_name(audio_key, sha256),
            mimetype=get_media_type(audio_key),
            etag=sha256,
            # Evaluating conditions is slow, and most requests have none.
            conditional=not CONDITIONAL_WSGI_KEYS.isdisjoint(request.environ),
        )
    except NotFound:
        raise NotFound(f"No clip has audioKey {audio_key} and sha256 {sha256}.") from None
    # Flask-CORS skips its rule matching for a response that has this header.
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Accept-Ranges"] = "bytes"
    response.headers["Cache-Control"] = cache_control
    return response

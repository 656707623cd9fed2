from marshmallow import Schema, fields, validate

from fennlo_server.clip_files import AUDIO_KEY_PATTERN, SHA256_PATTERN


class ClipSchema(Schema):
    audio_key = fields.String(
        data_key="audioKey",
        required=True,
        validate=validate.Regexp(AUDIO_KEY_PATTERN),
        metadata={"description": "A key that starts with `noise-` is a WAV loop. Speech is M4A."},
    )
    url = fields.String(
        required=True,
        metadata={"description": "Immutable path and query, to be appended to the API's URL."},
    )
    byte_count = fields.Integer(data_key="bytes", required=True, validate=validate.Range(min=1))
    sha256 = fields.String(required=True, validate=validate.Regexp(SHA256_PATTERN))
    duration_ms = fields.Integer(
        data_key="durationMs", required=True, validate=validate.Range(min=1)
    )
    word_starts_ms = fields.List(
        fields.Integer(validate=validate.Range(min=0)),
        data_key="wordStartsMs",
        required=True,
        metadata={"description": "One start for each space-separated word. Empty for a loop."},
    )


class ManifestSchema(Schema):
    content_version = fields.String(
        data_key="contentVersion",
        required=True,
        metadata={"description": "A hash of `clips`, so it changes exactly when they do."},
    )
    clips = fields.List(fields.Nested(ClipSchema), required=True)


class HealthSchema(Schema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))
    content_version = fields.String(data_key="contentVersion", required=True)


class ErrorSchema(Schema):
    code = fields.Integer(required=True, metadata={"description": "The HTTP status code."})
    status = fields.String(required=True, metadata={"description": "The HTTP reason phrase."})
    message = fields.String(required=True)

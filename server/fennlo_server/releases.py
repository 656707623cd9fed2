"""Creates releases and reads the current one."""

import hashlib
from collections.abc import Iterable

from sqlalchemy import select

from fennlo_server.models import Clip, Release, db
from fennlo_server.schemas import ClipSchema, ManifestSchema

CONTENT_VERSION_LENGTH = 16


def create_release(clips: Iterable[Clip]) -> Release:
    """Return an unsaved release whose manifest lists `clips`."""
    entries = [create_entry(clip) for clip in sorted(clips, key=lambda clip: clip.audio_key)]
    digest = hashlib.sha256(ClipSchema(many=True).dumps(entries).encode()).hexdigest()
    content_version = digest[:CONTENT_VERSION_LENGTH]
    manifest = {"content_version": content_version, "clips": entries}
    return Release(
        content_version=content_version,
        manifest_json=ManifestSchema().dumps(manifest, separators=(",", ":")),
    )


def create_entry(clip: Clip) -> dict[str, object]:
    return {
        "audio_key": clip.audio_key,
        "url": f"/content/audio/{clip.audio_key}?v={clip.sha256}",
        "byte_count": clip.byte_count,
        "sha256": clip.sha256,
        "duration_ms": clip.duration_ms,
        "word_starts_ms": clip.word_starts_ms,
    }


# Served until the first publish.
EMPTY_RELEASE = create_release([])


def get_content_version() -> str:
    query = select(Release.content_version).order_by(Release.id.desc()).limit(1)
    return db.session.scalar(query) or EMPTY_RELEASE.content_version


def get_manifest_json(content_version: str) -> str:
    if content_version == EMPTY_RELEASE.content_version:
        return EMPTY_RELEASE.manifest_json
    query = select(Release.manifest_json).filter_by(content_version=content_version).limit(1)
    return db.session.scalars(query).one()

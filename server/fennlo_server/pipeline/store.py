"""Stores clips and releases. Files are written first, so a commit never names a missing one."""

import hashlib
import os
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from click import ClickException
from filelock import FileLock, Timeout
from flask import current_app
from sqlalchemy import select

from fennlo_server.clip_files import get_file_name
from fennlo_server.models import Clip, db
from fennlo_server.pipeline.mastering import EncodedAudio
from fennlo_server.pipeline.pack import PackItem
from fennlo_server.releases import create_release, get_content_version


@dataclass(frozen=True)
class PublishResult:
    content_version: str
    clip_count: int
    changed_count: int
    # Items of the pack that still have no audio.
    missing_count: int

    def __str__(self) -> str:
        summary = (
            f"Content version {self.content_version}: "
            f"{self.changed_count} of {self.clip_count} clips changed."
        )
        if self.missing_count:
            summary += f" Run `flask content build` to synthesize the other {self.missing_count}."
        return summary


@contextmanager
def lock_content() -> Iterator[None]:
    """Exclude other publishers. The operating system releases the lock of a killed process."""
    directory = get_content_directory()
    lock = FileLock(directory / ".publish.lock", blocking=False)
    try:
        lock.acquire()
    except Timeout as error:
        raise ClickException(
            f"Another build or publish is writing to {directory}. Wait for it, then try again."
        ) from error
    except OSError as error:
        raise ClickException(
            f"Cannot write to CONTENT_DIRECTORY {directory}: {error.strerror}."
        ) from error
    try:
        yield
    finally:
        lock.release()


def get_content_directory() -> Path:
    return Path(current_app.config["CONTENT_DIRECTORY"])


def get_clip_path(clip: Clip) -> Path:
    return get_content_directory() / get_file_name(clip.audio_key, clip.sha256)


def has_intact_file(clip: Clip) -> bool:
    path = get_clip_path(clip)
    return path.is_file() and hashlib.sha256(path.read_bytes()).hexdigest() == clip.sha256


def load_clips() -> dict[str, Clip]:
    return {clip.audio_key: clip for clip in db.session.scalars(select(Clip))}


def publish_audio(
    items: Sequence[PackItem], audio_by_key: Mapping[str, EncodedAudio]
) -> PublishResult:
    """Store `audio_by_key`, then release every one of `items` that has a clip."""
    clips = load_clips()
    previous_hashes = {audio_key: clip.sha256 for audio_key, clip in clips.items()}
    for audio_key, audio in audio_by_key.items():
        clip = create_clip(audio_key, audio)
        if not has_intact_file(clip):
            write_atomically(get_clip_path(clip), audio.content)
        clips[audio_key] = clip

    released_clips = [clips[item.audio_key] for item in items if item.audio_key in clips]
    release = create_release(released_clips)
    result = PublishResult(
        content_version=release.content_version,
        clip_count=len(released_clips),
        changed_count=sum(clips[key].sha256 != previous_hashes.get(key) for key in audio_by_key),
        missing_count=len(items) - len(released_clips),
    )

    for audio_key in audio_by_key:
        db.session.merge(clips[audio_key])
    if release.content_version != get_content_version():
        db.session.add(release)
    db.session.commit()
    return result


def create_clip(audio_key: str, audio: EncodedAudio) -> Clip:
    return Clip(
        audio_key=audio_key,
        sha256=hashlib.sha256(audio.content).hexdigest(),
        byte_count=len(audio.content),
        duration_ms=audio.duration_ms,
        word_starts_ms=audio.word_starts_ms,
        synthesis_settings=audio.synthesis_settings,
    )


def write_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_name(f".{path.name}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    except OSError as error:
        raise ClickException(f"Cannot write {path}: {error.strerror}.") from error

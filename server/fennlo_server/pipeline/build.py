"""Synthesizes the pack, into the content store or into WAV files."""

from dataclasses import replace
from functools import partial
from pathlib import Path

from click import ClickException

from fennlo_server.models import Clip
from fennlo_server.pipeline.catalog import Direction
from fennlo_server.pipeline.codec import encode_wav
from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.flite import require_flite
from fennlo_server.pipeline.mastering import EncodedAudio
from fennlo_server.pipeline.pack import PackItem, load_pack_items, master_item, synthesize_item
from fennlo_server.pipeline.parallel import map_in_parallel
from fennlo_server.pipeline.recording_files import group_files_by_key
from fennlo_server.pipeline.speech import list_word_overrides
from fennlo_server.pipeline.store import (
    PublishResult,
    get_clip_path,
    has_intact_file,
    load_clips,
    lock_content,
    publish_audio,
    write_atomically,
)

# Increase this after changing how synthesized audio sounds, so that the next build replaces it.
SYNTHESIS_VERSION = 1


def build_content(catalog_directory: Path) -> PublishResult:
    items = load_pack_items(catalog_directory)
    with lock_content():
        clips = load_clips()
        missing_items = [item for item in items if needs_synthesis(item, clips.get(item.audio_key))]
        if missing_items:
            require_flite()
        audio_by_key = dict(map_in_parallel(build_item, missing_items, "Building audio"))
        return publish_audio(items, audio_by_key)


def format_synthesis_settings(item: PackItem) -> str:
    """Return the synthesis version and the overrides of the words of `item`."""
    overrides = list_word_overrides(item.words) if isinstance(item, Direction) else []
    return "; ".join([str(SYNTHESIS_VERSION), *overrides])


def needs_synthesis(item: PackItem, clip: Clip | None) -> bool:
    if clip is None:
        return True
    if not clip.is_recording:
        is_outdated = clip.synthesis_settings != format_synthesis_settings(item)
        return is_outdated or not has_intact_file(clip)
    if not has_intact_file(clip):
        raise ClickException(
            f"{get_clip_path(clip)}, the recording of {clip.audio_key}, is missing or corrupt. "
            "Correct CONTENT_DIRECTORY, or run `flask content publish` on the recordings again."
        )
    return False


def build_item(item: PackItem) -> tuple[str, EncodedAudio]:
    try:
        audio = master_item(item, synthesize_item(item))
    except AudioError as error:
        raise ClickException(f"Cannot build {item.audio_key}: {error}.") from error
    return item.audio_key, replace(audio, synthesis_settings=format_synthesis_settings(item))


def synthesize_files(catalog_directory: Path, output_directory: Path) -> int:
    """Write a WAV file for each item that has no file yet, and return their count."""
    items = load_pack_items(catalog_directory)
    existing_files = group_files_by_key(output_directory)
    missing_items = [item for item in items if item.audio_key not in existing_files]
    require_flite()
    output_directory.mkdir(parents=True, exist_ok=True)
    map_in_parallel(partial(synthesize_file, output_directory), missing_items, "Synthesizing")
    return len(missing_items)


def synthesize_file(output_directory: Path, item: PackItem) -> None:
    write_atomically(output_directory / f"{item.audio_key}.wav", encode_wav(synthesize_item(item)))

"""Checks and publishes a directory of recordings."""

from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np
from click import ClickException

from fennlo_server.pipeline.catalog import Direction
from fennlo_server.pipeline.codec import decode_channels, resample
from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.keywords import select_keywords
from fennlo_server.pipeline.mastering import EncodedAudio
from fennlo_server.pipeline.pack import PackItem, load_pack_items, master_item
from fennlo_server.pipeline.parallel import map_in_parallel
from fennlo_server.pipeline.recording_files import match_recordings
from fennlo_server.pipeline.store import PublishResult, lock_content, publish_audio
from fennlo_server.pipeline.waveform import Samples, measure_speech_level
from fennlo_server.pipeline.word_check import require_expected_words

MIN_DURATION_MS = 100
SILENCE_THRESHOLD_DBFS = -55.0
FULL_SCALE_AMPLITUDE = 0.99
# A recording that was clipped and then attenuated has flat peaks below full scale.
FLAT_PEAK_RATIO = 0.9995
# A recording that is normalized to full scale reaches it for less than this in total.
MAX_CLIPPED_MS = 1.0


@dataclass(frozen=True)
class Recording:
    item: PackItem
    path: Path


def publish_recordings(
    catalog_directory: Path, directory: Path, *, is_partial: bool, skips_word_check: bool
) -> PublishResult:
    """Publish the recordings in `directory`, or list every problem and change nothing."""
    items = load_pack_items(catalog_directory)
    items_by_key = {item.audio_key: item for item in items}
    directions = [item for item in items if isinstance(item, Direction)]
    required_keys = [] if is_partial else [direction.audio_key for direction in directions]
    paths, problems = match_recordings(directory, items_by_key, required_keys)
    if not paths and not problems:
        raise ClickException(f"{directory} holds no WAV, FLAC, MP3 or M4A file.")

    recordings = [Recording(items_by_key[key], path) for key, path in paths.items()]
    keywords = None if skips_word_check else list_keywords(directions)
    with lock_content():
        results = map_in_parallel(
            partial(master_recording, keywords), recordings, "Checking recordings"
        )
        audio_by_key = {}
        for recording, result in zip(recordings, results, strict=True):
            if isinstance(result, AudioError):
                problems.append(f"{recording.path}: {result}")
            else:
                audio_by_key[recording.item.audio_key] = result
        if problems:
            raise ClickException(format_problems(problems, is_partial))
        return publish_audio(items, audio_by_key)


def list_keywords(directions: list[Direction]) -> list[str]:
    return sorted({word for direction in directions for word in select_keywords(direction.words)})


def master_recording(keywords: list[str] | None, recording: Recording) -> EncodedAudio | AudioError:
    """Return an error instead of raising it, so that the remaining files are checked too.

    The word check is skipped when `keywords` is None.
    """
    try:
        samples = read_recording(recording.path)
        audio = master_item(recording.item, samples)
        if keywords is not None and isinstance(recording.item, Direction):
            require_expected_words(samples, recording.item.words, keywords)
    except AudioError as error:
        return error
    return audio


def read_recording(path: Path) -> Samples:
    channels, sample_rate = decode_channels(path)
    # A mix would add an unused input's noise, and would cancel channels of opposite polarity.
    loudest_channel = channels[channels.var(axis=1).argmax()]
    if len(loudest_channel) * 1000 / sample_rate < MIN_DURATION_MS:
        raise AudioError(f"too short: the file lasts less than {MIN_DURATION_MS} ms")

    dc_offset = np.median(loudest_channel)
    samples = resample(loudest_channel - dc_offset, sample_rate)
    level_dbfs = measure_speech_level(samples)
    if level_dbfs < SILENCE_THRESHOLD_DBFS:
        raise AudioError(f"silent: {level_dbfs:.0f} dBFS is below {SILENCE_THRESHOLD_DBFS:.0f}")

    # Measured before resampling, which rounds off flat peaks.
    require_no_clipping(loudest_channel, sample_rate)
    return samples


def require_no_clipping(samples: Samples, sample_rate: int) -> None:
    amplitudes = np.abs(samples)
    threshold = min(FULL_SCALE_AMPLITUDE, FLAT_PEAK_RATIO * amplitudes.max())
    clipped_ms = np.sum(amplitudes >= threshold) * 1000 / sample_rate
    if clipped_ms > MAX_CLIPPED_MS:
        raise AudioError(f"clipped: {clipped_ms:.1f} ms are flat peaks; lower the input gain")


def format_problems(problems: list[str], is_partial: bool) -> str:
    lines = ["Nothing was published.", *problems, f"Problems: {len(problems)}."]
    if any(": wrong words: " in problem for problem in problems):
        lines.append(
            'Listen to each file with "wrong words". If all are correct, add --skip-word-check.'
        )
    if not is_partial:
        lines.append("To publish only some directions, remove the other files and add --partial.")
    return "\n".join(lines)

"""Turns source audio, synthesized or recorded, into the clip that the app downloads."""

from dataclasses import dataclass

import numpy as np

from fennlo_server.pipeline.codec import encode_m4a, encode_wav
from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.recognizer import WordSegment, align_words
from fennlo_server.pipeline.waveform import (
    TARGET_LEVEL_DBFS,
    Samples,
    create_seamless_loop,
    fade_edges,
    get_duration_ms,
    set_level,
    set_speech_level,
    to_sample_count,
)

LEADING_MARGIN_MS = 120
TRAILING_MARGIN_MS = 120
MIN_ALIGNED_ENERGY_RATIO = 0.9

CROSSFADE_MS = 1000
LOOP_DURATION_MS = 24_000
LOOP_SOURCE_DURATION_MS = LOOP_DURATION_MS + CROSSFADE_MS


@dataclass(frozen=True)
class EncodedAudio:
    content: bytes
    duration_ms: int
    word_starts_ms: list[int]
    # None for a recording.
    synthesis_settings: str | None = None


def master_speech(samples: Samples, words: list[str]) -> EncodedAudio:
    """Align `samples` with `words`, then trim, normalize and encode them."""
    segments = align_words(set_speech_level(samples, TARGET_LEVEL_DBFS), words)
    require_no_extra_sound(samples, segments)

    # Unlike a level threshold, the alignment also trims room noise, breaths and mouse clicks.
    start_ms = max(segments[0].start_ms - LEADING_MARGIN_MS, 0)
    end_ms = segments[-1].end_ms + TRAILING_MARGIN_MS
    trimmed = fade_edges(samples[to_sample_count(start_ms) : to_sample_count(end_ms)])
    speech = set_speech_level(trimmed, TARGET_LEVEL_DBFS)
    require_headroom(speech)
    return EncodedAudio(
        content=encode_m4a(speech),
        duration_ms=get_duration_ms(speech),
        word_starts_ms=[segment.start_ms - start_ms for segment in segments],
    )


def master_loop(samples: Samples) -> EncodedAudio:
    source_length = to_sample_count(LOOP_SOURCE_DURATION_MS)
    if len(samples) < source_length:
        raise AudioError(
            f"too short: a loop needs {LOOP_SOURCE_DURATION_MS} ms, got {get_duration_ms(samples)}"
        )
    loop = set_level(create_seamless_loop(samples[:source_length], CROSSFADE_MS), TARGET_LEVEL_DBFS)
    require_headroom(loop)
    # WAV, since the padding that AAC and MP3 encoders add would leave a gap at each repeat.
    return EncodedAudio(encode_wav(loop), get_duration_ms(loop), word_starts_ms=[])


def require_no_extra_sound(samples: Samples, segments: list[WordSegment]) -> None:
    aligned_energy = sum(
        np.sum(samples[to_sample_count(segment.start_ms) : to_sample_count(segment.end_ms)] ** 2)
        for segment in segments
    )
    aligned_ratio = aligned_energy / np.sum(samples**2)
    if aligned_ratio < MIN_ALIGNED_ENERGY_RATIO:
        raise AudioError(
            f"unalignable: {1 - aligned_ratio:.0%} of the energy is outside the direction's words, "
            "as with a second take or a loud noise"
        )


def require_headroom(samples: Samples) -> None:
    if np.abs(samples).max() >= 1:
        raise AudioError(f"clipped: a peak exceeds full scale at {TARGET_LEVEL_DBFS} dBFS RMS")

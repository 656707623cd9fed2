"""Measures and edits mono audio at `SAMPLE_RATE`, where full scale is 1."""

import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float64]

# The rate of flite's voices and of pocketsphinx's acoustic model.
SAMPLE_RATE = 16_000
# Speech and noise share this RMS level, so the app's noise gain sets the signal-to-noise ratio.
TARGET_LEVEL_DBFS = -26.0
MIN_LEVEL_DBFS = -120.0

FRAME_MS = 20
PAUSE_THRESHOLD_DB = -35.0
FADE_MS = 10


def to_sample_count(duration_ms: float) -> int:
    return round(duration_ms * SAMPLE_RATE / 1000)


def to_gain(decibels: float) -> float:
    return float(10 ** (decibels / 20))


def to_pcm16(samples: Samples) -> bytes:
    return np.clip(np.rint(samples * 32768), -32768, 32767).astype("<i2").tobytes()


def get_duration_ms(samples: Samples) -> int:
    return round(len(samples) * 1000 / SAMPLE_RATE)


def measure_level(samples: Samples) -> float:
    """Return the RMS level in dBFS."""
    rms = np.sqrt(np.mean(samples**2))
    return float(20 * np.log10(max(rms, to_gain(MIN_LEVEL_DBFS))))


def measure_speech_level(samples: Samples) -> float:
    """Return the RMS level in dBFS of the frames within `PAUSE_THRESHOLD_DB` of the loudest."""
    frame_length = to_sample_count(FRAME_MS)
    frames = np.pad(samples, (0, -len(samples) % frame_length)).reshape(-1, frame_length)
    frame_rms = np.sqrt(np.mean(frames**2, axis=1))
    return measure_level(frames[frame_rms >= frame_rms.max() * to_gain(PAUSE_THRESHOLD_DB)])


def set_level(samples: Samples, level_dbfs: float) -> Samples:
    return samples * to_gain(level_dbfs - measure_level(samples))


def set_speech_level(samples: Samples, level_dbfs: float) -> Samples:
    return samples * to_gain(level_dbfs - measure_speech_level(samples))


def fade_edges(samples: Samples) -> Samples:
    """Fade in and out, so that a cut through room noise does not click."""
    fade_in = np.minimum(np.arange(len(samples)) / to_sample_count(FADE_MS), 1)
    return np.asarray(samples * fade_in * fade_in[::-1])


def create_seamless_loop(samples: Samples, crossfade_ms: int) -> Samples:
    """Mix the last `crossfade_ms` into the start at equal power, which shortens it by as much."""
    overlap = to_sample_count(crossfade_ms)
    angles = np.linspace(0, np.pi / 2, overlap)
    start = samples[:overlap] * np.sin(angles) + samples[-overlap:] * np.cos(angles)
    return np.concatenate([start, samples[overlap:-overlap]])

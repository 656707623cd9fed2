"""Synthesizes the background noises. A layer's level is in dB relative to the main layer."""

from collections.abc import Callable

import numpy as np

from fennlo_server.pipeline.babble import create_babble
from fennlo_server.pipeline.mastering import LOOP_SOURCE_DURATION_MS
from fennlo_server.pipeline.waveform import (
    SAMPLE_RATE,
    TARGET_LEVEL_DBFS,
    Samples,
    set_level,
    to_sample_count,
)

SEED = 1
SAMPLE_COUNT = to_sample_count(LOOP_SOURCE_DURATION_MS)
TIMES_SECONDS = np.arange(SAMPLE_COUNT) / SAMPLE_RATE
# Clatter is limited to this peak, so that it neither startles a child nor clips under speech.
PEAK_LIMIT = 0.35
VEHICLE_COUNT = 7


def create_classroom_noise(rng: np.random.Generator) -> Samples:
    babble = create_babble(rng, SAMPLE_COUNT, talker_count=7, pitch_range=(1.15, 1.5))
    knocks = create_impacts(rng, count=20, frequency_range_hz=(150, 900), decay_seconds=0.025)
    return add_reverb(rng, set_level(babble, 0) + set_level(knocks, -16), rt60_seconds=0.5)


def create_cafeteria_noise(rng: np.random.Generator) -> Samples:
    babble = create_babble(rng, SAMPLE_COUNT, talker_count=18, pitch_range=(1.0, 1.5))
    cutlery = create_impacts(rng, count=70, frequency_range_hz=(1800, 6500), decay_seconds=0.05)
    trays = create_impacts(rng, count=16, frequency_range_hz=(300, 1500), decay_seconds=0.04)
    room = set_level(babble, 0) + set_level(cutlery, -12) + set_level(trays, -16)
    return add_reverb(rng, room, rt60_seconds=1.2)


def create_white_noise(rng: np.random.Generator) -> Samples:
    return rng.standard_normal(SAMPLE_COUNT)


def create_traffic_noise(rng: np.random.Generator) -> Samples:
    rumble = create_band_noise(rng, low_hz=60, high_hz=350)
    interval_seconds = SAMPLE_COUNT / SAMPLE_RATE / VEHICLE_COUNT
    vehicles = np.zeros(SAMPLE_COUNT)
    for index in range(VEHICLE_COUNT):
        vehicles += create_vehicle(rng, (index + rng.uniform(0.2, 0.8)) * interval_seconds)
    return set_level(vehicles, 0) + set_level(rumble, -5)


NOISE_GENERATORS: dict[str, Callable[[np.random.Generator], Samples]] = {
    "noise-classroom": create_classroom_noise,
    "noise-cafeteria": create_cafeteria_noise,
    "noise-white": create_white_noise,
    "noise-traffic": create_traffic_noise,
}


def synthesize_noise(audio_key: str) -> Samples:
    noise = set_level(NOISE_GENERATORS[audio_key](np.random.default_rng(SEED)), TARGET_LEVEL_DBFS)
    return PEAK_LIMIT * np.tanh(noise / PEAK_LIMIT)


def create_vehicle(rng: np.random.Generator, pass_time_seconds: float) -> Samples:
    """Return tire noise and an engine tone that swell as a vehicle passes, with a Doppler drop."""
    position = (TIMES_SECONDS - pass_time_seconds) / rng.uniform(0.7, 1.4)
    distance = np.hypot(1, position)
    engine_frequency_hz = rng.uniform(55, 110) * (1 - 0.05 * position / distance)
    engine_phase = 2 * np.pi * np.cumsum(engine_frequency_hz) / SAMPLE_RATE
    engine = np.sum([np.sin(harmonic * engine_phase) / harmonic for harmonic in range(1, 9)], 0)
    tires = create_band_noise(rng, low_hz=250, high_hz=rng.uniform(1200, 2400))
    return np.asarray((set_level(tires, 0) + set_level(engine, -8)) / distance**1.5)


def create_band_noise(rng: np.random.Generator, low_hz: float, high_hz: float) -> Samples:
    """Return noise that falls by 12 dB an octave below `low_hz` and above `high_hz`."""
    frequencies = np.fft.rfftfreq(SAMPLE_COUNT, 1 / SAMPLE_RATE)
    high_pass = (frequencies / low_hz) ** 2 / np.hypot(1, (frequencies / low_hz) ** 2)
    low_pass = 1 / np.hypot(1, (frequencies / high_hz) ** 2)
    return np.fft.irfft(np.fft.rfft(create_white_noise(rng)) * high_pass * low_pass, SAMPLE_COUNT)


def create_impacts(
    rng: np.random.Generator,
    count: int,
    frequency_range_hz: tuple[float, float],
    decay_seconds: float,
) -> Samples:
    """Return `count` strikes at random times, each a few decaying sine partials."""
    times = TIMES_SECONDS[: round(8 * decay_seconds * SAMPLE_RATE)]
    impacts = np.zeros(SAMPLE_COUNT)
    for start in rng.integers(SAMPLE_COUNT - len(times), size=count):
        partials = np.sin(2 * np.pi * np.outer(rng.uniform(*frequency_range_hz, size=5), times))
        envelope = rng.uniform(0.3, 1) * np.exp(-times / decay_seconds)
        impacts[start : start + len(times)] += partials.sum(axis=0) * envelope
    return impacts


def add_reverb(rng: np.random.Generator, samples: Samples, rt60_seconds: float) -> Samples:
    """Add an equally loud reverberation that decays by 60 dB in `rt60_seconds`."""
    impulse_response = create_white_noise(rng) * 10 ** (-3 * TIMES_SECONDS / rt60_seconds)
    reverb = np.fft.irfft(np.fft.rfft(samples) * np.fft.rfft(impulse_response), SAMPLE_COUNT)
    return set_level(samples, 0) + set_level(reverb, 0)

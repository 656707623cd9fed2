import numpy as np
import pytest

from fennlo_server.pipeline.waveform import (
    SAMPLE_RATE,
    create_seamless_loop,
    measure_level,
    measure_speech_level,
)

FULL_SCALE_SINE = np.sin(2 * np.pi * 100.3 * np.arange(3 * SAMPLE_RATE) / SAMPLE_RATE)


def test_measures_a_full_scale_sine_at_minus_3_dbfs():
    assert measure_level(FULL_SCALE_SINE) == pytest.approx(-3.01, abs=0.01)


def test_excludes_pauses_from_the_speech_level():
    samples = np.pad(FULL_SCALE_SINE, 2 * SAMPLE_RATE)

    assert measure_speech_level(samples) == pytest.approx(-3.01, abs=0.01)


def test_loop_has_no_discontinuity_when_repeated():
    loop = create_seamless_loop(FULL_SCALE_SINE, crossfade_ms=500)

    assert np.abs(np.diff(np.tile(loop, 2))).max() < 1.5 * np.diff(FULL_SCALE_SINE).max()


def test_crossfade_keeps_the_level_of_noise():
    noise = np.random.default_rng(0).standard_normal(3 * SAMPLE_RATE)

    loop = create_seamless_loop(noise, crossfade_ms=1000)

    assert measure_level(loop[:SAMPLE_RATE]) == pytest.approx(0, abs=0.2)

import io
import re
import wave

import numpy as np
import pytest

from fennlo_server.config import load_config
from fennlo_server.pipeline.babble import SENTENCES
from fennlo_server.pipeline.catalog import load_directions
from fennlo_server.pipeline.keywords import select_keywords
from fennlo_server.pipeline.mastering import master_loop
from fennlo_server.pipeline.noise import NOISE_GENERATORS, synthesize_noise
from fennlo_server.pipeline.waveform import SAMPLE_RATE, measure_level
from tests.support.factories import create_noise


@pytest.fixture(scope="module", params=NOISE_GENERATORS)
def loop(request):
    with wave.open(io.BytesIO(master_loop(create_noise(request.param)).content)) as reader:
        return np.frombuffer(reader.readframes(reader.getnframes()), "<i2") / 32768


def test_lasts_at_least_20_seconds(loop):
    assert len(loop) >= 20 * SAMPLE_RATE


def test_is_at_the_speech_level(loop):
    assert measure_level(loop) == pytest.approx(-26, abs=0.1)


def test_stays_within_6_db_of_its_level_in_every_second(loop):
    levels = [measure_level(second) for second in loop.reshape(-1, SAMPLE_RATE)]

    assert levels == pytest.approx([-26] * len(levels), abs=6)


def test_leaves_headroom_for_speech(loop):
    assert np.abs(loop).max() < 0.4


def test_is_deterministic():
    assert np.array_equal(synthesize_noise("noise-traffic"), create_noise("noise-traffic"))


def test_babble_uses_no_keyword_of_the_catalog():
    directions = load_directions(load_config({})["CATALOG_DIRECTORY"])
    keywords = {word for direction in directions for word in select_keywords(direction.words)}

    assert keywords & set(re.findall(r"\w+", " ".join(SENTENCES).lower())) == set()

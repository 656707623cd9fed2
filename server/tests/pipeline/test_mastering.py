import numpy as np
import pytest

from fennlo_server.pipeline.codec import decode_mono
from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.mastering import master_loop, master_speech
from fennlo_server.pipeline.waveform import SAMPLE_RATE, measure_speech_level
from tests.support.factories import create_noise, create_speech

WORDS = ["touch", "the", "dog"]


@pytest.fixture
def speech():
    return create_speech("Touch the dog.")


def decode_audio(audio, directory):
    path = directory / "clip.m4a"
    path.write_bytes(audio.content)
    return decode_mono(path)


@pytest.mark.parametrize("gain", [0.05, 1.5])
def test_normalizes_speech_to_the_target_level(speech, gain, tmp_path):
    audio = master_speech(speech * gain, WORDS)

    assert measure_speech_level(decode_audio(audio, tmp_path)) == pytest.approx(-26, abs=0.3)


def test_trims_room_noise_around_the_words(speech):
    padded = np.pad(speech, SAMPLE_RATE)
    recording = padded + np.random.default_rng(0).normal(0, 0.001, len(padded))

    audio = master_speech(recording, WORDS)

    assert audio.duration_ms == pytest.approx(master_speech(speech, WORDS).duration_ms, abs=150)


def test_times_the_first_word_at_its_onset_in_the_encoded_clip(speech, tmp_path):
    audio = master_speech(np.pad(speech, SAMPLE_RATE), WORDS)

    onset_index = np.argmax(np.abs(decode_audio(audio, tmp_path)) > 0.001)

    assert audio.word_starts_ms[0] == pytest.approx(onset_index * 1000 / SAMPLE_RATE, abs=50)


def test_does_not_depend_on_the_previous_clip(speech):
    first_audio = master_speech(speech, WORDS)
    master_speech(create_speech("Touch the big banana."), ["touch", "the", "big", "banana"])

    assert master_speech(speech, WORDS) == first_audio


def test_rejects_two_takes_in_one_recording(speech):
    with pytest.raises(AudioError, match="unalignable"):
        master_speech(np.tile(speech, 2), WORDS)


def test_names_a_word_that_the_dictionary_lacks(speech):
    with pytest.raises(AudioError, match="fennlo"):
        master_speech(speech, ["touch", "the", "fennlo"])


def test_rejects_a_short_loop():
    with pytest.raises(AudioError, match="too short"):
        master_loop(create_noise("noise-white")[: 10 * SAMPLE_RATE])


def test_rejects_a_peak_that_normalization_would_clip():
    samples = create_noise("noise-white") / 10
    samples[5 * SAMPLE_RATE] = 0.5

    with pytest.raises(AudioError, match="clipped"):
        master_loop(samples)

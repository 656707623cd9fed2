import numpy as np
import pytest

from fennlo_server.pipeline.flite import parse_pause_times, run_flite
from fennlo_server.pipeline.language_model import create_unigram_model
from fennlo_server.pipeline.recognizer import align_words, recognize_words
from fennlo_server.pipeline.speech import lengthen_closures, mark_phrases, synthesize_speech
from fennlo_server.pipeline.waveform import measure_level, to_sample_count


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Touch the orange.", "Touch the orange."),
        ("Touch the key and the cup.", "Touch the key, and the cup."),
        ("First touch the cup, then the dog.", "First touch the cup, then the dog."),
        ("Go after me, but before him.", "Go, after me, but before him."),
    ],
)
def test_marks_one_phrase_boundary_before_each_connective(text, expected):
    assert mark_phrases(text) == expected


def test_finds_only_the_pauses_between_phrases():
    assert parse_pause_times("pau:0.2 g:0.3 ow:0.5 pau:1.0 g:1.1 ow:1.3 pau:1.5") == [750]


def test_pauses_before_a_connective():
    samples = synthesize_speech("Key and cup.")

    noun, connective, _ = align_words(samples, ["key", "and", "cup"])

    assert 300 <= connective.start_ms - noun.end_ms <= 600


def test_uses_the_pronunciation_overrides():
    # flite's own lexicon has the override's vowel only for the surname.
    assert np.array_equal(synthesize_speech("rabbit"), synthesize_speech("Rabbitt"))


def test_the_key_is_not_recognized_as_cookie():
    language_model = create_unigram_model([["touch", "the", "key"], ["cookie"] * 10])

    words = recognize_words(synthesize_speech("Touch the key."), language_model)

    assert words == ["touch", "the", "key"]


def test_lengthens_a_closure_where_it_is_silent():
    samples = run_flite("Touch the key.", voice="rms", duration_stretch=1.25).samples

    lengthened = lengthen_closures(samples, ["touch", "the", "key"])

    insertion_index = np.argmax(lengthened[: len(samples)] != samples)
    assert measure_level(samples[insertion_index:][: to_sample_count(10)]) < -45

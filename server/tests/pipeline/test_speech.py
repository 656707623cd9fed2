import numpy as np
import pytest

from fennlo_server.pipeline.flite import parse_pause_times
from fennlo_server.pipeline.recognizer import align_words
from fennlo_server.pipeline.speech import mark_phrases, synthesize_speech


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

"""Detects a recording of other words than its direction's, which forced alignment accepts."""

from collections.abc import Sequence

from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.keywords import CARRIER_WORDS
from fennlo_server.pipeline.recognizer import decode_words, get_alignment_decoder
from fennlo_server.pipeline.waveform import TARGET_LEVEL_DBFS, Samples, set_speech_level

# The decoder leaves the expected words only where other words fit the audio far better.
REPLACEMENT_PROBABILITY = 1e-18
# Lower, since a breath or a long vowel can match a short word.
INSERTION_PROBABILITY = 1e-27

# The source state, the target state, the probability and, unless it is a skip, the word.
Transition = tuple[int, int, float] | tuple[int, int, float, str]


def require_expected_words(samples: Samples, words: list[str], keywords: Sequence[str]) -> None:
    """Raise unless `samples` match `words` better than a variant with any of `keywords`."""
    decoder = get_alignment_decoder()
    transitions = create_transitions(words, list(filter(decoder.lookup_word, keywords)))
    decoder.add_fsg("variants", decoder.create_fsg("variants", 0, len(words), transitions))
    decoder.activate_search("variants")
    segments = decode_words(decoder, set_speech_level(samples, TARGET_LEVEL_DBFS))
    recognized_words = [segment.word for segment in segments]
    if recognized_words != words:
        raise AudioError(
            f'wrong words: expected "{" ".join(words)}", recognized "{" ".join(recognized_words)}"'
        )


def create_transitions(words: list[str], keywords: list[str]) -> list[Transition]:
    """Return a grammar of `words` in which a keyword can be inserted, replaced or omitted."""
    transitions: list[Transition] = []
    for state in range(len(words) + 1):
        transitions += [(state, state, INSERTION_PROBABILITY, keyword) for keyword in keywords]
    for state, word in enumerate(words):
        transitions.append((state, state + 1, 1.0, word))
        if word not in CARRIER_WORDS:
            skip = (state, state + 1, REPLACEMENT_PROBABILITY)
            transitions += [skip, *((*skip, keyword) for keyword in keywords if keyword != word)]
    return transitions

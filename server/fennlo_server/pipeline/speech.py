"""Synthesizes a direction at a pace for children: slightly slowed, with long pauses."""

import re

import numpy as np

from fennlo_server.pipeline.catalog import split_words
from fennlo_server.pipeline.flite import load_lexicon, run_flite
from fennlo_server.pipeline.recognizer import align_words
from fennlo_server.pipeline.waveform import Samples, to_sample_count

VOICE = "rms"
DURATION_STRETCH = 1.25
ADDED_PAUSE_MS = 320

# Silence that lengthens the closure of a word's initial stop consonant, which separates it from the
# previous word. Without it, "the key" is often recognized as "cookie".
ADDED_CLOSURES_MS = {"key": 80}
# A time after the word's start at which the closure is silent.
CLOSURE_OFFSET_MS = 50

# The space before a connective, unless punctuation or "but" already precedes it.
CONNECTIVE_BOUNDARY = re.compile(
    r"(?<=\w)(?<!\bbut) (?=(?:and|or|but|then|before|after|if|unless|except|between|than)\b)"
)


def synthesize_speech(text: str) -> Samples:
    utterance = run_flite(mark_phrases(text), VOICE, DURATION_STRETCH)
    pause_indexes = [to_sample_count(time_ms) for time_ms in utterance.pause_times_ms]
    phrases = np.split(utterance.samples, pause_indexes)
    padding = (0, to_sample_count(ADDED_PAUSE_MS))
    samples = np.concatenate([np.pad(phrase, padding) for phrase in phrases])
    return lengthen_closures(samples, split_words(text))


def list_word_overrides(words: list[str]) -> list[str]:
    """Describe each pronunciation override and added closure that applies to `words`."""
    overrides = [*load_lexicon().items(), *ADDED_CLOSURES_MS.items()]
    return [f"{word}: {setting}" for word, setting in overrides if word in words]


def lengthen_closures(samples: Samples, words: list[str]) -> Samples:
    if ADDED_CLOSURES_MS.keys().isdisjoint(words):
        return samples
    # Last word first, so that an insertion does not shift the remaining segments.
    for segment in reversed(align_words(samples, words)):
        silence = np.zeros(to_sample_count(ADDED_CLOSURES_MS.get(segment.word, 0)))
        samples = np.insert(samples, to_sample_count(segment.start_ms + CLOSURE_OFFSET_MS), silence)
    return samples


def mark_phrases(text: str) -> str:
    """Insert a comma before each connective, since flite pauses at punctuation."""
    return CONNECTIVE_BOUNDARY.sub(", ", text)

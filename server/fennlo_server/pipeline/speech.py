"""Synthesizes a direction at a pace for children: slightly slowed, with long pauses."""

import re

import numpy as np

from fennlo_server.pipeline.flite import run_flite
from fennlo_server.pipeline.waveform import Samples, to_sample_count

VOICE = "rms"
DURATION_STRETCH = 1.25
ADDED_PAUSE_MS = 320

# The space before a connective, unless punctuation or "but" already precedes it.
CONNECTIVE_BOUNDARY = re.compile(
    r"(?<=\w)(?<!\bbut) (?=(?:and|or|but|then|before|after|if|unless|except|between|than)\b)"
)


def synthesize_speech(text: str) -> Samples:
    utterance = run_flite(mark_phrases(text), VOICE, DURATION_STRETCH)
    pause_indexes = [to_sample_count(time_ms) for time_ms in utterance.pause_times_ms]
    phrases = np.split(utterance.samples, pause_indexes)
    padding = (0, to_sample_count(ADDED_PAUSE_MS))
    return np.concatenate([np.pad(phrase, padding) for phrase in phrases])


def mark_phrases(text: str) -> str:
    """Insert a comma before each connective, since flite pauses at punctuation."""
    return CONNECTIVE_BOUNDARY.sub(", ", text)

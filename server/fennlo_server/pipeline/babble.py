"""Multi-talker babble from pitch-shifted synthetic voices."""

import numpy as np

from fennlo_server.pipeline.codec import resample
from fennlo_server.pipeline.flite import run_flite
from fennlo_server.pipeline.waveform import SAMPLE_RATE, Samples, set_level, to_sample_count

# The directions' own voice is absent, so that a child can tell it from the babble.
VOICES = ["slt", "awb", "slt", "kal16"]
GAP_RANGE_MS = (0, 500)

# No sentence holds a keyword of the catalog, which a child could take for part of a direction.
SENTENCES = [
    "My sister went skating yesterday morning.",
    "We should finish our homework during recess.",
    "Did anyone remember the permission slip?",
    "His uncle drives downtown every Wednesday.",
    "Maybe tomorrow will be warmer.",
    "Please hand me those scissors.",
    "Our music teacher sings very loudly.",
    "I forgot my jacket again.",
    "Whose turn is it now?",
    "They were laughing about the movie.",
    "Grandma visits us each summer.",
    "Science class starts soon.",
    "May I borrow your eraser?",
    "Nobody guessed the answer.",
    "She practices piano daily.",
    "What a funny story!",
]


def create_babble(
    rng: np.random.Generator, sample_count: int, talker_count: int, pitch_range: tuple[float, float]
) -> Samples:
    """Mix `talker_count` talkers, whose pitch ratios are spread evenly over `pitch_range`."""
    # Resampling raises pitch and formants, as in a child's voice. It also speeds the speech up,
    # which the duration stretch cancels on average.
    duration_stretch = sum(pitch_range) / 2
    sentences = [
        set_level(run_flite(text, VOICES[index % len(VOICES)], duration_stretch).samples, 0)
        for index, text in enumerate(SENTENCES)
    ]
    babble = np.zeros(sample_count)
    for pitch_ratio in np.linspace(*pitch_range, talker_count):
        talker = resample(shuffle_sentences(rng, sentences), round(SAMPLE_RATE * pitch_ratio))
        babble += np.resize(np.roll(talker, rng.integers(len(talker))), sample_count)
    return babble


def shuffle_sentences(rng: np.random.Generator, sentences: list[Samples]) -> Samples:
    return np.concatenate(
        [
            np.pad(sentences[index], (0, to_sample_count(rng.uniform(*GAP_RANGE_MS))))
            for index in rng.permutation(len(sentences))
        ]
    )

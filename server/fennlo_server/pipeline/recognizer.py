"""Forced alignment and word recognition with pocketsphinx's US English model."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from pocketsphinx import Decoder

from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.waveform import Samples, to_gain, to_pcm16

DECODER_FRAME_MS = 10
DITHER_LEVEL_DBFS = -80.0


@dataclass(frozen=True)
class WordSegment:
    word: str
    start_ms: int
    end_ms: int


def align_words(samples: Samples, words: list[str]) -> list[WordSegment]:
    """Return one segment for each of `words`."""
    decoder = get_alignment_decoder()
    require_known_words(decoder, words)
    decoder.set_align_text(" ".join(words))
    segments = decode_words(decoder, samples)
    if [segment.word for segment in segments] != words:
        raise AudioError(f'unalignable: the audio does not match "{" ".join(words)}"')
    return segments


def recognize_words(samples: Samples, vocabulary: frozenset[str]) -> list[str]:
    """Return the most likely word sequence, where any word of `vocabulary` may follow any other."""
    return [segment.word for segment in decode_words(get_word_loop_decoder(vocabulary), samples)]


@cache
def get_alignment_decoder() -> Decoder:
    return create_decoder()


@cache
def get_word_loop_decoder(vocabulary: frozenset[str]) -> Decoder:
    decoder = create_decoder()
    transitions = [(0, 0, 1 / len(vocabulary), word) for word in sorted(vocabulary)]
    decoder.add_fsg("word_loop", decoder.create_fsg("word_loop", 0, 0, transitions))
    decoder.activate_search("word_loop")
    return decoder


def create_decoder() -> Decoder:
    return Decoder(lm=None, bestpath=False, loglevel="FATAL")


def require_known_words(decoder: Decoder, words: list[str]) -> None:
    unknown_words = [word for word in words if decoder.lookup_word(word) is None]
    if unknown_words:
        raise AudioError(f"unalignable: pocketsphinx's dictionary lacks {unknown_words}")


def decode_words(decoder: Decoder, samples: Samples) -> list[WordSegment]:
    # The acoustic model was trained on microphone audio, which is never digitally silent.
    dither = np.random.default_rng(0).normal(0, to_gain(DITHER_LEVEL_DBFS), len(samples))
    # Resets the noise estimate, so that a result does not depend on the previous clip.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(to_pcm16(samples + dither), full_utt=True)
    decoder.end_utt()
    return [
        WordSegment(
            # An alternative pronunciation has a suffix, as in "the(2)".
            word=segment.word.partition("(")[0],
            start_ms=segment.start_frame * DECODER_FRAME_MS,
            end_ms=(segment.end_frame + 1) * DECODER_FRAME_MS,
        )
        for segment in decoder.seg() or []
        # Fillers are written "<sil>" or "[NOISE]".
        if segment.word[0].isalpha()
    ]

"""Forced alignment and word recognition with pocketsphinx's US English acoustic model."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

from pocketsphinx import Decoder

from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.language_model import LanguageModel, remove_variant_suffix
from fennlo_server.pipeline.waveform import Samples, to_pcm16

DECODER_FRAME_MS = 10
# A single search pass, without logging.
DECODER_OPTIONS = {"fwdflat": False, "bestpath": False, "loglevel": "FATAL"}


@dataclass(frozen=True)
class WordSegment:
    word: str
    start_ms: int
    end_ms: int


def align_words(samples: Samples, words: list[str]) -> list[WordSegment]:
    """Return one segment for each of `words`."""
    decoder = get_alignment_decoder()
    unknown_words = [word for word in words if decoder.lookup_word(word) is None]
    if unknown_words:
        raise AudioError(f"unalignable: pocketsphinx's dictionary lacks {unknown_words}")
    decoder.set_align_text(" ".join(words))
    segments = decode_words(decoder, samples)
    if [segment.word for segment in segments] != words:
        raise AudioError(f'unalignable: the audio does not match "{" ".join(words)}"')
    return segments


def recognize_words(samples: Samples, language_model: LanguageModel) -> list[str]:
    segments = decode_words(get_recognition_decoder(language_model), samples)
    return [segment.word for segment in segments]


@cache
def get_alignment_decoder() -> Decoder:
    return Decoder(lm=None, **DECODER_OPTIONS)


@cache
def get_recognition_decoder(language_model: LanguageModel) -> Decoder:
    with TemporaryDirectory() as directory:
        arpa_path = Path(directory, "model.arpa")
        arpa_path.write_text(language_model.arpa_text, encoding="utf-8")
        dictionary_path = Path(directory, "model.dict")
        dictionary_path.write_text(language_model.dictionary_text, encoding="utf-8")
        decoder = Decoder(lm=str(arpa_path), dict=str(dictionary_path), **DECODER_OPTIONS)
    # Scores the audio as it is played. As an argument, the acoustic model would override this.
    decoder.config["remove_noise"] = False
    return decoder


def decode_words(decoder: Decoder, samples: Samples) -> list[WordSegment]:
    # Resets the feature extractor, so that a result does not depend on the previous clip.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(to_pcm16(samples), full_utt=True)
    decoder.end_utt()
    return [
        WordSegment(
            word=remove_variant_suffix(segment.word),
            start_ms=segment.start_frame * DECODER_FRAME_MS,
            end_ms=(segment.end_frame + 1) * DECODER_FRAME_MS,
        )
        for segment in decoder.seg() or []
        # Fillers are written "<sil>" or "[NOISE]".
        if segment.word[0].isalpha()
    ]

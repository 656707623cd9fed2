"""Measures the published files, so that the figures include the effects of encoding."""

from dataclasses import dataclass
from functools import partial
from pathlib import Path

from click import ClickException

from fennlo_server.pipeline.catalog import Direction
from fennlo_server.pipeline.codec import decode_mono
from fennlo_server.pipeline.keywords import KeywordScore, score_keywords
from fennlo_server.pipeline.language_model import LanguageModel, create_unigram_model
from fennlo_server.pipeline.noise import NOISE_GENERATORS
from fennlo_server.pipeline.pack import load_pack_items
from fennlo_server.pipeline.parallel import map_in_parallel
from fennlo_server.pipeline.quality_checks import (
    CheckResult,
    check_keyword_accuracy,
    check_loudness,
    check_pack_size,
    check_speaking_rate,
)
from fennlo_server.pipeline.recognizer import recognize_words
from fennlo_server.pipeline.store import get_clip_path, has_intact_file, load_clips
from fennlo_server.pipeline.waveform import measure_level, measure_speech_level


@dataclass(frozen=True)
class SpeechMeasurement:
    audio_key: str
    level_dbfs: float
    score: KeywordScore


def verify_content(catalog_directory: Path) -> list[CheckResult]:
    items = load_pack_items(catalog_directory)
    clips = {key: clip for key, clip in load_clips().items() if has_intact_file(clip)}
    missing_keys = [item.audio_key for item in items if item.audio_key not in clips]
    if missing_keys:
        raise ClickException(
            f"{len(missing_keys)} of {len(items)} clips are missing or corrupt, "
            f"such as {missing_keys[0]}. Run `flask content build`."
        )

    directions = [item for item in items if isinstance(item, Direction)]
    language_model = create_unigram_model(direction.words for direction in directions)
    measurements = map_in_parallel(
        partial(measure_speech, language_model),
        [(direction, get_clip_path(clips[direction.audio_key])) for direction in directions],
        "Verifying",
    )
    levels_dbfs = {speech.audio_key: speech.level_dbfs for speech in measurements}
    for audio_key in NOISE_GENERATORS:
        levels_dbfs[audio_key] = measure_level(decode_mono(get_clip_path(clips[audio_key])))

    return [
        check_loudness(levels_dbfs),
        check_speaking_rate({item: clips[item.audio_key].duration_ms for item in directions}),
        check_pack_size([clips[item.audio_key].byte_count for item in items]),
        check_keyword_accuracy({speech.audio_key: speech.score for speech in measurements}),
    ]


def measure_speech(
    language_model: LanguageModel, clip: tuple[Direction, Path]
) -> SpeechMeasurement:
    direction, path = clip
    samples = decode_mono(path)
    score = score_keywords(direction.words, recognize_words(samples, language_model))
    return SpeechMeasurement(direction.audio_key, measure_speech_level(samples), score)

"""Compares measurements of the pack with its quality targets."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from fennlo_server.pipeline.catalog import Direction
from fennlo_server.pipeline.keywords import KeywordScore
from fennlo_server.pipeline.waveform import TARGET_LEVEL_DBFS

LEVEL_TOLERANCE_DB = 1.0
MIN_WORDS_PER_MINUTE = 120
MAX_WORDS_PER_MINUTE = 150
MAX_PACK_MEGABYTES = 50
MIN_KEYWORD_ACCURACY = 0.98


@dataclass(frozen=True)
class CheckResult:
    is_passed: bool
    summary: str
    details: Sequence[str] = ()

    def __str__(self) -> str:
        status = "PASS" if self.is_passed else "FAIL"
        return "\n     ".join([f"{status} {self.summary}", *self.details])


def check_loudness(levels_dbfs: Mapping[str, float]) -> CheckResult:
    outliers = [
        f"{audio_key}: {level:.2f} dBFS"
        for audio_key, level in levels_dbfs.items()
        if abs(level - TARGET_LEVEL_DBFS) > LEVEL_TOLERANCE_DB
    ]
    summary = (
        f"Loudness: {min(levels_dbfs.values()):.2f} to {max(levels_dbfs.values()):.2f} dBFS RMS "
        f"(target: within {LEVEL_TOLERANCE_DB:g} dB of {TARGET_LEVEL_DBFS:g})"
    )
    return CheckResult(not outliers, summary, outliers)


def check_speaking_rate(durations_ms: Mapping[Direction, int]) -> CheckResult:
    word_counts: Counter[str] = Counter()
    total_ms: Counter[str] = Counter()
    for direction, duration_ms in durations_ms.items():
        word_counts[direction.category_id] += len(direction.words)
        total_ms[direction.category_id] += duration_ms
    rates = {category: word_counts[category] * 60_000 / total_ms[category] for category in total_ms}
    return CheckResult(
        all(MIN_WORDS_PER_MINUTE <= rate <= MAX_WORDS_PER_MINUTE for rate in rates.values()),
        f"Words a minute (target: {MIN_WORDS_PER_MINUTE} to {MAX_WORDS_PER_MINUTE})",
        [f"{category}: {rate:.1f}" for category, rate in rates.items()],
    )


def check_pack_size(byte_counts: Sequence[int]) -> CheckResult:
    megabytes = sum(byte_counts) / 1e6
    return CheckResult(
        megabytes <= MAX_PACK_MEGABYTES,
        f"Pack size: {megabytes:.1f} MB in {len(byte_counts)} clips "
        f"(target: at most {MAX_PACK_MEGABYTES} MB)",
    )


def check_keyword_accuracy(scores: Mapping[str, KeywordScore]) -> CheckResult:
    keyword_count = sum(len(score.keywords) for score in scores.values())
    correct_count = keyword_count - sum(len(score.confusions) for score in scores.values())
    insertion_count = sum(score.insertion_count for score in scores.values())
    accuracy = correct_count / keyword_count
    return CheckResult(
        accuracy >= MIN_KEYWORD_ACCURACY,
        f"Keyword accuracy: {accuracy:.2%}, {correct_count} of {keyword_count} "
        f"(target: at least {MIN_KEYWORD_ACCURACY:.0%})",
        [
            f"Inserted keywords, not counted above: {insertion_count}",
            *describe_confusions(scores),
            *describe_mismatched_clips(scores),
        ],
    )


def describe_confusions(scores: Mapping[str, KeywordScore]) -> list[str]:
    """Return a line for each keyword that was missed, the most often missed first."""
    spoken_counts = Counter(keyword for score in scores.values() for keyword in score.keywords)
    replacements: defaultdict[str, Counter[str]] = defaultdict(Counter)
    for score in scores.values():
        for confusion in score.confusions:
            replacements[confusion.keyword][confusion.recognized_text] += 1

    lines = []
    for keyword, counts in sorted(replacements.items(), key=lambda entry: -entry[1].total()):
        texts = ", ".join(f'"{text}" ({count})' for text, count in counts.most_common(3))
        lines.append(
            f"{keyword}: missed {counts.total()} of {spoken_counts[keyword]}, recognized as {texts}"
        )
    return lines


def describe_mismatched_clips(scores: Mapping[str, KeywordScore]) -> list[str]:
    """Return a line for each clip that may hold another direction: half its keywords are missed."""
    return [
        f"Listen to {audio_key}: missed {len(score.confusions)} of {score.keywords}"
        for audio_key, score in scores.items()
        if 2 * len(score.confusions) >= len(score.keywords)
    ]

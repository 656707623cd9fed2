import pytest

from fennlo_server.pipeline.keywords import score_keywords
from fennlo_server.pipeline.quality_checks import (
    check_keyword_accuracy,
    check_loudness,
    check_pack_size,
    check_speaking_rate,
)
from tests.support.factories import create_direction


def test_names_a_clip_outside_the_loudness_tolerance():
    result = check_loudness({"dog": -26.9, "cat": -24.9})

    assert (result.is_passed, result.details) == (False, ["cat: -24.90 dBFS"])


@pytest.mark.parametrize(
    ("duration_ms", "is_passed"), [(1199, False), (1200, True), (1500, True), (1501, False)]
)
def test_requires_120_to_150_words_a_minute_in_each_category(duration_ms, is_passed):
    durations_ms = {create_direction(): 1350, create_direction(category_id="temporal"): duration_ms}

    assert check_speaking_rate(durations_ms).is_passed is is_passed


@pytest.mark.parametrize(("byte_count", "is_passed"), [(25_000_000, True), (25_000_001, False)])
def test_limits_the_pack_to_50_megabytes(byte_count, is_passed):
    assert check_pack_size([25_000_000, byte_count]).is_passed is is_passed


def test_pools_keywords_instead_of_averaging_clips():
    scores = {
        "long": score_keywords(["big", "red", "cup"], ["big", "red", "cup"]),
        "short": score_keywords(["dog"], ["duck"]),
    }

    assert "75.00%, 3 of 4" in check_keyword_accuracy(scores).summary


def test_names_only_a_clip_with_half_of_its_keywords_missed():
    scores = {
        "close": score_keywords(["big", "red", "cup"], ["big", "red", "cups"]),
        "swapped": score_keywords(["red", "cup"], ["blue", "cup"]),
    }

    lines = [line for line in check_keyword_accuracy(scores).details if line.startswith("Listen")]

    assert lines == ["Listen to swapped: missed 1 of ['red', 'cup']"]

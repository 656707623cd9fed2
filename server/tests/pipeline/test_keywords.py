import pytest

from fennlo_server.pipeline.keywords import Confusion, score_keywords

SPOKEN_WORDS = ["touch", "the", "red", "cup"]


@pytest.mark.parametrize(
    ("recognized_text", "expected"),
    [
        ("touch the red cup", []),
        ("a red cup", []),
        ("touch the bed cup", [Confusion("red", "bed")]),
        ("touch the red cups", [Confusion("cup", "cups")]),
        ("touch the cup", [Confusion("red", "")]),
        ("touch the cup red", [Confusion("cup", "")]),
    ],
)
def test_lists_the_missed_keywords(recognized_text, expected):
    assert score_keywords(SPOKEN_WORDS, recognized_text.split()).confusions == expected


@pytest.mark.parametrize(
    ("recognized_text", "expected_count"),
    [("touch the red cup key", 1), ("touch blue red cup", 1), ("touch the blue cup", 0)],
)
def test_counts_inserted_keywords(recognized_text, expected_count):
    assert score_keywords(SPOKEN_WORDS, recognized_text.split()).insertion_count == expected_count

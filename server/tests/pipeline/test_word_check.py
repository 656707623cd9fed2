import pytest

from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.word_check import require_expected_words
from tests.support.factories import create_speech

WORDS = ["touch", "the", "red", "cup"]
KEYWORDS = ["big", "blue", "cup", "cupcake", "last", "red"]


@pytest.mark.parametrize(
    "spoken_text",
    [
        "touch the blue cup",
        "touch the red cupcake",
        "touch the big red cup",
        "touch the red cup last",
        "touch the cup",
    ],
)
def test_rejects_a_replaced_inserted_or_omitted_keyword(spoken_text):
    with pytest.raises(AudioError, match=f'recognized "{spoken_text}"'):
        require_expected_words(create_speech(spoken_text), WORDS, KEYWORDS)


def test_ignores_a_keyword_that_the_dictionary_lacks():
    with pytest.raises(AudioError, match='recognized "touch the blue cup"'):
        require_expected_words(create_speech("touch the blue cup"), WORDS, [*KEYWORDS, "fennlo"])

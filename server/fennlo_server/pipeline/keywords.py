"""Scores recognized words against the keywords of a direction."""

from dataclasses import dataclass
from difflib import SequenceMatcher

# Words that never change which pictures are correct. Every other word is a keyword.
CARRIER_WORDS = frozenset(
    {"a", "an", "are", "at", "from", "is", "it", "see", "than", "that", "the", "there", "to"}
    | {"touch", "with", "you"}
)


@dataclass(frozen=True)
class Confusion:
    keyword: str
    # The words that were recognized instead. Empty if the keyword was dropped.
    recognized_text: str


@dataclass(frozen=True)
class KeywordScore:
    keywords: list[str]
    confusions: list[Confusion]
    # Recognized keywords that neither match nor replace a spoken keyword.
    insertion_count: int


def select_keywords(words: list[str]) -> list[str]:
    return [word for word in words if word not in CARRIER_WORDS]


def score_keywords(spoken_words: list[str], recognized_words: list[str]) -> KeywordScore:
    confusions = []
    insertion_count = 0
    matcher = SequenceMatcher(a=spoken_words, b=recognized_words, autojunk=False)
    for operation, spoken_start, spoken_end, start, end in matcher.get_opcodes():
        if operation != "equal":
            missed_keywords = select_keywords(spoken_words[spoken_start:spoken_end])
            replacement = recognized_words[start:end]
            confusions += [Confusion(keyword, " ".join(replacement)) for keyword in missed_keywords]
            insertion_count += max(len(select_keywords(replacement)) - len(missed_keywords), 0)
    return KeywordScore(select_keywords(spoken_words), confusions, insertion_count)

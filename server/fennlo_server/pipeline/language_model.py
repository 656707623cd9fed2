"""All that the recognizer knows of the catalog: its words and their frequencies."""

import math
from collections import Counter
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from pathlib import Path

from pocketsphinx import Config


@dataclass(frozen=True)
class LanguageModel:
    arpa_text: str
    dictionary_text: str


def create_unigram_model(sentences: Iterable[list[str]]) -> LanguageModel:
    """Return a model in which any word of `sentences` may follow any other."""
    word_counts = Counter(word for words in sentences for word in ["<s>", *words, "</s>"])
    return LanguageModel(format_arpa(word_counts), select_pronunciations(word_counts))


def format_arpa(word_counts: Counter[str]) -> str:
    unigrams = "".join(
        f"{math.log10(count / word_counts.total()):.4f} {word}\n"
        for word, count in sorted(word_counts.items())
    )
    return f"\\data\\\nngram 1={len(word_counts)}\n\n\\1-grams:\n{unigrams}\n\\end\\\n"


def select_pronunciations(words: Collection[str]) -> str:
    entries = Path(Config()["dict"]).read_text(encoding="utf-8").splitlines(keepends=True)
    return "".join(entry for entry in entries if remove_variant_suffix(entry.split()[0]) in words)


def remove_variant_suffix(word: str) -> str:
    """Return "the" for "the(2)", the dictionary's name for its second pronunciation."""
    return word.partition("(")[0]

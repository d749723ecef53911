"""Matches the headers and choices of a spreadsheet with the spellings in vocabulary.toml."""

import tomllib
import unicodedata
from pathlib import Path

from chamak.core.messages import Language, select_translation
from chamak.core.states import State

VOCABULARY: dict[str, dict[str, list[str]]] = tomllib.loads(
    Path(__file__).with_name("vocabulary.toml").read_text(encoding="utf-8")
)
MAX_TERM_LENGTH = 100


def normalize_term(text: str) -> str:
    """Keep only letters, combining marks and digits, in lower case."""
    folded_text = unicodedata.normalize("NFKC", text[:MAX_TERM_LENGTH]).casefold()
    return "".join(
        character
        for character in folded_text.replace("&", "and")
        if unicodedata.category(character)[0] in "LMN"
    )


def index_spellings(section: str) -> dict[str, str]:
    return {
        normalize_term(spelling): key
        for key, spellings in VOCABULARY[section].items()
        for spelling in (key, *spellings)
    }


FIELD_BY_HEADER = index_spellings("columns")
LABEL_TERMS = set(index_spellings("labels"))
CHOICES_BY_FIELD = {
    "type": index_spellings("type"),
    "roof_type": index_spellings("roof_type"),
    "state": {normalize_term(state): state.value for state in State},
}


def get_labels(section: str, language: Language) -> dict[str, str]:
    return {
        key: select_translation(language, english, hindi)
        for key, (english, hindi, *_) in VOCABULARY[section].items()
    }

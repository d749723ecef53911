"""User-facing text. Each domain package has a messages.toml with one table per message code."""

import tomllib
from enum import StrEnum
from pathlib import Path
from typing import TypeVar

T = TypeVar("T")


class Language(StrEnum):
    EN = "en"
    HI = "hi"


def load_messages() -> dict[str, dict[str, str]]:
    messages: dict[str, dict[str, str]] = {}
    for path in Path(__file__).parents[1].glob("*/messages.toml"):
        domain_messages = tomllib.loads(path.read_text(encoding="utf-8"))
        if duplicate_codes := messages.keys() & domain_messages.keys():
            raise ValueError(f"{path} redefines message codes {sorted(duplicate_codes)}")
        messages |= domain_messages
    return messages


MESSAGES = load_messages()


def translate_message(code: str, language: Language, /, **params: object) -> str:
    return MESSAGES[code][language].format(**params)


def parse_accept_language(header: str) -> Language:
    """Return Hindi when it is the first language of the Accept-Language `header`."""
    return Language.HI if header.strip().lower().startswith("hi") else Language.EN


def select_translation(language: Language, english: T, hindi: T | None) -> T:
    """Select between an English field and its optional Hindi counterpart."""
    return hindi if language is Language.HI and hindi else english

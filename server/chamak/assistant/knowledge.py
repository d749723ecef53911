"""The bundled answers, from data/answers/ and data/safety.toml."""

from dataclasses import dataclass

from chamak.assistant.lexicon import (
    ANCHOR_CONCEPTS,
    DATA_DIRECTORY,
    LEXICON,
    OTHER_OBJECT,
    read_data_file,
)
from chamak.core.messages import Language

ACUTE_HAZARDS = {"shock", "fire"}


@dataclass(frozen=True)
class Answer:
    id: str
    title: dict[Language, str]
    text: dict[Language, str]
    # Example phrasings, which the search compares with a question.
    questions: list[str]


def load_answers() -> list[Answer]:
    return [
        Answer(
            id=answer_id,
            title=fields["title"],
            text=fields["text"],
            questions=[question for group in fields["questions"].values() for question in group],
        )
        for path in sorted((DATA_DIRECTORY / "answers").glob("*.toml"))
        for answer_id, fields in read_data_file(path).items()
    ]


ANSWERS = load_answers()

SAFETY_DATA = read_data_file(DATA_DIRECTORY / "safety.toml")
SAFETY_ANSWER = Answer("safety", SAFETY_DATA["title"], SAFETY_DATA["text"], questions=[])


def is_safety_question(question: str) -> bool:
    """Shock and fire always count. Breakage does not when it concerns, say, a phone's glass."""
    terms = LEXICON.extract_terms(question)
    if OTHER_OBJECT in terms and terms.isdisjoint(ANCHOR_CONCEPTS | ACUTE_HAZARDS):
        return False
    return any(terms.issuperset(group) for group in SAFETY_DATA["concept_groups"])

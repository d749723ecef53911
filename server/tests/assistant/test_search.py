import json
from collections import defaultdict
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.assistant import find_answer_id
from chamak.assistant.knowledge import ANSWERS, SAFETY_DATA
from chamak.assistant.lexicon import (
    ANCHOR_CONCEPTS,
    CONTEXT_CONCEPTS,
    GENERAL_CONCEPTS,
    WORD_LISTS,
    detect_language,
    list_entries,
)
from chamak.assistant.search import get_answer_index

LOCALES_DIRECTORY = Path(__file__).parents[3] / "src" / "locales"


def search_answer(question):
    return find_answer_id(get_answer_index(), question)


@pytest.mark.parametrize(
    "question",
    [
        "How often should I get my rooftop panels washed?",
        "hw ofen to clen solar pannels",
        "छत वाले सोलर को कितने समय बाद धुलवाना चाहिए?",
        "solar plate kitne dino me dhoni chaiye",
    ],
)
def test_every_script_and_spelling_finds_same_answer(question):
    assert search_answer(question) == "cleaning_frequency"


@pytest.mark.parametrize(
    "question",
    [
        "How do I clean a leather sofa?",
        "How do I book a train?",
        "How often should I wash my hammock?",
        "Which solar company's shares should I buy?",
        "My phone screen glass is broken",
        "अगला सूर्य ग्रहण कब है?",
        "bike ki servicing kitne din me karwani chahiye",
        "What time is it?",
        "???",
    ],
)
def test_other_subject_is_declined(question):
    assert search_answer(question) == "decline"


@pytest.mark.parametrize(
    "question",
    [
        "One panel has a crack, which soap should I use?",
        "I got a shock while washing my car near the roof ladder",
        "इन्वर्टर से धुआँ निकल रहा है",
        "chuhe ne solar ki wire kaat di, ab kya kare",
    ],
)
def test_hazard_gets_safety_answer(question):
    assert search_answer(question) == "safety"


@pytest.mark.parametrize(
    ("question", "language"),
    [
        ("Is maintenance free under PM Surya Ghar?", "en"),
        ("booking cancel kaise kare", "hi"),
        ("RO का पानी?", "hi"),
        ("warranty", "en"),
    ],
)
def test_detect_language(question, language):
    assert detect_language(question) == language


@pytest.mark.parametrize("language", ["en", "hi"])
def test_suggestions_of_app_get_their_answers(language):
    texts = json.loads((LOCALES_DIRECTORY / language / "assistant.json").read_text("utf-8"))

    assert list(map(search_answer, texts["suggestions"].values())) == [
        "cleaning_frequency",
        "rain",
        "price",
        "water_quality",
        "low_output",
        "cancel_booking",
    ]


def test_every_answer_has_both_languages():
    assert [item.id for item in ANSWERS if {*item.title} & {*item.text} != {"en", "hi"}] == []


def test_no_word_belongs_to_two_concepts():
    concepts_by_entry = defaultdict(set)
    for entry, concept in list_entries():
        concepts_by_entry[entry].add(concept)

    assert [entry for entry, concepts in concepts_by_entry.items() if len(concepts) > 1] == []


def test_rules_name_only_defined_concepts():
    named = ANCHOR_CONCEPTS.union(
        CONTEXT_CONCEPTS, GENERAL_CONCEPTS, *SAFETY_DATA["concept_groups"]
    )

    assert named - WORD_LISTS.keys() == set()


@settings(deadline=None)
@given(st.text(max_size=500))
def test_any_text_gets_a_result(question):
    assert search_answer(question)

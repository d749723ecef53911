"""Converts text in English or Hindi to language-independent terms.

A term is a concept of data/synonyms.toml, or the sound key of a word that has no concept.
"""

import tomllib
from collections import defaultdict
from functools import lru_cache
from pathlib import Path
from typing import Any

from rapidfuzz import process
from rapidfuzz.distance import OSA

from chamak.assistant.spelling import (
    build_sound_key,
    has_devanagari,
    list_base_forms,
    normalize_text,
    split_words,
)
from chamak.core.messages import Language

DATA_DIRECTORY = Path(__file__).parent / "data"

FILLER = "filler_words"
OTHER_TOPIC = "other_topics"
OTHER_OBJECT = "other_objects"
# Distinguishes the term of an unlisted word from a concept's name.
UNLISTED_PREFIX = "~"

PHRASE_KEY_LENGTH = 3
MIN_SOUND_KEY_LENGTH = 3
MIN_LENGTH_FOR_ONE_TYPO = 5
MIN_LENGTH_FOR_TWO_TYPOS = 9
WORD_CACHE_SIZE = 50_000


def read_data_file(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


VOCABULARY = read_data_file(DATA_DIRECTORY / "vocabulary.toml")
ANCHOR_CONCEPTS = frozenset(VOCABULARY["anchor_concepts"].split())
CONTEXT_CONCEPTS = frozenset(VOCABULARY["context_concepts"].split())
FUNCTION_CONCEPTS = frozenset(VOCABULARY["function_concepts"].split())
GENERAL_CONCEPTS = frozenset(VOCABULARY["general_concepts"].split()) | FUNCTION_CONCEPTS
HINDI_VERB_ENDINGS = tuple(VOCABULARY["hindi_verb_endings"].split())
WORD_LISTS: dict[str, dict[str, str]] = {
    name: VOCABULARY[name] for name in (FILLER, OTHER_TOPIC, OTHER_OBJECT)
} | read_data_file(DATA_DIRECTORY / "synonyms.toml")


def read_word_list(path: Path) -> frozenset[str]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return frozenset(word for line in lines if not line.startswith("#") for word in line.split())


COMMON_ENGLISH_WORDS = read_word_list(DATA_DIRECTORY / "common_english.txt")


def list_entries(language: Language | None = None) -> list[tuple[str, str]]:
    """Return each word, prefix or phrase with its concept."""
    return [
        (entry, concept)
        for concept, lists in WORD_LISTS.items()
        for list_language, entries in lists.items()
        if language in (None, list_language)
        for entry in normalize_text(entries).split()
    ]


def matches_pattern(word: str, pattern: str) -> bool:
    return word.startswith(pattern[:-1]) if pattern.endswith("*") else word == pattern


class Lexicon:
    def __init__(self, entries: list[tuple[str, str]]) -> None:
        phrases = [(entry, concept) for entry, concept in entries if "_" in entry]
        singles = {entry: concept for entry, concept in entries if "_" not in entry}
        self.words = {word: concept for word, concept in singles.items() if word[-1] != "*"}
        self.prefixes = {word[:-1]: concept for word, concept in singles.items() if word[-1] == "*"}

        # Keyed by the start of the first word, longest phrase first.
        self.phrases: dict[str, list[tuple[list[str], str]]] = defaultdict(list)
        for phrase, concept in sorted(phrases, key=lambda entry: -len(entry[0])):
            patterns = phrase.split("_")
            self.phrases[patterns[0][:PHRASE_KEY_LENGTH]].append((patterns, concept))

        concepts_by_sound = defaultdict(set)
        self.words_by_initial = defaultdict(list)
        for word, concept in (self.words | self.prefixes).items():
            # Only an exact spelling marks a question as off topic.
            if concept not in (OTHER_TOPIC, OTHER_OBJECT):
                concepts_by_sound[build_sound_key(word)].add(concept)
                if len(word) >= MIN_LENGTH_FOR_ONE_TYPO:
                    self.words_by_initial[word[0]].append(word)
        self.sounds = {
            key: concepts.pop()
            for key, concepts in concepts_by_sound.items()
            if len(concepts) == 1 and len(key) >= MIN_SOUND_KEY_LENGTH
        }
        self.get_term = lru_cache(WORD_CACHE_SIZE)(self.resolve_word)

    def find_exact_concept(self, word: str) -> str | None:
        prefixes = (word[:length] for length in range(len(word), 1, -1))
        return next(
            (self.words[base] for base in list_base_forms(word) if base in self.words), None
        ) or next((self.prefixes[prefix] for prefix in prefixes if prefix in self.prefixes), None)

    def find_misspelled_concept(self, word: str) -> str | None:
        if concept := self.sounds.get(build_sound_key(word)):
            return concept
        max_typos = 2 if len(word) >= MIN_LENGTH_FOR_TWO_TYPOS else 1
        candidates = self.words_by_initial.get(word[0], [])
        for base in list_base_forms(word):
            match = process.extractOne(
                base, candidates, scorer=OSA.distance, score_cutoff=max_typos
            )
            if match:
                return self.find_exact_concept(match[0])
        return None

    def resolve_word(self, word: str) -> str:
        if concept := self.find_exact_concept(word):
            return concept
        base_forms = list_base_forms(word)
        if len(word) == 1 or not COMMON_ENGLISH_WORDS.isdisjoint(base_forms):
            return FILLER
        if concept := self.find_misspelled_concept(word):
            return concept
        if word.endswith(HINDI_VERB_ENDINGS):
            return FILLER
        return UNLISTED_PREFIX + build_sound_key(base_forms[-1])

    def match_first_term(self, words: list[str]) -> tuple[str, int]:
        """Return the term at the start of `words`, and the number of words that it spans."""
        for patterns, concept in self.phrases.get(words[0][:PHRASE_KEY_LENGTH], []):
            if len(patterns) <= len(words) and all(map(matches_pattern, words, patterns)):
                return concept, len(patterns)
        return self.get_term(words[0]), 1

    def extract_terms(self, text: str) -> frozenset[str]:
        words = split_words(text)
        terms = set()
        while words:
            term, word_count = self.match_first_term(words)
            terms.add(term)
            del words[:word_count]
        return frozenset(terms - {FILLER})


LEXICON = Lexicon(list_entries())

ENGLISH_WORDS = {word for word, _ in list_entries(Language.EN)}
HINDI_WORDS = {word for word, _ in list_entries(Language.HI)} - ENGLISH_WORDS
# Hindi in Latin letters borrows English nouns and verbs freely, but not English grammar.
ENGLISH_GRAMMAR_WORDS = set(VOCABULARY["english_grammar_words"].split())


def detect_language(text: str) -> Language:
    """Return Hindi for Devanagari, and for Hindi typed in Latin letters."""
    words = split_words(text)
    hindi_count = sum(has_devanagari(word) or word in HINDI_WORDS for word in words)
    english_count = sum(word in ENGLISH_GRAMMAR_WORDS for word in words)
    return Language.HI if hindi_count > english_count else Language.EN

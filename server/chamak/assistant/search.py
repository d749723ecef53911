"""Ranks the bundled answers and the published tips by TF-IDF cosine similarity to a question."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from math import hypot, log
from statistics import fmean

from chamak.assistant.knowledge import ANSWERS, Answer
from chamak.assistant.lexicon import (
    ANCHOR_CONCEPTS,
    CONTEXT_CONCEPTS,
    FUNCTION_CONCEPTS,
    GENERAL_CONCEPTS,
    LEXICON,
    OTHER_OBJECT,
    OTHER_TOPIC,
    UNLISTED_PREFIX,
)

Terms = frozenset[str]
Vector = dict[str, float]

SUBJECT_CONCEPTS = frozenset({"panel", "system"})

# The values below are tuned with `python -m benchmarks.assistant`.
FUNCTION_WEIGHT = 0.7
# Favours the answers with more examples, which are those that people ask for more often.
PRIOR_EXPONENT = 0.15
# The share of an answer's score that comes from its closest example; the rest is from its profile.
EXAMPLE_SHARE = 0.5
# What a term of an answer's own text adds to its profile, as a share of its examples.
TEXT_CONCEPT_SHARE = 0.05
TEXT_WORD_SHARE = 0.005
# A term in this share of an answer's examples counts as typical of that answer.
TYPICAL_SHARE = 0.33
PROFILE_EXPONENT = 0.7
UNKNOWN_WEIGHT = 2.0
MIN_SCORE = 0.38
MIN_SCORE_OF_GENERAL_QUESTION = 0.65
# A word that no answer knows suggests another subject, as "chandelier" does in "How do I clean a
# chandelier?". These are the numbers of known terms that outweigh one unknown word.
EVIDENCE_WITH_ANCHOR = 0.3
EVIDENCE_WITH_CONTEXT = 0.6
EVIDENCE_WITHOUT_CONTEXT = 2.5
# A tip has no example questions, so it must contain most of the question.
MIN_TIP_COVERAGE = 0.6
TIP_COVERAGE_SHARE = 0.4
TIP_TITLE_SHARE = 0.3
TEXT_CACHE_SIZE = 1000


@dataclass(frozen=True)
class Match:
    answer: Answer
    score: float


def normalize_vector(vector: Mapping[str, float]) -> Vector:
    length = hypot(*vector.values())
    return {term: weight / length for term, weight in vector.items()}


def compute_dot_product(left: Vector, right: Vector) -> float:
    return sum(weight * right.get(term, 0) for term, weight in left.items())


@lru_cache(TEXT_CACHE_SIZE)
def extract_document_terms(text: str) -> Terms:
    return LEXICON.extract_terms(text) - {OTHER_OBJECT, OTHER_TOPIC}


def extract_answer_terms(answer: Answer) -> Terms:
    texts = [*answer.title.values(), *answer.text.values()]
    return frozenset().union(*map(extract_document_terms, texts))


def is_other_subject(terms: Terms, unknown_terms: Terms) -> bool:
    has_anchor = not terms.isdisjoint(ANCHOR_CONCEPTS)
    if OTHER_TOPIC in terms or (OTHER_OBJECT in terms and not has_anchor):
        return True
    if has_anchor:
        required_evidence = EVIDENCE_WITH_ANCHOR
    elif terms.isdisjoint(CONTEXT_CONCEPTS):
        required_evidence = EVIDENCE_WITHOUT_CONTEXT
    else:
        required_evidence = EVIDENCE_WITH_CONTEXT
    evidence = terms - unknown_terms - FUNCTION_CONCEPTS - SUBJECT_CONCEPTS
    return len(evidence) < required_evidence * len(unknown_terms)


class AnswerIndex:
    def __init__(self, answers: Sequence[Answer]) -> None:
        self.answers = answers
        example_terms = [list(map(extract_document_terms, item.questions)) for item in answers]
        frequencies = [
            self.count_terms(answer, examples)
            for answer, examples in zip(answers, example_terms, strict=True)
        ]
        # A term's weight falls with the number of answers that depend on it.
        spread: Counter[str] = Counter()
        for frequency in frequencies:
            spread.update(
                {term: min(1, share / TYPICAL_SHARE) for term, share in frequency.items()}
            )
        self.weights = {
            term: log(1 + len(answers) / max(count, 1))
            * (FUNCTION_WEIGHT if term in FUNCTION_CONCEPTS else 1)
            for term, count in spread.items()
        }
        self.examples = [list(map(self.build_vector, examples)) for examples in example_terms]
        mean_count = fmean(map(len, example_terms))
        self.priors: list[float] = [
            (len(terms) / mean_count) ** PRIOR_EXPONENT for terms in example_terms
        ]
        self.profiles = [
            normalize_vector(
                {
                    term: self.weights[term] * share**PROFILE_EXPONENT
                    for term, share in shares.items()
                }
            )
            for shares in frequencies
        ]

    @staticmethod
    def count_terms(answer: Answer, examples: Sequence[Terms]) -> Vector:
        """Return the share of the answer's examples that has each term."""
        counts = Counter(term for terms in examples for term in terms)
        shares = {term: count / len(examples) for term, count in counts.items()}
        for term in extract_answer_terms(answer):
            is_concept = not term.startswith(UNLISTED_PREFIX)
            shares[term] = shares.get(term, 0) + (
                TEXT_CONCEPT_SHARE if is_concept else TEXT_WORD_SHARE
            )
        return shares

    def build_vector(self, terms: Terms) -> Vector:
        return normalize_vector({term: self.weights.get(term, UNKNOWN_WEIGHT) for term in terms})

    def score_answer(self, question: Vector, index: int) -> float:
        closest = max(compute_dot_product(question, example) for example in self.examples[index])
        profile = compute_dot_product(question, self.profiles[index])
        return self.priors[index] * (EXAMPLE_SHARE * closest + (1 - EXAMPLE_SHARE) * profile)

    def score_tip(self, question: Vector, tip: Answer) -> float:
        tip_terms = extract_answer_terms(tip)
        coverage = sum(weight**2 for term, weight in question.items() if term in tip_terms)
        if coverage < MIN_TIP_COVERAGE:
            return 0
        title_score = max(
            compute_dot_product(question, self.build_vector(extract_document_terms(title)))
            for title in tip.title.values()
        )
        return TIP_COVERAGE_SHARE * coverage + TIP_TITLE_SHARE * title_score

    def find_matches(self, question: str, tips: Sequence[Answer] = ()) -> list[Match]:
        """Return the answers and tips that fit `question`, best first."""
        terms = LEXICON.extract_terms(question)
        unknown_terms = frozenset(
            term for term in terms if term.startswith(UNLISTED_PREFIX) and term not in self.weights
        )
        vector = self.build_vector(terms - {OTHER_OBJECT})
        matches = [
            Match(tip, self.score_tip(vector, tip))
            for tip in tips
            if not is_other_subject(terms, unknown_terms - extract_answer_terms(tip))
        ]
        if not is_other_subject(terms, unknown_terms):
            matches += [
                Match(answer, self.score_answer(vector, index))
                for index, answer in enumerate(self.answers)
            ]
        min_score = MIN_SCORE_OF_GENERAL_QUESTION if terms <= GENERAL_CONCEPTS else MIN_SCORE
        fitting = (match for match in matches if match.score >= min_score)
        return sorted(fitting, key=lambda match: -match.score)


@cache
def get_answer_index() -> AnswerIndex:
    return AnswerIndex(ANSWERS)

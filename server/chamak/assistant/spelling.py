"""Reduces the many spellings of a word, in either script, to comparable forms."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[a-z][a-z0-9]*|[\u0900-\u0963\u0971-\u097f]+")
DEVANAGARI_PATTERN = re.compile(r"[\u0900-\u0963]")

# Drops apostrophes, the nukta and zero-width joiners, and writes chandrabindu as anusvara.
CHARACTER_VARIANTS = str.maketrans("\u0901", "\u0902", "'’\u093c\u200c\u200d")

LATIN_SOUNDS = {
    "a": "अआ",
    "i": "इईिी",
    "u": "उऊुू",
    "e": "एऐेैॅ",
    "o": "ओऔऑोौॉ",
    "ri": "ऋृ",
    "k": "कख",
    "g": "गघ",
    "ch": "चछ",
    "j": "जझ",
    "t": "टठतथ",
    "d": "डढदध",
    "n": "ङञणनं",
    "p": "प",
    "f": "फ",
    "b": "बभ",
    "m": "म",
    "y": "य",
    "r": "र",
    "l": "लळ",
    "v": "व",
    "s": "शषस",
    "h": "ह",
    "": "ा्ः",
}
TRANSLITERATION = {
    ord(letter): sound for sound, letters in LATIN_SOUNDS.items() for letter in letters
}
SOUND_VARIANTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ph", "f"),
        ("(?<=[kgjtdbs])h", ""),
        ("w", "v"),
        ("z", "j"),
        ("q", "k"),
        ("ee", "i"),
        ("oo", "u"),
        ("(?<=.)a", ""),
        (r"(.)\1+", r"\1"),
    ]
]

# Pairs of an inflected ending and the ending of its base form.
INFLECTIONS = [
    ("ies", "y"),
    ("ied", "y"),
    ("s", ""),
    ("es", ""),
    ("ed", ""),
    ("ed", "e"),
    ("ing", ""),
    ("ing", "e"),
    ("ly", ""),
    ("ों", ""),
    ("ों", "ा"),
    ("ें", ""),
    ("ियों", "ी"),
    ("ियां", "ी"),
]
MIN_BASE_LENGTH = 3


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold().translate(CHARACTER_VARIANTS)


def split_words(text: str) -> list[str]:
    """Return the Latin and Devanagari words of `text`, without numbers or punctuation."""
    return WORD_PATTERN.findall(normalize_text(text))


def has_devanagari(text: str) -> bool:
    return DEVANAGARI_PATTERN.search(text) is not None


def list_base_forms(word: str) -> list[str]:
    """Return `word`, followed by each base form that it could be an inflection of."""
    bases = [word.removesuffix(end) + base for end, base in INFLECTIONS if word.endswith(end)]
    # stepped -> stepp -> step
    bases += [base[:-1] for base in bases if base[-2:-1] == base[-1:]]
    return [word, *(base for base in bases if len(base) >= MIN_BASE_LENGTH)]


def build_sound_key(word: str) -> str:
    """Return one key for spellings that sound alike, such as barish, baarish and बारिश."""
    key = word.translate(TRANSLITERATION)
    for pattern, replacement in SOUND_VARIANTS:
        key = pattern.sub(replacement, key)
    return key

"""Reads numbers whose decimal mark can be a point or a comma."""

import re
import unicodedata
from collections.abc import Iterable

from chamak.core.fields import normalize_numeric_text

UNIT_PATTERN = re.compile(r"(kwp?|days?|panels?|nos?\.?)$", re.IGNORECASE)
# For each decimal mark: digits with optional Indian or international grouping, then a fraction.
NUMBER_PATTERNS = {
    ".": re.compile(r"-?(?:[1-9][0-9]{0,2}(?:,[0-9]{2,3})*,[0-9]{3}|[0-9]*)(?:\.[0-9]+)?"),
    ",": re.compile(r"-?(?:[1-9][0-9]{0,2}(?:\.[0-9]{2,3})*\.[0-9]{3}|[0-9]*)(?:,[0-9]+)?"),
}
GROUP_SEPARATORS = {".": ",", ",": "."}


def list_readings(text: str) -> dict[str, str]:
    """Return `text` as a plain decimal under each decimal mark for which it is well formed."""
    number = UNIT_PATTERN.sub("", normalize_numeric_text(unicodedata.normalize("NFKC", text)))
    return {
        mark: number.replace(GROUP_SEPARATORS[mark], "").replace(mark, ".")
        for mark, pattern in NUMBER_PATTERNS.items()
        if pattern.fullmatch(number)
    }


def infer_decimal_mark(texts: Iterable[str], delimiter: str | None) -> str | None:
    """Return the mark that the unambiguous `texts` agree on, or None when it is unknown."""
    marks = {
        mark for readings in map(list_readings, texts) if len(readings) == 1 for mark in readings
    }
    if len(marks) == 1:
        return marks.pop()
    # Spreadsheets separate cells with semicolons where the comma is the decimal mark.
    return "." if not marks and delimiter != ";" else None

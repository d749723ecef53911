"""Converts one cell to the value that `SiteCreate` validates."""

import re
from decimal import Decimal

from chamak.core.errors import InvalidInputError
from chamak.core.fields import normalize_numeric_text
from chamak.core.messages import Language
from chamak.site_import.numbers import list_readings
from chamak.site_import.vocabulary import CHOICES_BY_FIELD, get_labels, normalize_term
from chamak.site_import.workbooks import Cell

NUMBER_FIELDS = {"capacity_kw", "panel_count", "cleaning_interval_days"}
COORDINATE_FIELDS = {"lat", "lng"}
DIGIT_STRING_FIELDS = {"pincode", "contact_phone"}

MAX_CELL_LENGTH = 1000
EMPTY_MARKERS = {"", "-", "–", "—", "na", "n/a", "n.a.", "nil", "none", "null"}
INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\u200b\ufeff]")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|NAME\?|(REF|VALUE|NUM|NULL|DIV/0|SPILL)!)")
# A spreadsheet saves "?" for each character that the file's encoding lacks.
LOST_TEXT_PATTERN = re.compile(r"\?{3}|\ufffd")


def clean_text(cell: Cell) -> str:
    """Drop invisible characters and collapse whitespace. A marker such as "N/A" becomes empty."""
    text = " ".join(INVISIBLE_PATTERN.sub("", str(cell)).split())
    return "" if text.casefold() in EMPTY_MARKERS else text


def convert_number(text: str, decimal_mark: str | None) -> str:
    readings = list_readings(text)
    values = set(readings.values())
    if len(values) <= 1:
        return next(iter(values), text)
    if decimal_mark is None:
        smaller, larger = sorted(map(Decimal, values))
        raise InvalidInputError(
            "import_number_ambiguous", smaller=f"{smaller.normalize():f}", larger=larger
        )
    return readings[decimal_mark]


def convert_digit_string(text: str) -> str:
    """Undo a number format, as in "5,60,001" and "560001.00", or a text marker, as in "'560001"."""
    digits = normalize_numeric_text(text).strip("'=\"")
    if re.search(r"[0-9]E\+?[0-9]", digits, re.IGNORECASE):
        raise InvalidInputError("import_digits_lost")
    return re.sub(r"[.,]0{1,2}$|[.,]", "", digits)


def convert_choice(field: str, text: str, language: Language) -> str:
    if choice := CHOICES_BY_FIELD[field].get(normalize_term(text)):
        return choice
    if field == "state":
        raise InvalidInputError("import_state_unknown")
    choices = ", ".join(get_labels(field, language).values())
    raise InvalidInputError("import_choice_unknown", choices=choices)


def convert_cell(field: str, cell: Cell, decimal_mark: str | None, language: Language) -> str:
    """Return "" for an empty cell. Raise `InvalidInputError` with the cause for an unusable one."""
    text = clean_text(cell)
    if not text:
        return ""
    if len(text) > MAX_CELL_LENGTH:
        raise InvalidInputError("import_cell_too_long")
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise InvalidInputError("import_formula_error")
    if LOST_TEXT_PATTERN.search(text):
        raise InvalidInputError("import_text_lost")
    if field in CHOICES_BY_FIELD:
        return convert_choice(field, text, language)
    if field in DIGIT_STRING_FIELDS:
        return convert_digit_string(text)
    if field in COORDINATE_FIELDS:
        return text.replace(",", ".")
    if field in NUMBER_FIELDS and isinstance(cell, str):
        return convert_number(text, decimal_mark)
    return text

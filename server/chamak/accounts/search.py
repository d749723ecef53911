"""Matches users by the text that an admin typed."""

from sqlalchemy import ColumnElement, SQLColumnExpression, or_

from chamak.accounts.models import User
from chamak.core.database import escape_like
from chamak.core.fields import normalize_numeric_text

PHONE_LENGTH = 10
TRIGRAM_LENGTH = 3
PHONE_PUNCTUATION = str.maketrans("", "", "+-()")


def extract_digits(search: str) -> str | None:
    """Return the ASCII digits of a typed number, or None if `search` is not a number."""
    digits = normalize_numeric_text(search).translate(PHONE_PUNCTUATION)
    return digits if digits.isascii() and digits.isdigit() else None


def build_text_match(column: SQLColumnExpression[str | None], search: str) -> ColumnElement[bool]:
    """A trigram index can find text shorter than TRIGRAM_LENGTH only at the start of a value."""
    escaped = escape_like(search)
    return column.ilike(f"%{escaped}%" if len(search) >= TRIGRAM_LENGTH else f"{escaped}%")


def build_user_match(search: str, user: type[User] = User) -> ColumnElement[bool]:
    """Match part of a phone number, ignoring a country prefix, or part of a name."""
    if digits := extract_digits(search):
        return build_text_match(user.phone, digits[-PHONE_LENGTH:])
    return or_(build_text_match(user.name, search), build_text_match(user.org_name, search))

"""Renders a notification or an email from a message whose first line is its title."""

from collections.abc import Mapping
from datetime import date

from babel.dates import format_date
from babel.numbers import format_decimal

from chamak.core.messages import MESSAGES, Language, select_translation

# Stored as JSON. A name that ends in `date` holds an ISO date, `amount` holds rupees, and
# `<name>_hi` holds the optional Hindi text of `<name>`.
Params = Mapping[str, str | int | None]


def format_param(params: Params, name: str, language: Language) -> str:
    value = select_translation(language, params[name], params.get(f"{name}_hi"))
    if value is None:
        return ""
    if name.endswith("date"):
        return format_date(date.fromisoformat(str(value)), "d MMMM", locale=language.value)
    if name == "amount":
        return f"₹{format_decimal(value, locale='en_IN')}"
    return str(value)


def render_template(code: str, language: Language, params: Params) -> tuple[str, str]:
    """Return the title, which never contains a line break, and the body."""
    values = {name: format_param(params, name, language) for name in params}
    title, body = MESSAGES[code][language].split("\n", 1)
    return " ".join(title.format(**values).split()), body.format(**values).strip()

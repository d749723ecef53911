"""Writes CSV files that open correctly in spreadsheet programs."""

import csv
from collections.abc import Iterable, Sequence
from io import StringIO
from typing import Any

from fastapi import Response

# A spreadsheet evaluates a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@")

# With CsvResponse as a route's `response_class`, OpenAPI would declare its errors as CSV too.
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}


class CsvResponse(Response):
    media_type = "text/csv"


def escape_cell(value: object) -> object:
    """Prefix an apostrophe to a string that would be evaluated. Numbers stay numbers."""
    is_formula = isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel misreads Hindi. None is empty."""
    buffer = StringIO()
    # Quoting keeps a cell whole where the spreadsheet also splits on semicolons or tabs.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(header)
    writer.writerows(map(escape_cell, row) for row in rows)
    return buffer.getvalue().encode("utf-8-sig")

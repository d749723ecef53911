"""Finds the table of sites in a CSV or XLSX file."""

import csv
from contextlib import suppress
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from charset_normalizer import from_bytes

from chamak.core.errors import DomainError, InvalidInputError, PayloadTooLargeError
from chamak.core.messages import Language
from chamak.site_import.limits import (
    MAX_COLUMN_COUNT,
    MAX_HEADER_ROW_NUMBER,
    MAX_ROW_COUNT,
    MAX_SCANNED_ROW_COUNT,
)
from chamak.site_import.vocabulary import FIELD_BY_HEADER, LABEL_TERMS, get_labels, normalize_term
from chamak.site_import.workbooks import Cell, Rows, read_sheets
from chamak.sites.schemas import SiteCreate

REQUIRED_FIELDS = [name for name, field in SiteCreate.model_fields.items() if field.is_required()]
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252"]
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected workbooks.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: list[str]
    # The `SiteCreate` field of each column, or None for an unknown column.
    fields: list[str | None]

    @property
    def missing_fields(self) -> list[str]:
        return [field for field in REQUIRED_FIELDS if field not in self.fields]


@dataclass(frozen=True)
class Table:
    header: Header
    # The non-empty rows, by their number in a spreadsheet program.
    rows: dict[int, list[Cell]]
    # None for a workbook.
    delimiter: str | None


def find_header(rows: Rows) -> Header:
    """Advance `rows` past the first complete header. Without one, return the closest match."""
    closest_header = Header(0, [], [])
    for row_number, row in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), 1):
        titles = [str(cell).strip() for cell in row[:MAX_COLUMN_COUNT]]
        fields = [FIELD_BY_HEADER.get(normalize_term(title)) for title in titles]
        header = Header(row_number, titles, fields)
        if not header.missing_fields:
            return header
        closest_header = min(closest_header, header, key=count_missing_fields)
    return closest_header


def count_missing_fields(header: Header) -> int:
    return len(header.missing_fields)


def check_header(header: Header, language: Language) -> None:
    labels = get_labels("columns", language)
    if header.missing_fields:
        columns = ", ".join(labels[field] for field in header.missing_fields)
        raise InvalidInputError("import_columns_missing", columns=columns)
    for field in labels:
        if header.fields.count(field) > 1:
            raise InvalidInputError("import_column_repeated", column=labels[field])


def is_label_row(texts: list[str]) -> bool:
    terms = (normalize_term(text) for text in texts if text)
    words = (term for term in terms if term and not term.isdigit())
    return next(words, None) in LABEL_TERMS and all(word in LABEL_TERMS for word in words)


def collect_rows(rows: Rows, header: Header) -> dict[int, list[Cell]]:
    """Skip empty rows, totals, units and repeats of the header."""
    collected_rows = {}
    for row_number, row in enumerate(rows, header.row_number + 1):
        texts = [str(cell).strip() for cell in row]
        has_content = any(normalize_term(text) for text in texts if text)
        if has_content and texts != header.titles and not is_label_row(texts):
            collected_rows[row_number] = row
        if row_number > MAX_SCANNED_ROW_COUNT or len(collected_rows) > MAX_ROW_COUNT:
            raise PayloadTooLargeError("import_too_many_rows", limit=MAX_ROW_COUNT)
    if not collected_rows:
        raise InvalidInputError("import_no_rows")
    return collected_rows


def read_csv_rows(text: str, delimiter: str, *, strict: bool) -> Rows:
    lines = StringIO(text, newline=None)
    row_count = 0
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            row_count += 1
            yield list(row)
    except csv.Error:
        raise InvalidInputError("import_quote_unbalanced", row=row_count + 1) from None


def decode_text(content: bytes) -> str:
    # The detector takes some valid UTF-8, such as "₹ shop", for Windows-1252. UTF-16 has NUL bytes.
    if b"\0" not in content:
        with suppress(UnicodeDecodeError):
            return content.decode("utf-8-sig")
    decoding = from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoding is None:
        raise InvalidInputError("import_file_unreadable")
    return str(decoding)


def read_csv_table(content: bytes, language: Language) -> Table:
    text = decode_text(content)
    # csv.Sniffer is misled by a title row and by decimal commas; the known headers are not.
    delimiter = min(
        DELIMITERS,
        key=lambda candidate: count_missing_fields(
            find_header(read_csv_rows(text, candidate, strict=False))
        ),
    )
    rows = read_csv_rows(text, delimiter, strict=True)
    header = find_header(rows)
    check_header(header, language)
    return Table(header, collect_rows(rows, header), delimiter)


def read_workbook_table(content: bytes, language: Language) -> Table:
    sheets = read_sheets(content)
    headers = {title: find_header(rows) for title, rows in sheets.items()}
    complete_titles = [title for title, header in headers.items() if not header.missing_fields]
    if len(complete_titles) > 1:
        raise InvalidInputError("import_several_sheets", sheets=", ".join(complete_titles))
    title, header = min(headers.items(), key=lambda item: count_missing_fields(item[1]))
    check_header(header, language)
    return Table(header, collect_rows(sheets[title], header), delimiter=None)


def read_table(content: bytes, language: Language) -> Table:
    """Select the format by `content`, because phones report unreliable names and media types."""
    if content.startswith(OLE_SIGNATURE):
        raise InvalidInputError("import_old_workbook")
    if not content.startswith(ZIP_SIGNATURE):
        return read_csv_table(content, language)
    try:
        return read_workbook_table(content, language)
    except DomainError:
        raise
    # openpyxl parses lazily, and a damaged file raises any of a dozen built-in exception types.
    except Exception as error:
        raise InvalidInputError("import_file_unreadable") from error

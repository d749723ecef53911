"""Reads the cells of an XLSX file, within limits on what it expands to."""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from openpyxl import load_workbook

from chamak.core.errors import InvalidInputError, PayloadTooLargeError
from chamak.site_import.limits import (
    MAX_COLUMN_COUNT,
    MAX_EXPANDED_BYTES,
    MAX_METADATA_TAG_COUNT,
    MAX_ROW_COUNT,
    MAX_SHEET_COUNT,
    MAX_XML_TAG_COUNT,
)

CELL_PART_PREFIXES = ("xl/worksheets/", "xl/sharedStrings", "xl/calcChain")

# A workbook's number is a Decimal, which needs no guess about separators.
Cell = str | Decimal
Rows = Iterator[list[Cell]]


def expand_archive(content: bytes) -> BytesIO:
    """Return an uncompressed copy. No part is read past its declared size, which can be false."""
    too_large_error = PayloadTooLargeError("import_workbook_too_large", limit=MAX_ROW_COUNT)
    expanded_content = BytesIO()
    tag_count = metadata_tag_count = 0
    with ZipFile(BytesIO(content)) as archive, ZipFile(expanded_content, "w") as expanded_archive:
        if sum(part.file_size for part in archive.infolist()) > MAX_EXPANDED_BYTES:
            raise too_large_error
        for part in archive.infolist():
            # zipfile cannot bound the output of the other methods, and XLSX does not allow them.
            if part.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise InvalidInputError("import_file_unreadable")
            part_content = archive.open(part).read(part.file_size)
            part_tag_count = part_content.count(b"<")
            tag_count += part_tag_count
            if not part.filename.startswith(CELL_PART_PREFIXES):
                metadata_tag_count += part_tag_count
            expanded_archive.writestr(part.filename, part_content)
    if tag_count > MAX_XML_TAG_COUNT or metadata_tag_count > MAX_METADATA_TAG_COUNT:
        raise too_large_error
    return expanded_content


def convert_value(value: object) -> Cell:
    if type(value) in (int, float):
        # A spreadsheet shows 15 significant digits; the rest is binary rounding error.
        return Decimal(f"{value:.15g}")
    return "" if value is None else str(value)


def convert_row(values: Sequence[object]) -> list[Cell]:
    """Drop the empty cells with which openpyxl pads a row to MAX_COLUMN_COUNT."""
    cell_count = len(values)
    while cell_count and values[cell_count - 1] is None:
        cell_count -= 1
    return [convert_value(value) for value in values[:cell_count]]


def read_sheets(content: bytes) -> dict[str, Rows]:
    """Return a lazy row iterator for each visible sheet, by the sheet's title."""
    workbook = load_workbook(expand_archive(content), read_only=True, data_only=True)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if len(sheets) > MAX_SHEET_COUNT:
        raise PayloadTooLargeError("import_workbook_too_large", limit=MAX_ROW_COUNT)
    rows_by_title: dict[str, Rows] = {}
    for sheet in sheets:
        # Some programs declare too small a range, which would drop rows.
        sheet.reset_dimensions()
        rows = sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
        rows_by_title[sheet.title] = map(convert_row, rows)
    return rows_by_title

"""Validates the rows of a file as sites, with the rules of `POST /sites`."""

import unicodedata
from dataclasses import dataclass
from functools import cache, partial
from hashlib import sha256

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from chamak.core.error_handlers import translate_validation_error
from chamak.core.errors import InvalidInputError
from chamak.core.messages import Language, translate_message
from chamak.site_import.cells import MAX_CELL_LENGTH, NUMBER_FIELDS, clean_text, convert_cell
from chamak.site_import.numbers import infer_decimal_mark
from chamak.site_import.schemas import RowError
from chamak.site_import.tables import Table, read_table
from chamak.site_import.vocabulary import get_labels
from chamak.site_import.workbooks import Cell
from chamak.sites.schemas import SiteCreate
from chamak.sites.service import check_gps_point, resolve_state

MAX_QUOTED_LENGTH = 60
PLAIN_PUNCTUATION = str.maketrans("‘’“”–—", "''\"\"--")


@dataclass(frozen=True)
class ParsedFile:
    # By `compute_site_key`, in the order of the file. Each site has its state.
    sites: dict[bytes, SiteCreate]
    row_count: int
    errors: list[RowError]
    ignored_columns: list[str]


def compute_site_key(name: str, address: str, pincode: str) -> bytes:
    """Sites with equal keys are duplicates. Case, spacing and the style of quotes do not count."""
    text = unicodedata.normalize("NFKC", f"{name}\0{address}\0{pincode}").casefold()
    return sha256("".join(text.translate(PLAIN_PUNCTUATION).split()).encode()).digest()


class RowParser:
    def __init__(self, table: Table, language: Language) -> None:
        self.table = table
        self.language = language
        header = table.header
        self.titles = get_labels("columns", language) | {
            field: title for field, title in zip(header.fields, header.titles, strict=True) if field
        }
        number_texts = {
            cell[:MAX_CELL_LENGTH]
            for row in table.rows.values()
            for field, cell in self.get_cells(row).items()
            if field in NUMBER_FIELDS and isinstance(cell, str)
        }
        decimal_mark = infer_decimal_mark(number_texts, table.delimiter)
        # Most columns repeat a few values.
        self.convert_cell = cache(
            partial(convert_cell, decimal_mark=decimal_mark, language=language)
        )

    def get_cells(self, row: list[Cell]) -> dict[str, Cell]:
        fields = self.table.header.fields
        return {field: cell for field, cell in zip(fields, row, strict=False) if field}

    def translate_error(self, error: InvalidInputError) -> str:
        return translate_message(error.code, self.language, **error.params)

    def validate_cells(self, cells: dict[str, Cell]) -> SiteCreate | dict[str, str]:
        """Return the site, or a message for each invalid field."""
        values, messages = {}, {}
        for field, cell in cells.items():
            try:
                if value := self.convert_cell(field, cell):
                    values[field] = value
            except InvalidInputError as error:
                messages[field] = self.translate_error(error)
        try:
            site = SiteCreate.model_validate(values)
            site.state = resolve_state(site.state, site.pincode)
            check_gps_point(site.lat, site.lng)
        except ValidationError as error:
            for detail in error.errors():
                message = translate_validation_error(detail, self.language)
                messages.setdefault(to_snake(str(detail["loc"][0])), message)
        except InvalidInputError as error:
            messages.setdefault(str(error.field), self.translate_error(error))
        return messages or site

    def parse_row(self, row_number: int, row: list[Cell]) -> SiteCreate | list[RowError]:
        # An unquoted delimiter inside a value shifts every later cell of a CSV row.
        if self.table.delimiter and any(map(clean_text, row[len(self.table.header.fields) :])):
            message = translate_message("import_extra_cells", self.language)
            return [RowError(row=row_number, message=message)]
        cells = self.get_cells(row)
        result = self.validate_cells(cells)
        if isinstance(result, SiteCreate):
            return result
        return [
            RowError(
                row=row_number,
                column=title,
                value=clean_text(cells.get(field, ""))[:MAX_QUOTED_LENGTH] or None,
                message=result[field],
            )
            for field, title in self.titles.items()
            if field in result
        ]


def parse_file(content: bytes, language: Language) -> ParsedFile:
    table = read_table(content, language)
    parser = RowParser(table, language)
    sites: dict[bytes, SiteCreate] = {}
    first_row_numbers: dict[bytes, int] = {}
    errors: list[RowError] = []
    for row_number, row in table.rows.items():
        result = parser.parse_row(row_number, row)
        if isinstance(result, list):
            errors += result
            continue
        key = compute_site_key(result.name, result.address, result.pincode)
        first_row_number = first_row_numbers.setdefault(key, row_number)
        first_site = sites.setdefault(key, result)
        if first_site != result.model_copy(
            update={"name": first_site.name, "address": first_site.address}
        ):
            message = translate_message("import_row_conflicts", language, row=first_row_number)
            errors.append(RowError(row=row_number, message=message))
    ignored_columns = [
        title[:MAX_QUOTED_LENGTH]
        for title, field in zip(table.header.titles, table.header.fields, strict=True)
        if title and not field
    ]
    return ParsedFile(sites, len(table.rows), errors, ignored_columns)

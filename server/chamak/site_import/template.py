"""The empty workbook that a customer fills in. Unlike CSV, it always saves Hindi intact."""

from functools import cache
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from chamak.core.messages import Language
from chamak.site_import.limits import MAX_ROW_COUNT
from chamak.site_import.tables import REQUIRED_FIELDS
from chamak.site_import.vocabulary import VOCABULARY, get_labels

REQUIRED_FILL = PatternFill("solid", fgColor="FFD500")
WIDE_FIELDS = {"name", "address", "access_notes"}


@cache
def build_template(language: Language) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.freeze_panes = "A2"
    for column_number, (field, label) in enumerate(get_labels("columns", language).items(), 1):
        letter = get_column_letter(column_number)
        sheet.column_dimensions[letter].width = 40 if field in WIDE_FIELDS else 20
        cell = sheet.cell(1, column_number, label)
        cell.font = Font(bold=True)
        if field in REQUIRED_FIELDS:
            cell.fill = REQUIRED_FILL
        if field in VOCABULARY:
            choices = ",".join(get_labels(field, language).values())
            dropdown = DataValidation(type="list", formula1=f'"{choices}"')
            dropdown.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
            sheet.add_data_validation(dropdown)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()

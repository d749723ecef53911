"""The page design that the invoice and the service report share. Lengths are in millimetres."""

import unicodedata
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from math import cos, pi, sin
from pathlib import Path

from babel.dates import format_date
from babel.numbers import format_currency
from fpdf import FPDF, XPos, YPos

from chamak.core.messages import Language

FONT_DIRECTORY = Path(__file__).parent / "fonts"
BASE_FONT = "NotoSans"
MARGIN = 16
COLUMN_GAP = 8
LINE_HEIGHT_PER_POINT = 0.53

TEXT_COLOR = "#1C1C1E"
MUTED_COLOR = "#66645C"
ACCENT_COLOR = "#FFD500"
ACCENT_TEXT_COLOR = "#7A5A00"
TINT_COLOR = "#FFF6D6"
RULE_COLOR = "#E2D8BE"


@dataclass(frozen=True)
class TextStyle:
    size: float
    is_bold: bool = False
    color: str = TEXT_COLOR


TITLE = TextStyle(20, is_bold=True)
HEADING = TextStyle(12, is_bold=True)
STRONG = TextStyle(10, is_bold=True)
BODY = TextStyle(10)
DETAIL = TextStyle(9, color=MUTED_COLOR)
LABEL = TextStyle(8.5, is_bold=True, color=ACCENT_TEXT_COLOR)

# An absent text is skipped.
Paragraph = tuple[str | None, TextStyle]


def format_paise(paise: int) -> str:
    return format_currency(Decimal(paise) / 100, "INR", locale="en_IN")


def format_long_date(value: date, language: Language = Language.EN) -> str:
    return format_date(value, "d MMMM y", locale=language)


def list_script_fonts(text: str) -> list[str]:
    """Return the font family of each Indian script that occurs in `text`."""
    scripts = {unicodedata.name(character, "").partition(" ")[0] for character in set(text)}
    families = [BASE_FONT + script.title() for script in sorted(scripts) if script]
    return [family for family in families if (FONT_DIRECTORY / f"{family}-Regular.ttf").exists()]


class Document(FPDF):
    def __init__(self, title: str, reference: str, source_text: str) -> None:
        """`source_text` holds all the text to be drawn, and selects which fonts are loaded."""
        super().__init__(format="A4")
        self._reference = reference
        self.set_title(f"{title} {reference}")
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 6)
        self.c_margin = 0
        # Otherwise "{nb}" in a user's text becomes the page count.
        self.alias_nb_pages("")
        script_fonts = list_script_fonts(title + source_text)
        for family in [BASE_FONT, *script_fonts]:
            for path in FONT_DIRECTORY.glob(f"{family}-*.ttf"):
                self.add_font(family, "B" if path.stem.endswith("Bold") else "", path)
        self.set_fallback_fonts(script_fonts, exact_match=False)
        # Without shaping, Indian scripts are drawn with their vowel signs out of order.
        self.set_text_shaping(bool(script_fonts))
        self.add_page()
        self._draw_masthead(title)

    def footer(self) -> None:
        self.set_y(-MARGIN)
        self.write_paragraph(f"{self._reference} · {self.page_no()}", DETAIL, align="C")

    def write_paragraph(
        self, text: str, style: TextStyle, *, width: float = 0, align: str = "L"
    ) -> None:
        self.set_font(BASE_FONT, "B" if style.is_bold else "", style.size)
        self.set_text_color(style.color)
        line_height = style.size * LINE_HEIGHT_PER_POINT
        self.multi_cell(width, line_height, text, align=align, new_x=XPos.LEFT, new_y=YPos.NEXT)

    def write_columns(self, *columns: list[Paragraph]) -> None:
        """Write equal columns side by side. They must fit on the current page."""
        width = (self.epw - COLUMN_GAP * (len(columns) - 1)) / len(columns)
        top = bottom = self.y
        for index, paragraphs in enumerate(columns):
            self.set_xy(MARGIN + index * (width + COLUMN_GAP), top)
            for text, style in paragraphs:
                if text:
                    self.write_paragraph(" ".join(text.split()), style, width=width)
            bottom = max(bottom, self.y)
        self.set_y(bottom)

    def write_value_row(self, label: str, value: str, style: TextStyle, *, indent: float) -> None:
        top = self.y
        self.write_paragraph(value, style, align="R")
        self.set_xy(MARGIN + indent, top)
        self.write_paragraph(label, style)
        self.ln(1.5)

    def draw_rule(self) -> None:
        self.ln(5)
        self.set_draw_color(RULE_COLOR)
        self.set_line_width(0.25)
        self.line(MARGIN, self.y, MARGIN + self.epw, self.y)
        self.ln(5)

    def reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def _draw_masthead(self, title: str) -> None:
        size = 12
        center = MARGIN + size / 2
        self.set_fill_color(ACCENT_COLOR)
        self.rect(MARGIN, MARGIN, size, size, "F", round_corners=True, corner_radius=3.4)
        self.set_fill_color(TEXT_COLOR)
        self.circle(center, center, 1.8, "F")
        self.set_draw_color(TEXT_COLOR)
        self.set_line_width(0.6)
        for index in range(8):
            x, y = cos(index * pi / 4), sin(index * pi / 4)
            self.line(center + 2.7 * x, center + 2.7 * y, center + 3.6 * x, center + 3.6 * y)
        for text, align in (("Chamak", "L"), (title, "R")):
            self.set_xy(MARGIN + size + 3, MARGIN + 0.7)
            self.write_paragraph(text, TITLE, align=align)
        self.ln(2)
        self.draw_rule()

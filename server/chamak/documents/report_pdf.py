"""Draws a service report, in the reader's language."""

from io import BytesIO
from itertools import zip_longest

from chamak.documents.layout import (
    BODY,
    COLUMN_GAP,
    DETAIL,
    HEADING,
    LABEL,
    MARGIN,
    STRONG,
    Document,
    TextStyle,
    format_long_date,
)
from chamak.documents.rendering import ReportContent

PHOTO_HEIGHT = 60
RESULT_COLUMN_WIDTH = 30
PASSED = TextStyle(10, is_bold=True, color="#256B25")
FAILED = TextStyle(10, is_bold=True, color="#A82C1C")


def start_section(document: Document, title: str, min_height: float = 20) -> None:
    if document.will_page_break(min_height + 20):
        document.add_page()
    else:
        document.draw_rule()
    document.write_paragraph(title, HEADING)
    document.ln(2)


def write_summary(document: Document, content: ReportContent) -> None:
    booking = content.booking
    address = f"{booking.site_access.address} {booking.pincode}" if booking.site_access else None
    document.write_columns(
        [
            (content.translate_label("service"), LABEL),
            (booking.service_name, STRONG),
            (format_long_date(booking.date, content.language), BODY),
            (f"{booking.reference} · {booking.capacity_kw.normalize():f} kW", DETAIL),
        ],
        [(content.translate_label("site"), LABEL), (booking.site_name, STRONG), (address, BODY)],
        [(content.translate_label("provider"), LABEL), (booking.provider_name or "–", STRONG)],
    )


def write_checklist(document: Document, content: ReportContent) -> None:
    start_section(document, content.translate_label("checklist"))
    for answer in content.report.checklist:
        document.reserve_height(12)
        top = document.y
        result = content.translate_label("passed" if answer.ok else "failed")
        document.write_paragraph(result, PASSED if answer.ok else FAILED, align="R")
        document.set_y(top)
        document.write_paragraph(answer.item, BODY, width=document.epw - RESULT_COLUMN_WIDTH)
        document.ln(1)


def write_photo_labels(document: Document, content: ReportContent) -> None:
    document.write_columns(
        [(content.translate_label("before"), LABEL)], [(content.translate_label("after"), LABEL)]
    )


def write_photos(document: Document, content: ReportContent) -> None:
    """Put each before photo beside the after photo with the same index."""
    start_section(document, content.translate_label("photos"), PHOTO_HEIGHT + 8)
    write_photo_labels(document, content)
    width = (document.epw - COLUMN_GAP) / 2
    for pair in zip_longest(content.before_photos, content.after_photos):
        if document.will_page_break(PHOTO_HEIGHT):
            document.add_page()
            write_photo_labels(document, content)
        for index, photo in enumerate(pair):
            if photo:
                left = MARGIN + index * (width + COLUMN_GAP)
                document.image(
                    BytesIO(photo), left, document.y, width, PHOTO_HEIGHT, keep_aspect_ratio=True
                )
        document.ln(PHOTO_HEIGHT + 3)


def draw_report(content: ReportContent) -> bytes:
    booking, report = content.booking, content.report
    title = content.translate_label("title")
    document = Document(title, booking.reference, booking.model_dump_json())
    write_summary(document, content)
    for label, text in (("issues", report.issues), ("notes", report.notes)):
        if text:
            start_section(document, content.translate_label(label))
            document.write_paragraph(text, BODY)
    write_checklist(document, content)
    if content.before_photos or content.after_photos:
        write_photos(document, content)
    return bytes(document.output())

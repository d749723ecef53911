"""A rendered document, and its HTTP response."""

from dataclasses import dataclass
from typing import Any

from fastapi import Response

PDF_MEDIA_TYPE = "application/pdf"
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
}


@dataclass(frozen=True)
class PdfFile:
    # ASCII without quotes, because it is written into a header.
    name: str
    content: bytes


def build_pdf_response(file: PdfFile) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file.name}"'}
    return Response(file.content, media_type=PDF_MEDIA_TYPE, headers=headers)

"""Serves a stored file in chunks, with HTTP Range support."""

import re
from collections.abc import AsyncIterator

from fastapi import Response
from fastapi.responses import StreamingResponse

from chamak.core.storage import Storage
from chamak.uploads.models import Upload

CHUNK_BYTES = 512 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


def parse_range_header(header: str, byte_count: int) -> range | None:
    """Return the requested offsets, which are empty when the range is unsatisfiable.

    None means the whole file: RFC 9110 lets a server ignore an invalid or multipart range.
    """
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last = match.groups()
    if not first:
        return range(max(byte_count - int(last), 0), byte_count) if last else None
    if not last:
        return range(int(first), byte_count)
    if int(last) < int(first):
        return None
    return range(int(first), min(int(last) + 1, byte_count))


async def stream_upload(storage: Storage, upload: Upload, range_header: str) -> Response:
    requested_offsets = parse_range_header(range_header, upload.byte_count)
    offsets = range(upload.byte_count) if requested_offsets is None else requested_offsets
    if not offsets:
        return Response(status_code=416, headers={"Content-Range": f"bytes */{upload.byte_count}"})

    async def read_chunk(start: int) -> bytes:
        end = min(start + CHUNK_BYTES, offsets.stop)
        return await storage.read_file(upload.file_key, start, end)

    # Read before the headers are sent, so that a storage failure is an error response.
    first_chunk = await read_chunk(offsets.start)

    async def iterate_chunks() -> AsyncIterator[bytes]:
        yield first_chunk
        for start in offsets[CHUNK_BYTES::CHUNK_BYTES]:
            yield await read_chunk(start)

    headers = {"Accept-Ranges": "bytes", "Content-Length": str(len(offsets))}
    if requested_offsets:
        headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{upload.byte_count}"
    status_code = 206 if requested_offsets else 200
    return StreamingResponse(iterate_chunks(), status_code, headers, upload.content_type)

"""Recognises an MP4 file by its top-level boxes, without decoding or loading it."""

import struct
from typing import BinaryIO

BOX_HEADER = struct.Struct(">I4s")
LARGE_BOX_SIZE = struct.Struct(">Q")
MAX_BOX_COUNT = 10_000
REQUIRED_BOX_TYPES = {b"moov", b"mdat"}
# QuickTime, HEIF and M4A files share the box structure, and differ in their major brand.
VIDEO_BRAND_PREFIXES = (b"iso", b"mp4", b"avc1", b"M4V", b"dash", b"MSNV", b"XAVC")


def read_box_types(file: BinaryIO, byte_count: int) -> set[bytes]:
    """Return an empty set unless the boxes add up to exactly `byte_count`."""
    box_types: set[bytes] = set()
    offset = 0
    for _ in range(MAX_BOX_COUNT):
        if offset == byte_count:
            return box_types
        file.seek(offset)
        header = file.read(BOX_HEADER.size + LARGE_BOX_SIZE.size)
        try:
            size, box_type = BOX_HEADER.unpack_from(header)
            if size == 1:
                (size,) = LARGE_BOX_SIZE.unpack_from(header, BOX_HEADER.size)
        except struct.error:
            break
        # A size of 0 extends the box to the end of the file.
        size = size or byte_count - offset
        if not BOX_HEADER.size <= size <= byte_count - offset:
            break
        box_types.add(box_type)
        offset += size
    return set()


def is_mp4_video(file: BinaryIO, byte_count: int) -> bool:
    """Leaves `file` at offset 0."""
    header = file.read(12)
    is_video = (
        header[4:8] == b"ftyp"
        and header[8:].startswith(VIDEO_BRAND_PREFIXES)
        and read_box_types(file, byte_count) >= REQUIRED_BOX_TYPES
    )
    file.seek(0)
    return is_video

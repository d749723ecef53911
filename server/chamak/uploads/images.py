"""Re-encodes an uploaded image as an upright JPEG without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

from chamak.core.errors import InvalidInputError

MAX_MEGAPIXELS = 60
MAX_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 80
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]

register_heif_opener()


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    thumbnail: bytes


def encode_jpeg(image: Image.Image, max_edge_pixels: int) -> bytes:
    """Shrink `image` in place to `max_edge_pixels`, and encode it."""
    image.thumbnail((max_edge_pixels, max_edge_pixels))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        pixels = image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    # A new canvas carries no metadata, and gives transparent pixels a white background.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # On the original, exif_transpose would rewrite every EXIF tag, and fail on a malformed one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)


def normalize_image(file: BinaryIO) -> EncodedImage:
    try:
        image = decode_image(file)
        content = encode_jpeg(image, MAX_EDGE_PIXELS)
        return EncodedImage(content, thumbnail=encode_jpeg(image, THUMBNAIL_EDGE_PIXELS))
    except Image.DecompressionBombError:
        raise InvalidInputError("image_too_large", field="file", limit=MAX_MEGAPIXELS) from None
    except (OSError, ValueError, EOFError, IndexError, SyntaxError):
        raise InvalidInputError("image_unreadable", field="file") from None

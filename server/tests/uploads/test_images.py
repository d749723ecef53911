from io import BytesIO

import pytest
from PIL import ExifTags, Image

from chamak.core.errors import InvalidInputError
from chamak.uploads.images import normalize_image
from dev.pictures import create_roof_photo


def encode_image(image, image_format, **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    file.seek(0)
    return file


def decode_stored_image(file):
    return Image.open(BytesIO(normalize_image(file).content))


def get_refusal_code(file):
    with pytest.raises(InvalidInputError) as refusal:
        normalize_image(file)
    return refusal.value.code


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_accepted_format_is_stored_as_jpeg(image_format):
    file = encode_image(Image.new("RGB", (64, 48)), image_format)

    assert decode_stored_image(file).format == "JPEG"


def test_long_edge_shrinks_to_1600_pixels():
    file = encode_image(Image.new("RGB", (3200, 2400)), "JPEG")

    assert decode_stored_image(file).size == (1600, 1200)


def test_transparent_pixels_become_white():
    file = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_stored_image(file).getpixel((0, 0)) == (255, 255, 255)


def test_gps_position_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"
    file = encode_image(Image.new("RGB", (64, 48)), "JPEG", exif=exif)

    assert dict(decode_stored_image(file).getexif()) == {}


def test_photo_with_malformed_exif_tag_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Gives the text of Make (0x010F) to WhitePoint (0x013E), which must be numeric.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x3e")
    file = encode_image(Image.new("RGB", (64, 48)), "JPEG", exif=malformed_exif)

    assert decode_stored_image(file).size == (48, 64)


def test_image_of_60_megapixels_is_accepted():
    file = encode_image(Image.new("L", (10_000, 6_000)), "JPEG")

    assert decode_stored_image(file).size == (1600, 960)


def test_image_over_60_megapixels_is_refused():
    file = encode_image(Image.new("1", (10_000, 6_001)), "PNG")

    assert get_refusal_code(file) == "image_too_large"


def test_image_too_narrow_for_a_thumbnail_is_refused():
    file = encode_image(Image.new("RGB", (3000, 1)), "PNG")

    assert get_refusal_code(file) == "image_unreadable"


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"%PDF-1.7\n", b"<svg xmlns='http://www.w3.org/2000/svg'/>", b"\xff\xd8\xff"],
)
def test_non_image_is_refused(content):
    assert get_refusal_code(BytesIO(content)) == "image_unreadable"


def test_truncated_jpeg_is_refused():
    file = BytesIO(create_roof_photo(is_dusty=True)[:5000])

    assert get_refusal_code(file) == "image_unreadable"

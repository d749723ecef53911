"""Draws the pictures of the sample data."""

from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 1200, 800
PANEL_WIDTH, PANEL_HEIGHT, PANEL_SLANT = 330, 270, 70
CELL_COLUMN_COUNT, CELL_ROW_COUNT = 3, 4
DUST_COLOR = "#B5A484"

Point = tuple[float, float]


def encode_picture(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def draw_panel(draw: ImageDraw.ImageDraw, left: int, top: int) -> None:
    def project_point(x: float, y: float) -> Point:
        return left + x * PANEL_WIDTH + (1 - y) * PANEL_SLANT, top + y * PANEL_HEIGHT

    def build_outline(x0: float, y0: float, x1: float, y1: float) -> list[Point]:
        return [project_point(x, y) for x, y in ((x0, y0), (x1, y0), (x1, y1), (x0, y1))]

    draw.polygon(build_outline(-0.025, -0.03, 1.025, 1.03), fill="#E8ECF2")
    for row in range(CELL_ROW_COUNT):
        for column in range(CELL_COLUMN_COUNT):
            x, y = column / CELL_COLUMN_COUNT, row / CELL_ROW_COUNT
            cell = build_outline(x + 0.008, y + 0.01, x + 0.325, y + 0.24)
            draw.polygon(cell, fill="#44619B" if row + column < 2 else "#22407C")


def draw_roof(*, is_dusty: bool) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), "#CDBB9C")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, WIDTH, 130), fill="#BFE0F7")
    for top in (190, 510):
        for left in range(-150, WIDTH, PANEL_WIDTH + 40):
            draw_panel(draw, left, top)
    if not is_dusty:
        return image
    random = Random(1)
    for _ in range(70):
        x, y, size = random.randrange(WIDTH), random.randrange(190, HEIGHT), random.randrange(4, 16)
        draw.ellipse((x, y, x + size * 1.6, y + size), fill="#F2EEE2")
    return Image.blend(image, Image.new("RGB", image.size, DUST_COLOR), 0.62)


@cache
def create_blank_photo() -> bytes:
    return encode_picture(Image.new("RGB", (64, 48), "white"))


@cache
def create_roof_photo(*, is_dusty: bool) -> bytes:
    return encode_picture(draw_roof(is_dusty=is_dusty))


@cache
def create_id_card_photo() -> bytes:
    image = Image.new("RGB", (1000, 640), "#E4DDC8")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((50, 50, 950, 590), 36, fill="white")
    draw.text((100, 90), "SAMPLE ID CARD", fill="#22407C", font_size=56)
    draw.rounded_rectangle((100, 200, 330, 480), 20, fill="#DCE6F5")
    draw.ellipse((165, 245, 265, 345), fill="#44619B")
    draw.pieslice((125, 365, 305, 595), 180, 360, fill="#44619B")
    for top, width in ((220, 460), (290, 330), (360, 400)):
        draw.rounded_rectangle((380, top, 380 + width, top + 28), 14, fill="#EFECE1")
    draw.text((380, 430), "XXXX XXXX 0000", fill="#1C1C1E", font_size=48)
    return encode_picture(image)

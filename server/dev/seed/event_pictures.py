"""Draws the pictures of the seeded events."""

import math
from collections.abc import Callable
from io import BytesIO

from PIL import Image, ImageDraw

Drawing = Callable[[ImageDraw.ImageDraw], None]

WIDTH, HEIGHT = 1200, 900


def draw_pump(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 0, WIDTH, 640), "#D9DEE2")
    draw.rectangle((0, 640, WIDTH, HEIGHT), "#5E8272")
    draw.rectangle((200, 660, 1000, 730), "#8D9399")
    draw.rectangle((0, 500, 300, 580), "#2F7D5B")
    draw.rectangle((350, 0, 440, 420), "#2F7D5B")
    draw.rectangle((320, 330, 470, 360), "#24604A")
    draw.ellipse((290, 170, 500, 215), outline="#C0392B", width=16)
    draw.rectangle((500, 510, 620, 570), "#E0B030")
    draw.ellipse((255, 390, 535, 670), "#1F5FA8", "#174A84", 14)
    draw.ellipse((350, 485, 440, 575), "#174A84")
    draw.rounded_rectangle((600, 410, 960, 660), 40, "#2B74C4")
    draw.rounded_rectangle((710, 350, 840, 420), 10, "#174A84")
    for y in range(445, 640, 32):
        draw.line((635, y, 925, y), "#174A84", 9)


def draw_gauge(draw: ImageDraw.ImageDraw) -> None:
    def get_dial_position(fraction: float, radius: int) -> tuple[float, float]:
        angle = math.radians(135 + 270 * fraction)
        return 600 + radius * math.cos(angle), 390 + radius * math.sin(angle)

    draw.rectangle((0, 0, WIDTH, HEIGHT), "#B8C2C8")
    draw.rectangle((0, 770, WIDTH, HEIGHT), "#2F7D5B")
    draw.rectangle((555, 660, 645, 780), "#B08D3C")
    draw.ellipse((300, 90, 900, 690), "#F7F7F2", "#59626A", 28)
    for index in range(31):
        inner_radius = 215 if index % 5 == 0 else 238
        draw.line(
            (get_dial_position(index / 30, inner_radius), get_dial_position(index / 30, 260)), "#222", 5
        )
    for index in range(7):
        draw.text(get_dial_position(index / 6, 170), f"{index / 10:g}", "#222", anchor="mm", font_size=42)
    draw.text((600, 560), "MPa", "#222", anchor="mm", font_size=44)
    draw.line((get_dial_position(0.36, -50), get_dial_position(0.36, 225)), "#C0392B", 12)
    draw.ellipse((575, 365, 625, 415), "#222")


def draw_screen_channel(draw: ImageDraw.ImageDraw) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), "#7FA866")
    draw.polygon(((300, 0), (900, 0), (1130, HEIGHT), (70, HEIGHT)), "#B9B6AC")
    draw.polygon(((390, 0), (810, 0), (990, HEIGHT), (210, HEIGHT)), "#557F83")
    for y in range(640, HEIGHT, 70):
        draw.arc((380, y, 820, y + 60), 20, 160, "#8FB5B6", 6)
    for index in range(13):
        draw.line((380 + index * 37, 190, 300 + index * 50, 600), "#D5DADF", 13)
    draw.line((350, 200, 850, 200), "#7D858C", 28)
    draw.line((290, 500, 910, 500), "#7D858C", 22)


def render_picture(drawing: Drawing) -> BytesIO:
    image = Image.new("RGB", (WIDTH, HEIGHT))
    drawing(ImageDraw.Draw(image))
    content = BytesIO()
    image.save(content, "JPEG", quality=85)
    return content

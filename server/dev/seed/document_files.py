"""Draws the sample documents. Their content is fictional."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

INK = "#0F172A"
BLUE = "#1E40AF"
WATER = "#DBEAFE"
GREEN = "#047857"
BROWN = "#92400E"

# Pillow's built-in font has no Chinese glyphs, so the drawn documents are in English.
TANKS = [
    ("T-101", "Screen well"),
    ("T-102", "Equalization"),
    ("T-103", "Anoxic"),
    ("T-104", "Aerobic"),
    ("T-105", "Settling"),
    ("T-106", "Disinfection"),
]
MANUAL_PAGES = {
    "1  Before you start": [
        "Lock out the pump in the app and at the panel.",
        "Ventilate the wet well and test the air.",
        "Check that the discharge valve is open.",
        "Measure the insulation resistance of the motor.",
        "Never lift the pump by its cable.",
    ],
    "2  Finding a fault": [
        "High current: clear rags from the impeller.",
        "Low flow: check the check valve and the rotation.",
        "Frequent starts: clean the level sensor.",
        "Leak alarm: replace the mechanical seal.",
        "Record the work as a repair event.",
    ],
}


def draw_text(
    draw: ImageDraw.ImageDraw,
    position: tuple[int, int],
    text: str,
    size: int,
    color: str = INK,
    anchor: str = "lm",
) -> None:
    draw.text(position, text, fill=color, font=ImageFont.load_default(size), anchor=anchor)


def draw_pipe(draw: ImageDraw.ImageDraw, points: list[tuple[int, int]], color: str) -> None:
    """Draw a pipe that ends in an arrow. Its last segment must point down or right."""
    draw.line(points, fill=color, width=6, joint="curve")
    (previous_x, _), (x, y) = points[-2:]
    if x == previous_x:
        draw.polygon([(x, y), (x - 14, y - 24), (x + 14, y - 24)], fill=color)
    else:
        draw.polygon([(x, y), (x - 24, y - 14), (x - 24, y + 14)], fill=color)


def draw_process_diagram() -> BytesIO:
    image = Image.new("RGB", (1400, 1900), "white")
    draw = ImageDraw.Draw(image)
    draw.rectangle((30, 30, 1370, 1870), outline=INK, width=4)
    draw_text(draw, (700, 70), "Influent", 34, BLUE, "mm")
    for index, (tag, name) in enumerate(TANKS):
        top = 170 + index * 240
        draw_pipe(draw, [(700, top - 70), (700, top)], BLUE)
        draw.rectangle((480, top + 30, 920, top + 170), fill=WATER)
        draw.rectangle((480, top, 920, top + 170), outline=INK, width=5)
        draw_text(draw, (700, top + 80), name, 48, INK, "mm")
        draw_text(draw, (700, top + 132), tag, 30, BLUE, "mm")
    draw_pipe(draw, [(700, 1540), (700, 1610)], BLUE)
    draw_text(draw, (700, 1645), "Effluent", 34, BLUE, "mm")
    draw_pipe(draw, [(480, 1230), (150, 1230), (150, 740), (480, 740)], BROWN)
    draw_text(draw, (170, 705), "Return sludge", 32, BROWN)
    draw.ellipse((220, 925, 340, 1045), outline=GREEN, width=5)
    draw_text(draw, (280, 985), "B-101", 30, GREEN, "mm")
    draw_pipe(draw, [(340, 985), (480, 985)], GREEN)
    draw_pipe(draw, [(920, 985), (1200, 985), (1200, 610), (860, 610), (860, 650)], BLUE)
    draw_text(draw, (945, 950), "Internal recycle", 32, BLUE)
    draw.rectangle((30, 1720, 1370, 1870), outline=INK, width=4)
    draw_text(draw, (70, 1775), "A/O process flow diagram", 50)
    draw_text(draw, (70, 1832), "Village wastewater station, 50 t/d. Not to scale.", 30)
    content = BytesIO()
    image.save(content, "PNG")
    return content


def draw_manual_page(heading: str, steps: list[str]) -> Image.Image:
    page = Image.new("RGB", (1240, 1754), "white")
    draw = ImageDraw.Draw(page)
    draw.rectangle((0, 0, 1240, 240), fill=BLUE)
    draw_text(draw, (100, 120), "Submersible pump field manual", 68, "white")
    draw_text(draw, (100, 380), heading, 60, BLUE)
    for index, step in enumerate(steps):
        y = 530 + index * 130
        draw.rectangle((100, y - 20, 140, y + 20), outline=INK, width=3)
        draw_text(draw, (175, y), step, 42)
    return page


def draw_pump_manual() -> BytesIO:
    first_page, *other_pages = (draw_manual_page(heading, steps) for heading, steps in MANUAL_PAGES.items())
    content = BytesIO()
    first_page.save(content, "PDF", resolution=150, save_all=True, append_images=other_pages)
    return content

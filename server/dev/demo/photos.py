"""Draws the demo photos, as rooms in one-point perspective."""

from io import BytesIO
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageFont, ImageOps

WIDTH, HEIGHT = SIZE = (1280, 960)
VANISHING_X, VANISHING_Y = (600, 430)
LEFT, TOP, RIGHT, BOTTOM = (300, 190, 960, 620)
# A scale of the back wall at which its corners lie outside the image.
NEAR_SCALE = 4

Position = tuple[float, float]


def project_position(x: float, y: float, scale: float) -> Position:
    """Return the image position of a back wall position that is `scale` times nearer."""
    return (VANISHING_X + (x - VANISHING_X) * scale, VANISHING_Y + (y - VANISHING_Y) * scale)


def project_edge(
    start: Position, end: Position, far_scale: float, near_scale: float
) -> list[Position]:
    """Return the surface that an edge of the back wall sweeps between two scales."""
    return [
        project_position(*start, far_scale),
        project_position(*end, far_scale),
        project_position(*end, near_scale),
        project_position(*start, near_scale),
    ]


def draw_room(
    back_color: str, side_color: str, floor_color: str, ceiling_color: str
) -> Image.Image:
    image = Image.new("RGB", SIZE, side_color)
    draw = ImageDraw.Draw(image)
    draw.rectangle((LEFT, TOP, RIGHT, BOTTOM), back_color)
    draw.polygon(project_edge((LEFT, TOP), (RIGHT, TOP), 1, NEAR_SCALE), ceiling_color)
    draw.polygon(project_edge((LEFT, BOTTOM), (RIGHT, BOTTOM), 1, NEAR_SCALE), floor_color)
    return image


def draw_warehouse() -> Image.Image:
    image = draw_room("#a9b0b3", "#8b9498", "#96928a", "#5e666b")
    draw = ImageDraw.Draw(image)
    for x in range(LEFT, RIGHT, 14):
        draw.line((x, TOP, x, BOTTOM), "#959da1", 4)
    frame = [(LEFT, BOTTOM), (LEFT, TOP), (RIGHT, TOP), (RIGHT, BOTTOM)]
    for scale in (1, 1.18, 1.42, 1.76):
        draw.line([project_position(*item, scale) for item in frame], "#394248", round(10 * scale))
        for x in (440, 760):
            draw.polygon(project_edge((x, TOP), (x + 50, TOP), scale * 1.05, scale * 1.13), "white")
    return image


def draw_warning_sign(draw: ImageDraw.ImageDraw, x: int, y: int) -> None:
    draw.rectangle((x + 124, y + 170, x + 136, HEIGHT), "#3b3b3b")
    draw.rectangle((x, y, x + 260, y + 180), "#f6f4ee")
    draw.rectangle((x + 8, y + 8, x + 252, y + 72), "#c0261f")
    draw.text((x + 130, y + 40), "DANGER", "white", ImageFont.load_default(48), anchor="mm")
    for offset, text in ((105, "FUMIGATION"), (146, "DO NOT ENTER")):
        draw.text((x + 130, y + offset), text, "black", ImageFont.load_default(30), anchor="mm")


def draw_grain_store() -> Image.Image:
    image = draw_warehouse()
    random = Random(0)
    texture = Image.frombytes("L", (320, 320), random.randbytes(320 * 320)).resize(SIZE)
    shading = Image.linear_gradient("L").rotate(-90).resize(SIZE)
    grain = ImageOps.colorize(Image.blend(texture, shading, 0.55), "#74501f", "#f3d48f")
    ridge = [
        (0, 690),
        (210, 570),
        (400, 452),
        (490, 424),
        (570, 446),
        (700, 508),
        (810, 478),
        (900, 506),
        (1090, 620),
        (WIDTH, 730),
    ]
    mask = Image.new("L", SIZE)
    ImageDraw.Draw(mask).polygon([*ridge, (WIDTH, 860), (760, 905), (330, 890), (0, 840)], 255)
    image.paste(grain, mask=mask.filter(ImageFilter.GaussianBlur(3)))
    draw = ImageDraw.Draw(image)
    for x, y in ((330, 600), (520, 490), (760, 620)):
        draw.line((x, y - 90, x, y), "#e5e8ea", 7)
        draw.line(
            [(x, y - 90), (x - 40, y + 20), (x - 130, y + 150), (120, HEIGHT)],
            "#1f62b5",
            4,
            "curve",
        )
    draw_warning_sign(draw, 930, 590)
    return image


def draw_sheeted_stack() -> Image.Image:
    image = draw_warehouse()
    draw = ImageDraw.Draw(image)
    draw.polygon([(170, 850), (900, 850), (990, 700), (600, 660)], "#65625d")
    draw.polygon([(260, 400), (400, 345), (860, 345), (780, 400)], "#7cabdb")
    draw.polygon([(780, 400), (860, 345), (900, 690), (820, 820)], "#27598f")
    draw.polygon([(260, 400), (780, 400), (820, 820), (215, 820)], "#3877b8")
    random = Random(0)
    for x in range(285, 770, 38):
        end_x = x + random.randint(-45, 45)
        draw.polygon([(x, 402), (end_x, 820), (end_x + 13, 820)], "#2e68a5")
        draw.line((x, 402, end_x, 820), "#5b93cc", 2)
    for x in range(190, 820, 92):
        draw.rounded_rectangle((x, 802, x + 96, 842), 20, "#c8a23f", "#8a6d22", 3)
    draw_warning_sign(draw, 950, 560)
    return image


def draw_heated_bedroom() -> Image.Image:
    image = draw_room("#e4dac7", "#cfc3ad", "#7c6b5e", "#efebe2")
    draw = ImageDraw.Draw(image)
    draw.rectangle((720, 250, 900, 470), "#dcecf7", "white", 10)
    draw.line((810, 250, 810, 470), "white", 8)
    for x in (690, 704, 718, 890, 904, 918):
        draw.rectangle((x, 232, x + 14, 540), "#60798a", "#4c6372", 2)
    draw.rounded_rectangle((340, 420, 640, 620), 12, "#5a3d29")
    draw.polygon(project_edge((350, 530), (630, 530), 1, 1.9), "#f4f2ec")
    mattress_end = [project_position(350, 530, 1.9), project_position(630, 575, 1.9)]
    draw.rectangle([project_position(354, 570, 1.9), project_position(626, BOTTOM, 1.9)], "#46301f")
    draw.rectangle(mattress_end, "#d9d6cd")
    for x in (365, 500):
        draw.rounded_rectangle((x, 492, x + 118, 545), 22, "white", "#cfccc4", 2)
    draw.ellipse((790, 830, 1100, 900), "#584b42")
    draw.line([(1040, 820), (1130, 880), (1170, HEIGHT)], "#1c1c1c", 9, "curve")
    draw.rounded_rectangle((820, 600, 1060, 865), 22, "#d2561d", "#933a12", 5)
    draw.circle((940, 750), 92, "#232323")
    for radius in range(14, 92, 15):
        draw.circle((940, 750), radius, outline="#8c8c8c", width=3)
    draw.rectangle((890, 614, 990, 648), "#161616")
    draw.text((940, 631), "56.0", "#ff6a4d", ImageFont.load_default(28), anchor="mm")
    return image


def encode_photo(image: Image.Image) -> bytes:
    """Return `image` as a JPEG with a camera's vignette, blur and sensor noise."""
    vignette = ImageOps.colorize(Image.radial_gradient("L").resize(SIZE), "white", "#8c8478")
    photo = ImageChops.multiply(image, vignette).filter(ImageFilter.GaussianBlur(1.2))
    photo = ImageChops.overlay(photo, Image.effect_noise(SIZE, 7).convert("RGB"))
    output = BytesIO()
    photo.save(output, "JPEG")
    return output.getvalue()

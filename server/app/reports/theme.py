"""The report's page size, fonts and colors. The colors are those of the app's light theme."""

from dataclasses import dataclass
from pathlib import Path

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

# All lengths in the reports package are in PDF points.
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 42
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
GAP = 10
CORNER_RADIUS = 6

PRIMARY = HexColor("#085CA7")
PRIMARY_TINT = HexColor("#E4EFFA")
BACKGROUND = HexColor("#F1F3F7")
SURFACE = HexColor("#FFFFFF")
BORDER = HexColor("#DDE2EA")
STRONG_BORDER = HexColor("#8793A1")
TEXT_PRIMARY = HexColor("#121820")
TEXT_SECONDARY = HexColor("#55606E")
SUCCESS = HexColor("#0B6B2B")
WARNING = HexColor("#8A4B00")
DANGER = HexColor("#B3202F")

REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONTS = {name: TTFont(name, FONT_DIRECTORY / f"{name}.ttf") for name in (REGULAR_FONT, BOLD_FONT)}
SUPPORTED_CHARACTERS = frozenset(map(chr, FONTS[REGULAR_FONT].face.charToGlyph))

for font in FONTS.values():
    registerFont(font)


@dataclass(frozen=True)
class Tone:
    foreground: Color
    background: Color


NEUTRAL_TONE = Tone(TEXT_PRIMARY, BACKGROUND)
SUCCESS_TONE = Tone(SUCCESS, HexColor("#E1F3E6"))
WARNING_TONE = Tone(WARNING, HexColor("#FFF0D4"))
DANGER_TONE = Tone(DANGER, HexColor("#FCE6E8"))


@dataclass(frozen=True, eq=False)
class TextStyle:
    font: str
    size: float
    leading: float
    color: Color = TEXT_PRIMARY


TITLE = TextStyle(BOLD_FONT, 19, 24)
SUBTITLE = TextStyle(REGULAR_FONT, 11, 16, TEXT_SECONDARY)
HEADING = TextStyle(BOLD_FONT, 13, 18, PRIMARY)
BODY = TextStyle(REGULAR_FONT, 9.5, 13.5)
LABEL = TextStyle(REGULAR_FONT, 8, 11.5, TEXT_SECONDARY)
CELL = TextStyle(REGULAR_FONT, 8.5, 11.5)
BOLD_CELL = TextStyle(BOLD_FONT, 8.5, 11.5)
SUCCESS_CELL = TextStyle(BOLD_FONT, 8.5, 11.5, SUCCESS)
WARNING_CELL = TextStyle(BOLD_FONT, 8.5, 11.5, WARNING)
DANGER_CELL = TextStyle(BOLD_FONT, 8.5, 11.5, DANGER)

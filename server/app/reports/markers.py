"""The colored discs that stand for a point on the plan and for a pest level in a table."""

from math import ceil

from reportlab.lib.colors import HexColor
from reportlab.pdfgen.canvas import Canvas

from app.reports import theme
from app.reports.text import CENTER, draw_text
from app.reports.theme import TextStyle, Tone

LEVEL_NAMES = ("None", "Low", "Medium", "High", "Severe")
LEVEL_TONES = (
    Tone(theme.SURFACE, theme.SUCCESS),
    Tone(theme.TEXT_PRIMARY, HexColor("#F2CB09")),
    Tone(theme.TEXT_PRIMARY, HexColor("#F59A23")),
    Tone(theme.SURFACE, HexColor("#C8321E")),
    Tone(theme.SURFACE, HexColor("#6E1038")),
)
LEVEL_MARKER_RADIUS = 6.5
# The height of Inter's digits, relative to the font size.
DIGIT_HEIGHT_RATIO = 0.727


def draw_marker(canvas: Canvas, x: float, y: float, radius: float, text: str, tone: Tone) -> None:
    canvas.setFillColor(tone.background)
    canvas.circle(x, y, radius, stroke=0, fill=1)
    font_size = radius * (0.88 if len(text) > 2 else 1.15)
    style = TextStyle(theme.BOLD_FONT, font_size, font_size, tone.foreground)
    draw_text(canvas, x, y - font_size * DIGIT_HEIGHT_RATIO / 2, text, style, CENTER)


def draw_level_marker(canvas: Canvas, x: float, y: float, level: int) -> None:
    """Draw the marker through a form that is defined once: a report can have over 1,000."""
    form_name = f"level{level}"
    if not canvas.hasForm(form_name):
        bound = ceil(LEVEL_MARKER_RADIUS)
        canvas.beginForm(form_name, -bound, -bound, bound, bound)
        draw_marker(canvas, 0, 0, LEVEL_MARKER_RADIUS, str(level), LEVEL_TONES[level])
        canvas.endForm()
    canvas.saveState()
    canvas.translate(x, y)
    canvas.doForm(form_name)
    canvas.restoreState()

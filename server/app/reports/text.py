"""Text output. None of these functions interprets markup in its text."""

from unicodedata import category, normalize
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

from app.reports.theme import SUPPORTED_CHARACTERS, TextStyle

ELLIPSIS = "…"
MISSING_GLYPH = "□"
# Control and format characters, and combining marks such as variation selectors.
ZERO_WIDTH_CATEGORIES = ("Cc", "Cf", "Mn")
# The share of the text's width that lies to the left of its anchor.
LEFT, CENTER, RIGHT = 0.0, 0.5, 1.0


def replace_unsupported_character(character: str) -> str:
    """ReportLab would print a character that the font lacks as a blank, which hides the loss."""
    if character in SUPPORTED_CHARACTERS:
        return character
    return "" if category(character) in ZERO_WIDTH_CATEGORIES else MISSING_GLYPH


def normalize_line(text: str) -> str:
    """Collapse whitespace and compose accents: ReportLab does not position combining marks."""
    line = " ".join(normalize("NFC", text).split())
    return "".join(map(replace_unsupported_character, line))


def measure_text(text: str, style: TextStyle) -> float:
    return stringWidth(text, style.font, style.size)


def count_fitting_characters(text: str, style: TextStyle, width: float) -> int:
    for index, character in enumerate(text):
        width -= measure_text(character, style)
        if width < 0:
            return max(index, 1)
    return len(text)


def wrap_text(text: str, style: TextStyle, width: float) -> list[str]:
    """Break `text` at spaces, or inside a word that is wider than `width`."""
    lines = []
    remainder = normalize_line(text)
    while measure_text(remainder, style) > width:
        character_count = count_fitting_characters(remainder, style, width)
        space_index = remainder.rfind(" ", 0, character_count + 1)
        break_index = space_index if space_index > 0 else character_count
        lines.append(remainder[:break_index])
        remainder = remainder[break_index:].lstrip()
    return [*lines, remainder] if remainder else lines


def truncate_text(text: str, style: TextStyle, width: float) -> str:
    line = normalize_line(text)
    if measure_text(line, style) <= width:
        return line
    character_count = count_fitting_characters(line, style, width - measure_text(ELLIPSIS, style))
    return line[:character_count].rstrip() + ELLIPSIS


def draw_text(
    canvas: Canvas, x: float, y: float, text: str, style: TextStyle, alignment: float = LEFT
) -> None:
    canvas.setFont(style.font, style.size)
    canvas.setFillColor(style.color)
    canvas.drawString(x - alignment * measure_text(text, style), y, text)


def build_paragraph(text: str, style: TextStyle) -> Paragraph:
    paragraph_style = ParagraphStyle(
        style.font,
        fontName=style.font,
        fontSize=style.size,
        leading=style.leading,
        textColor=style.color,
    )
    return Paragraph(escape(normalize_line(text)), paragraph_style)

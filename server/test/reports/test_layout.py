from io import BytesIO

import pytest
from pypdf import PdfReader
from reportlab.platypus import SimpleDocTemplate, Spacer

from app.reports import theme
from app.reports.blocks import build_table_section
from app.reports.formatting import format_duration, format_number
from app.reports.table import Column, build_table
from app.reports.text import measure_text, wrap_text


@pytest.mark.parametrize("text", ["W" * 120, "Live adults in the sieve sample. " * 9])
def test_wrapped_text_fits_the_width_and_loses_nothing(text):
    lines = wrap_text(text, theme.CELL, 80)

    assert max(measure_text(line, theme.CELL) for line in lines) <= 80
    assert "".join(lines).replace(" ", "") == text.replace(" ", "")


def test_long_table_continues_below_its_header_on_each_page():
    values = [f"row{index}" for index in range(100)]
    output = BytesIO()

    SimpleDocTemplate(output).build([build_table([Column("Header", 1)], zip(values))])

    pages = [page.extract_text().split() for page in PdfReader(output).pages]
    assert [words[0] for words in pages] == ["Header"] * 3
    assert [word for words in pages for word in words[1:]] == values


def test_heading_stays_on_the_page_of_a_tall_first_row():
    table = build_table([Column("Header", 1)], [["word " * 300]])
    output = BytesIO()

    SimpleDocTemplate(output).build([Spacer(0, 500), *build_table_section(table, "Products")])

    assert PdfReader(output).pages[1].extract_text().split()[:2] == ["Products", "Header"]


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [(0, "0 s"), (1799.9, "29 min"), (5400, "1 h 30 min"), (604_800, "7 d")],
)
def test_duration_is_rounded_down(seconds, expected):
    assert format_duration(seconds) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [(1e9, "1,000,000,000"), (0.00005, "0.00005"), (0.1 + 0.2, "0.3"), (-0.0, "0")],
)
def test_number_has_no_exponent_or_rounding_noise(value, expected):
    assert format_number(value) == expected

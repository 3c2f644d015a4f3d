import csv
from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from io import StringIO
from zoneinfo import ZoneInfo

# Without a byte order mark, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# East Asian versions of Excel accept the full-width forms too.
FORMULA_PREFIXES = tuple("=+-@＝＋－＠")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def format_cell(value: object, time_zone: ZoneInfo) -> str:
    match value:
        case None:
            return ""
        case StrEnum():
            return value.replace("_", " ").capitalize()
        case str():
            return escape_formula(value)
        case bool():
            return "Yes" if value else "No"
        case datetime():
            # Spreadsheets do not parse a time that has an offset.
            return value.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
        case _:
            return f"{value:.15g}"


def format_rows(rows: Iterable[Iterable[object]], time_zone: ZoneInfo) -> str:
    output = StringIO()
    csv.writer(output).writerows([format_cell(value, time_zone) for value in row] for row in rows)
    return output.getvalue()

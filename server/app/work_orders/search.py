"""Search that ignores case and accents."""

from unicodedata import normalize

from sqlalchemy import ColumnElement, Text, and_, func

from app.models import WorkOrder


def normalize_text(text: str) -> ColumnElement[str]:
    return func.unaccent(normalize("NFC", text.casefold()), type_=Text)


def update_search_text(work_order: WorkOrder) -> None:
    text = f"{work_order.code} {work_order.client_name} {work_order.address_label}"
    work_order.search_text = normalize_text(text)


def build_search_condition(search: str) -> ColumnElement[bool]:
    """Match the work orders whose code, client or address contain every word of `search`."""
    # Escaped after unaccent, which maps full-width characters to LIKE wildcards.
    patterns = [
        func.regexp_replace(normalize_text(word), r"([\\%_])", r"\\\1", "g")
        for word in search.split()
    ]
    return and_(True, *(WorkOrder.search_text.contains(pattern) for pattern in patterns))

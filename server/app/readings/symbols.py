from unicodedata import normalize

from app.models import Reading


def normalize_symbol(symbol: str) -> str:
    """Return a quantity or unit without case, spaces, subscripts or superscripts: PH₃ is ph3."""
    return "".join(normalize("NFKC", symbol).lower().split())


def is_same_symbol(first: str, second: str) -> bool:
    return normalize_symbol(first) == normalize_symbol(second)


def has_quantity_and_unit(reading: Reading, quantity: str, unit: str) -> bool:
    return is_same_symbol(reading.quantity, quantity) and is_same_symbol(reading.unit, unit)

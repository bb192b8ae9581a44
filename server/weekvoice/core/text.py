def count_utf16_units(text: str) -> int:
    """Returns the length of `text` as JavaScript counts it, the unit of every text limit."""
    return len(text.encode("utf-16-le")) // 2


def get_opening_line(text: str) -> str:
    return text.strip().partition("\n")[0].strip()

"""Text normalisation for searches."""

import unicodedata


def normalize_search_text(text: str) -> str:
    """Remove case, accents and repeated spaces, and straighten a phone keyboard's apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text.replace("’", "'")).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unaccented.split())

import unicodedata


def normalize_pasted_text(text: str) -> str:
    """Return `text` trimmed, in NFKC and without the invisible characters that copying adds."""
    characters = unicodedata.normalize("NFKC", text)
    visible = (character for character in characters if unicodedata.category(character) != "Cf")
    return "".join(visible).strip()

"""Licence plate normalization and hashing. The app normalizes by the same test vectors."""

import hmac
import re
import unicodedata

MAX_PLATE_LENGTH = 10
NORMALIZED_PLATE_PATTERN = re.compile(rf"[A-Z0-9]{{2,{MAX_PLATE_LENGTH}}}")

UMLAUT_TRANSLATION = str.maketrans({"Ä": "AE", "Ö": "OE", "Ü": "UE"})
HOMOGLYPH_TRANSLATION = {
    **str.maketrans("АВЕКМНОРСТУХІ", "ABEKMHOPCTYXI"),  # noqa: RUF001 (Cyrillic)
    **str.maketrans("ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ", "ABEZHIKMNOPTYX"),  # noqa: RUF001 (Greek)
}
# Unicode categories of combining accents, dashes and invisible format characters.
IGNORED_CATEGORIES = {"Mn", "Pd", "Cf"}
IGNORED_CHARACTERS = (
    "\N{MINUS SIGN}\N{FULL STOP}\N{MIDDLE DOT}\N{BULLET}\N{HYPHENATION POINT}"
    "\N{BULLET OPERATOR}\N{DOT OPERATOR}\N{KATAKANA MIDDLE DOT}"
)


def fold_plate_characters(text: str) -> str:
    """Return `text` in upper case without accents, homoglyphs or separators; do not validate."""
    # Masking folds every word of a description, and most words need only this step.
    if text.isascii() and text.isalnum():
        return text.upper()
    upper_case = unicodedata.normalize("NFKC", text).upper().translate(UMLAUT_TRANSLATION)
    decomposed = unicodedata.normalize("NFD", upper_case).translate(HOMOGLYPH_TRANSLATION)
    return "".join(character for character in decomposed if not _is_ignored(character))


def normalize_plate(text: str) -> str | None:
    """Return the canonical spelling, or None unless it is 2 to 10 characters of A-Z and 0-9."""
    folded = fold_plate_characters(text)
    return folded if NORMALIZED_PLATE_PATTERN.fullmatch(folded) else None


def hash_plate(normalized_plate: str, *, pepper: str) -> bytes:
    """Return the plate's HMAC-SHA-256. The letter O hashes as the digit 0, which looks alike."""
    return hmac.digest(pepper.encode(), normalized_plate.replace("O", "0").encode(), "sha256")


def _is_ignored(character: str) -> bool:
    return (
        character.isspace()
        or character in IGNORED_CHARACTERS
        or unicodedata.category(character) in IGNORED_CATEGORIES
    )

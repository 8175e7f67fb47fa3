"""The language of the sign-in e-mail and of the verification page."""

import re

DEFAULT_LANGUAGE = "en"
# One entry of an Accept-Language header that names a supported language, such as "de-AT;q=0.8".
LANGUAGE_RANGE_PATTERN = re.compile(r"(?:^|,)\s*(en|de)\b[\w-]*\s*(?:;\s*q=([01](?:\.\d*)?))?")


def choose_language(accept_language: str) -> str:
    """Return the supported language with the highest quality value in `accept_language`."""
    ranges: list[tuple[str, str]] = LANGUAGE_RANGE_PATTERN.findall(accept_language.lower())
    if not ranges:
        return DEFAULT_LANGUAGE
    language, _quality = max(ranges, key=lambda language_range: float(language_range[1] or 1))
    return language

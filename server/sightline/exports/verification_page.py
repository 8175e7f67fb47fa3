"""Renders the verification page in the reader's language."""

import re

from jinja2 import Environment, PackageLoader, StrictUndefined

from sightline.exports.verification import VerifiedFacts

DEFAULT_LANGUAGE = "en"
# One entry of an Accept-Language header that names a supported language, such as "de-AT;q=0.8".
LANGUAGE_RANGE_PATTERN = re.compile(r"(?:^|,)\s*(en|de)\b[\w-]*\s*(?:;\s*q=([01](?:\.\d*)?))?")

_templates = Environment(
    loader=PackageLoader("sightline.exports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_verification_page(facts: VerifiedFacts | None, *, accept_language: str) -> str:
    """Render `facts`, or the explanation of an invalid link when they are None."""
    template = _templates.get_template("verification.html.jinja")
    return template.render(facts=facts, language=_choose_language(accept_language))


def _choose_language(accept_language: str) -> str:
    ranges: list[tuple[str, str]] = LANGUAGE_RANGE_PATTERN.findall(accept_language.lower())
    if not ranges:
        return DEFAULT_LANGUAGE
    language, _quality = max(ranges, key=lambda language_range: float(language_range[1] or 1))
    return language

"""Renders the verification page in the reader's language."""

from jinja2 import Environment, PackageLoader, StrictUndefined

from sightline.exports.verification import VerifiedFacts

_templates = Environment(
    loader=PackageLoader("sightline.exports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_verification_page(facts: VerifiedFacts | None, *, language: str) -> str:
    """Render `facts`, or the explanation of an invalid link when they are None."""
    template = _templates.get_template("verification.html.jinja")
    return template.render(facts=facts, language=language)

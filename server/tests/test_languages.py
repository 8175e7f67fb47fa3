import pytest

from sightline.languages import choose_language


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("de-AT,de;q=0.9,en;q=0.8", "de"),
        ("fr, en;q=0.5, DE;q=0.7", "de"),
        ("en-GB,de", "en"),
        ("en-DE", "en"),
        ("fr-DE", "en"),
        ("", "en"),
    ],
)
def test_preferred_supported_language_is_chosen(accept_language, expected):
    assert choose_language(accept_language) == expected

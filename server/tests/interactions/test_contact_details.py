import pytest

from sightline.contacts.details import parse_contact_detail
from sightline.errors import ApiError


@pytest.mark.parametrize(
    "detail",
    [
        "Rider+case@Example.org",
        "+49 171 2345678",
        "+44 (0)20 7946 0958",
        "(+49) 30 23125042",
        "0171/234 56 78",
        "(555) 010-4567",
        "06.12.34.56.78",
    ],
)
def test_detail_is_kept_as_typed(detail):
    assert parse_contact_detail(detail) == detail


def test_invisible_characters_of_a_pasted_number_are_removed():
    assert parse_contact_detail("\u202a+49\u00a0171 2345678\u202c") == "+49 171 2345678"


@pytest.mark.parametrize(
    "detail",
    [
        "",
        "rider@",
        "rider@example",
        "12345",
        "1" * 16,
        "+49 1",
        "+999 1234567",
        "0171 2345678 or else",
    ],
)
def test_other_text_is_refused(detail):
    with pytest.raises(ApiError, match="e-mail or phone number"):
        parse_contact_detail(detail)

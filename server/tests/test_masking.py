import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sightline.masking import mask_contact_details, mask_description
from sightline.plates import fold_plate_characters, hash_plate, normalize_plate

PEPPER = "pepper"


def mask_with_plate(text, plate):
    plate_hash = hash_plate(normalize_plate(plate), pepper=PEPPER)
    return mask_description(text, plate_hash=plate_hash, pepper=PEPPER)


@pytest.mark.parametrize(
    "detail",
    [
        "rider@example.org",
        "first.last+tag@mail.example.co.uk",
        "rad'fahrer@beispiel-straße.example",
        "mu\N{COMBINING DIAERESIS}ller@163.example",
        "rider\N{ZERO WIDTH SPACE}@exam\N{SOFT HYPHEN}ple.org",
        "RIDER@EXAMPLE.ORG",
        "rider @ example.org",
        "rider (at) example.org",
        "rider@example",
        "0171\N{ZERO WIDTH SPACE}234\N{WORD JOINER}5678",
        "+49 171 2345678",
        "+44 (0)20 7946 0958",
        "(+49) 30 123456",
        "0049 171 2345678",
        "01712345678",
        "0171/234 56 78",
        "030 - 12 34 56",
        "0171\N{NO-BREAK SPACE}234\N{EN DASH}5678",
        "07700 900123",
        "(555) 010-4567",
        "555.010.4567",
        "555\N{MIDDLE DOT}010\N{MIDDLE DOT}4567",
        "555\N{FULLWIDTH HYPHEN-MINUS}010\N{FULLWIDTH HYPHEN-MINUS}4567",
        "06.12.34.56.78",
        "06 12 34 56 78",
        "0475 12.03.45",
    ],
)
def test_contact_detail_is_masked(detail):
    assert mask_contact_details(f"Reach me on {detail}.") == "Reach me on •••."


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("06.01.2027 0171 2345678", "06.01.2027 •••"),
        ("0171 2345678 17:42", "••• 17:42"),
        ("A100 0171 2345678", "A100 •••"),
        ("Tel01712345678", "Tel•••"),
        ("(0171 2345678)", "(•••)"),
    ],
)
def test_text_next_to_a_phone_number_stays(text, expected):
    assert mask_contact_details(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "On 06.01.2027 17:42 and again 2027-01-08 08:10:30",
        "On 6/1/27 17.42, between 08:10-08:15",
        "Between 08.10-08.15 on 6 Jan 2027",
        "On 6 Jan 2027 17.42 and on Jan 8 2027 5.42pm",
        "Hit me @ 17.42, again today@8.10, both @ St.Pauli",
        "Doing 100-120 km/h in a 30 zone, then 50 mph",
        "On the A100, the B 96 and the M25 near the A1234",
        "On the A 100 17.42",
        "ON THE A 100 AT 120 KM/H",
        "A BMW X5 with 1.5 m or 30 cm to spare",
    ],
)
def test_dates_times_speeds_and_road_numbers_stay(text):
    assert mask_with_plate(text, "B-AB 123") == text


@pytest.mark.parametrize(
    "text", ["Too close 🚲 Łódź <b>&", "🚴\N{ZERO WIDTH JOINER}♀", "Bus 1234\r\n5678 steps"]
)
def test_markup_emoji_sequences_and_line_breaks_stay(text):
    assert mask_with_plate(text, "B-AB 123") == text


@pytest.mark.parametrize(
    "plate", ["B-AB 123", "FÜS-A 1", "M-XY 1234E", "B AB 123", "AB12 CDE", "AB12CDE", "AB-123-CD"]
)
def test_plate_shaped_text_is_masked_in_a_description(plate):
    masked = mask_description(f"It was {plate}, I think", plate_hash=None, pepper=PEPPER)

    assert masked == "It was •••, I think"


@pytest.mark.parametrize(
    ("plate", "spelling"),
    [
        ("B-AB 123", "bab123"),
        ("B-AB 123", "b a b 1 2 3"),
        ("B-AB 123", "B:ab/123"),
        ("B-AB 123", "b-ab\n123"),
        ("FÜS-AB 12", "fues ab 12"),
        ("FÜS-AB 12", "fu\N{COMBINING DIAERESIS}s-ab 12"),
        ("LO70 XYZ", "l07o xyz"),
        ("A123BC 77", "\N{CYRILLIC SMALL LETTER A}123\N{CYRILLIC SMALL LETTER VE}c 77"),
    ],
)
def test_own_plate_is_masked_in_any_spelling(plate, spelling):
    assert mask_with_plate(f"The van ({spelling}) cut in", plate) == "The van (•••) cut in"


def test_own_plate_is_masked_in_a_script_without_spaces():
    assert mask_with_plate("车牌bab123的货车", "B-AB 123") == "车牌•••的货车"


def test_word_that_merely_contains_the_plate_stays():
    assert mask_with_plate("It was about noon", "AB") == "It was about noon"


def test_statement_keeps_plates():
    assert mask_contact_details("The plate was B-AB 1234") == "The plate was B-AB 1234"


@given(
    plate=st.text(string.ascii_uppercase + string.digits, min_size=2, max_size=10),
    separators=st.lists(st.sampled_from(["", " ", "-", ".", " \N{EN DASH} "]), min_size=10),
    convert_case=st.sampled_from([str.lower, str.upper, str.title]),
    context=st.text(" \n,.()'\"!🚲车", min_size=1, max_size=4),
)
def test_masked_text_never_contains_the_plate(plate, separators, convert_case, context):
    spelling = convert_case("".join(map(str.__add__, plate, separators)))

    masked = mask_with_plate(f"{context}{spelling}{context}{plate}", plate)

    assert plate not in fold_plate_characters(masked)

"""Validates the e-mail address or phone number that a user shares."""

import re

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from sightline.errors import ApiError, ErrorCode
from sightline.masking import DASH, MIN_PHONE_DIGIT_COUNT
from sightline.pasted_text import normalize_pasted_text

MAX_PHONE_DIGIT_COUNT = 15
PHONE_CHARACTERS_PATTERN = re.compile(rf"\(?\+?(?:[0-9 ()./]|{DASH})+")


def parse_contact_detail(text: str) -> str:
    detail = normalize_pasted_text(text)
    if not (_is_email_address(detail) or _is_phone_number(detail)):
        raise ApiError(ErrorCode.INVALID_CONTACT_DETAIL, field="detail")
    return detail


def _is_email_address(text: str) -> bool:
    try:
        validate_email(text, check_deliverability=False)
    except EmailNotValidError:
        return False
    return True


def _is_phone_number(text: str) -> bool:
    if not PHONE_CHARACTERS_PATTERN.fullmatch(text):
        return False
    if "+" in text:
        return phonenumbers.is_possible_number_string(text, phonenumbers.UNKNOWN_REGION)
    # Without a country code, only the length can be checked.
    digit_count = len(phonenumbers.normalize_digits_only(text))
    return MIN_PHONE_DIGIT_COUNT <= digit_count <= MAX_PHONE_DIGIT_COUNT

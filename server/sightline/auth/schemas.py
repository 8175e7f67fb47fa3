from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from sightline.errors import ApiError, ErrorCode
from sightline.pasted_text import normalize_pasted_text
from sightline.schemas import Schema, Text
from sightline.users.schemas import User


def normalize_email(text: str) -> str:
    """Return the address in lower case, with an internationalized domain in its ASCII form."""
    try:
        address = validate_email(
            normalize_pasted_text(text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError:
        raise ApiError(ErrorCode.INVALID_EMAIL, field="email") from None
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(text: str) -> str:
    """Return only the digits of `text`, converted from any script to ASCII."""
    return "".join(str(int(character)) for character in text if character.isdecimal())


Email = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]


class SignInCodeRequest(Schema):
    email: Email


class SignInCodeVerification(Schema):
    email: Email
    code: Annotated[Text, Field(max_length=32), AfterValidator(normalize_code)]


class SignInResult(Schema):
    token: str
    user: User

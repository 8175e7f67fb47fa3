"""Configuration, read from environment variables."""

import sys
from typing import Annotated

from pydantic import AnyUrl, Field, PositiveInt, UrlConstraints, ValidationError
from pydantic_settings import BaseSettings
from uvicorn.config import STARTUP_FAILURE

Secret = Annotated[str, Field(min_length=32, repr=False)]


class Settings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ] = Field(repr=False)
    mail_from: str = Field(pattern=r"^.+@.+$")
    media_url: str = Field(pattern=r"^(file:///|s3://)")
    public_url: str = Field(pattern=r"^https?://")
    jwt_secret: Secret
    plate_pepper: Secret
    data_encryption_key: Secret
    sign_in_codes_per_ip_per_hour: PositiveInt = 60


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        # The ValidationError itself contains the values of the secrets.
        for detail in error.errors():
            name = str(detail["loc"][0]).upper()
            print(f"Environment variable {name}: {detail['msg']}", file=sys.stderr)
        # After any other exit code, `uvicorn --workers` restarts the worker indefinitely.
        raise SystemExit(STARTUP_FAILURE) from None

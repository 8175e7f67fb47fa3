import logging
from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from sightline.errors import ApiError, ErrorCode

SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """`smtps://` connects with TLS; `smtp://` uses STARTTLS when the server offers it."""

    def __init__(self, smtp_url: AnyUrl) -> None:
        self._url = smtp_url

    async def send_message(self, message: EmailMessage) -> None:
        try:
            await aiosmtplib.send(
                message,
                hostname=self._url.host,
                port=self._url.port,
                username=self._url.username and unquote(self._url.username),
                password=self._url.password and unquote(self._url.password),
                use_tls=self._url.scheme == "smtps",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # Only the type is logged: the server's reply can contain the recipient's address.
            logger.error("SMTP delivery failed with %s", type(error).__name__)
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from None

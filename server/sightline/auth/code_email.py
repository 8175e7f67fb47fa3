"""The e-mail that delivers a sign-in code."""

from datetime import datetime
from email.message import EmailMessage
from email.utils import make_msgid

SUBJECTS = {
    "en": "{code} is your Sightline code",
    "de": "{code} ist dein Sightline-Code",
}

BODIES = {
    "en": (
        "Enter this code in Sightline to sign in:\n\n"
        "{code}\n\n"
        "It works once and expires in 10 minutes. Don't share it with anyone.\n"
        "If you didn't ask for a code, you can ignore this e-mail.\n"
    ),
    "de": (
        "Gib diesen Code in Sightline ein, um dich anzumelden:\n\n"
        "{code}\n\n"
        "Er gilt einmal und läuft in 10 Minuten ab. Gib ihn nicht weiter.\n"
        "Wenn du keinen Code angefordert hast, ignoriere diese E-Mail.\n"
    ),
}


def build_code_email(
    *, code: str, sender: str, recipient: str, language: str, now: datetime
) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = SUBJECTS[language].format(code=code)
    message["Date"] = now
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(BODIES[language].format(code=code), cte="quoted-printable")
    return message

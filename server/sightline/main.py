"""Production entry point: `uvicorn sightline.main:app`."""

from sightline.application import create_app
from sightline.mail import SmtpMailer
from sightline.settings import load_settings

settings = load_settings()
app = create_app(settings, mailer=SmtpMailer(settings.smtp_url))

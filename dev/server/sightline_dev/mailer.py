from email.message import EmailMessage
from pathlib import Path
from urllib.parse import quote


class ConsoleMailer:
    """Prints each subject, which holds the code, and keeps each recipient's latest message."""

    def __init__(self, outbox_directory: Path) -> None:
        outbox_directory.mkdir(parents=True, exist_ok=True)
        self._outbox_directory = outbox_directory

    async def send_message(self, message: EmailMessage) -> None:
        print(f"E-mail to {message['To']}: {message['Subject']}", flush=True)
        # A valid address can contain a slash.
        path = self._outbox_directory / f"{quote(message['To'], safe='@+')}.txt"
        path.write_text(f"{message['Subject']}\n\n{message.get_content()}", encoding="utf-8")

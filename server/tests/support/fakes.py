import re
from datetime import UTC, datetime, timedelta

START_TIME = datetime(2026, 6, 15, 12, 0, tzinfo=UTC)


class FakeClock:
    """Returns START_TIME until a test advances it."""

    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class RecordingMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)

    def get_latest_code(self):
        return extract_code(self.messages[-1])


def extract_code(message):
    return re.search(r"\b\d{6}\b", message.get_content()).group()

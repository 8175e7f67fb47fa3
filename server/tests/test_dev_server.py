import os
import socket
import subprocess
import sys

from sightline.auth.code_email import build_code_email
from sightline_dev.databases import SERVER_DIRECTORY
from sightline_dev.mailer import ConsoleMailer
from tests.support.fakes import START_TIME


def read_startup_error(database_url):
    result = subprocess.run(
        [sys.executable, "-m", "sightline_dev"],
        cwd=SERVER_DIRECTORY.parent / "dev/server",
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )
    [line] = result.stderr.splitlines()
    return line


def test_unreachable_database_gives_one_line_without_the_password():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{refusing_socket.getsockname()[1]}/sightline"

        line = read_startup_error(f"postgresql://user:hunter2@{address}")

    assert f"postgresql://{address}" in line
    assert "hunter2" not in line


def test_malformed_database_url_gives_one_line_that_names_the_variable():
    assert "DATABASE_URL" in read_startup_error("postgresql+asyncpg:///sightline")


async def test_console_mailer_keeps_each_recipients_latest_message(tmp_path):
    mailer = ConsoleMailer(tmp_path)
    addresses = {"sender": "app@example.org", "recipient": "rider+a@example.org"}

    for code in ("111111", "222222"):
        await mailer.send_message(
            build_code_email(code=code, language="en", now=START_TIME, **addresses)
        )

    assert (tmp_path / "rider+a@example.org.txt").read_text().startswith("222222")

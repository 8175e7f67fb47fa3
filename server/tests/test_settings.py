import subprocess
import sys

import pytest

from sightline.settings import load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://sightline@database.example/sightline?sslmode=require",
    "SMTP_URL": "smtps://mailer:password@mail.example",
    "MAIL_FROM": "Sightline <no-reply@sightline.example>",
    "MEDIA_URL": "s3://sightline-media",
    "PUBLIC_URL": "https://sightline.example",
    "JWT_SECRET": "j" * 32,
    "PLATE_PEPPER": "p" * 32,
    "DATA_ENCRYPTION_KEY": "d" * 32,
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_ip_limit_defaults_to_60_codes_an_hour():
    assert load_settings().sign_in_codes_per_ip_per_hour == 60


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit):
        load_settings()

    assert capsys.readouterr().err == f"Environment variable {name}: Field required\n"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_invalid_variable_is_named_without_its_value(monkeypatch, capsys, name):
    monkeypatch.setenv(name, "file://relative-path")

    with pytest.raises(SystemExit):
        load_settings()

    message = capsys.readouterr().err
    assert name in message
    assert "relative-path" not in message


def test_secret_of_31_characters_is_refused(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "j" * 31)

    with pytest.raises(SystemExit):
        load_settings()


def test_server_with_several_workers_stops_when_a_variable_is_missing():
    command = [sys.executable, "-m", "uvicorn", "sightline.main:app", "--port=0", "--workers=2"]

    result = subprocess.run(command, env={}, capture_output=True, text=True, timeout=90)

    assert "Environment variable DATABASE_URL" in result.stderr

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
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Environment variable {name}: Field required$"):
        load_settings()


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_invalid_variable_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "v" * 31)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert "vvv" not in str(exit_info.value)

from pathlib import Path

from sightline.settings import Settings


def create_settings(*, database_url: str, media_directory: Path, public_url: str) -> Settings:
    """Return settings with fixed secrets, so that a database stays readable after a restart."""
    secrets = {
        name: f"development-only-{name}-not-for-production"
        for name in ("jwt_secret", "plate_pepper", "data_encryption_key")
    }
    return Settings.model_validate(
        {
            "database_url": database_url,
            "smtp_url": "smtp://localhost",
            "mail_from": "Sightline <no-reply@sightline.example>",
            "media_url": media_directory.resolve().as_uri(),
            "public_url": public_url,
            "sign_in_codes_per_ip_per_hour": 100_000,
            **secrets,
        }
    )

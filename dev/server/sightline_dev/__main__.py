"""Runs the API for development, with a console mailer, fixed secrets and seed data."""

import asyncio
import signal
import sys
from argparse import ArgumentParser, Namespace
from pathlib import Path

import asyncpg
import uvicorn
from starlette.middleware.cors import CORSMiddleware

from sightline.application import create_app
from sightline.database import DatabaseUnavailableError
from sightline_dev.databases import (
    create_temporary_database,
    get_database_name,
    get_database_url,
    prepare_database,
    remove_credentials,
)
from sightline_dev.mailer import ConsoleMailer
from sightline_dev.seed import TEST_LOGINS, seed_database
from sightline_dev.settings import create_settings

DEFAULT_DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
DATABASE_SETUP_ERRORS = (
    DatabaseUnavailableError,
    asyncpg.ClientConfigurationError,
    asyncpg.InsufficientPrivilegeError,
)


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m sightline_dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--data-directory",
        type=Path,
        default=DEFAULT_DATA_DIRECTORY,
        help="holds media/ and outbox/",
    )
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use an empty database that is dropped on exit",
    )
    return parser.parse_args()


async def serve_api(database_url: str, arguments: Namespace) -> None:
    settings = create_settings(
        database_url=database_url,
        media_directory=arguments.data_directory / "media",
        public_url=f"http://localhost:{arguments.port}",
    )
    if arguments.temporary_database:
        # The app benchmark connects to it to reset daily limits.
        arguments.data_directory.mkdir(parents=True, exist_ok=True)
        (arguments.data_directory / "database_name").write_text(get_database_name(database_url))
    else:
        await seed_database(settings)
        print(f"Test logins: {', '.join(TEST_LOGINS)}")
    app = create_app(settings, mailer=ConsoleMailer(arguments.data_directory / "outbox"))
    print(f"API: {settings.public_url} (sign-in codes are printed here)", flush=True)

    # The browser preview has another origin than the API.
    cors_app = CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
    config = uvicorn.Config(
        cors_app, host=arguments.host, port=arguments.port, timeout_graceful_shutdown=3
    )
    await uvicorn.Server(config).serve()


def main() -> None:
    arguments = parse_arguments()
    # Raising SystemExit runs the `finally` block that drops a temporary database.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit())

    database_url = get_database_url()
    try:
        if arguments.temporary_database:
            with create_temporary_database() as temporary_url:
                asyncio.run(serve_api(temporary_url, arguments))
        else:
            prepare_database(database_url)
            asyncio.run(serve_api(database_url, arguments))
    except DATABASE_SETUP_ERRORS as error:
        sys.exit(
            f"Cannot use PostgreSQL at {remove_credentials(database_url)} "
            f"({error.__cause__ or error}). "
            "Start it with a role for you that may create databases, or set DATABASE_URL."
        )


if __name__ == "__main__":
    main()

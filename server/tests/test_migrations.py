from io import StringIO

from alembic import command

from sightline_dev.databases import create_alembic_config, create_temporary_database

NO_DIFFERENCES = "No new upgrade operations detected."


def compare_with_models(config):
    config.stdout = StringIO()
    command.check(config)
    return config.stdout.getvalue().strip()


def test_migrations_produce_the_schema_of_the_models(database_url):
    assert compare_with_models(create_alembic_config(database_url)) == NO_DIFFERENCES


def test_migrations_can_be_reverted_and_applied_again():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        assert compare_with_models(config) == NO_DIFFERENCES

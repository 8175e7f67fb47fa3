import subprocess
import sys

from sightline_dev.databases import SERVER_DIRECTORY


def test_committed_openapi_document_is_current():
    document = subprocess.check_output([sys.executable, "-m", "sightline.openapi"], env={})

    is_current = document == (SERVER_DIRECTORY / "openapi.json").read_bytes()

    assert is_current, "Run `python -m sightline.openapi > openapi.json`."

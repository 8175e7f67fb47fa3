"""Prints the OpenAPI document: `python -m sightline.openapi > openapi.json`."""

import json

from sightline.application import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))

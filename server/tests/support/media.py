"""Test images and upload requests."""

import struct
import zlib
from io import BytesIO

from PIL import Image

from tests.support.api import build_idempotency_headers, read_json

CIPHERTEXT = bytes(range(256))
VOICE_QUERY = {"durationSec": 42, "encKeyRef": "voice-key.1"}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(*, size=(64, 48), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def build_png_with_declared_size(width, height):
    """Return a tiny PNG whose header declares `width` by `height` pixels."""
    png = build_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


async def post_photo(client, parent, *, content=None, idempotency_key=None):
    """Upload to `parent`, which is a report or an own offer."""
    collection = "offers" if "statement" in parent else "reports"
    return await client.post(
        f"/{collection}/{parent['id']}/photos",
        files={"file": ("photo.jpg", build_image() if content is None else content)},
        headers=build_idempotency_headers(idempotency_key),
    )


async def upload_photo(client, parent, **options):
    return read_json(await post_photo(client, parent, **options))


async def post_voice(client, report, *, content=CIPHERTEXT, idempotency_key=None, **query):
    return await client.post(
        f"/reports/{report['id']}/voice",
        params={**VOICE_QUERY, **query},
        content=content,
        headers=build_idempotency_headers(idempotency_key),
    )


async def upload_voice(client, report, **options):
    return read_json(await post_voice(client, report, **options))


async def download_file(client, path, **query):
    response = await client.get(path, params=query)
    assert response.status_code == 200, response.text
    return response.content

import asyncio
from hashlib import sha256
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.api import get_error, reload_report
from tests.support.media import (
    build_image,
    build_png_with_declared_size,
    download_file,
    encode_image,
    post_photo,
    upload_photo,
)

MAX_FILE_SIZE = 15 * 1024 * 1024


@pytest.fixture
def convert_image(first_client, report):
    """Upload `content` and return the image that the server then serves."""

    async def convert(content, **query):
        photo = await upload_photo(first_client, report, content=content)
        return Image.open(
            BytesIO(await download_file(first_client, f"/photos/{photo['id']}", **query))
        )

    return convert


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_accepted_format_is_served_as_jpeg(convert_image, image_format):
    image = await convert_image(build_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (64, 48))


@pytest.mark.parametrize("width", [64, 6000])
@pytest.mark.parametrize(
    ("mode", "grey", "image_format"),
    [
        ("L", 128, "JPEG"),
        ("CMYK", (0, 0, 0, 127), "JPEG"),
        ("P", (128, 128, 128), "PNG"),
        ("LA", (128, 255), "PNG"),
        ("I;16", 32_896, "PNG"),
    ],
)
async def test_colour_mode_keeps_its_brightness(convert_image, mode, grey, image_format, width):
    image = await convert_image(encode_image(Image.new(mode, (width, 48), grey), image_format))

    assert image.getpixel((5, 5)) == pytest.approx((128, 128, 128), abs=3)


async def test_transparent_pixels_do_not_reveal_their_colour(convert_image):
    image = await convert_image(encode_image(Image.new("RGBA", (8, 8), (200, 0, 0, 0)), "PNG"))

    assert image.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_metadata_is_removed(first_client, report, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = build_image(exif=exif, xmp=b"private", comment=b"private") + b"private"
    photo = await upload_photo(first_client, report, content=content)

    served = await download_file(first_client, f"/photos/{photo['id']}", size=size)

    assert (content.count(b"private"), served.count(b"private")) == (4, 0)


async def test_photo_with_exif_orientation_6_is_upright(convert_image):
    sideways = Image.new("L", (64, 32), 0)
    sideways.paste(255, (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = (await convert_image(encode_image(sideways, exif=exif))).convert("L")

    assert (image.size, image.getpixel((16, 8)), image.getpixel((16, 56))) == ((32, 64), 255, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_with_a_mistyped_exif_tag_is_upright(convert_image, image_format):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "text"})
    make_tag, numeric_tag = ExifTags.Base.Make.to_bytes(2), ExifTags.Base.YResolution.to_bytes(2)
    mistyped_exif = exif.tobytes().replace(make_tag, numeric_tag)

    image = await convert_image(build_image(image_format=image_format, exif=mistyped_exif))

    assert image.size == (48, 64)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_with_unreadable_exif_is_accepted(convert_image, image_format):
    image = await convert_image(build_image(image_format=image_format, exif=b"Exif\0\0unreadable"))

    assert image.size == (64, 48)


@pytest.mark.parametrize(("size", "expected"), [("full", (2560, 640)), ("thumbnail", (480, 120))])
async def test_large_photo_is_scaled_down(convert_image, size, expected):
    image = await convert_image(build_image(size=(4000, 1000)), size=size)

    assert image.size == expected


async def test_sha256_is_that_of_the_served_bytes(first_client, report):
    photo = await upload_photo(first_client, report)

    content = await download_file(first_client, f"/photos/{photo['id']}")

    assert photo["sha256"] == sha256(content).hexdigest()


async def test_report_lists_its_photos_in_upload_order(first_client, report):
    photos = [await upload_photo(first_client, report) for _ in range(4)]

    assert (await reload_report(first_client, report))["photos"] == photos


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(build_image(image_format="GIF"), id="gif"),
        pytest.param(build_image(size=(640, 480))[:-2000], id="truncated"),
        pytest.param(build_image(size=(2000, 1)), id="empty thumbnail"),
        pytest.param(build_png_with_declared_size(10_000, 10_000), id="100 megapixels"),
        pytest.param(build_png_with_declared_size(60_000, 60_000), id="3600 megapixels"),
    ],
)
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
async def test_invalid_image_is_refused(first_client, report, content):
    response = await post_photo(first_client, report, content=content)

    assert get_error(response) == (422, "invalid_image")


@pytest.mark.parametrize(("height", "expected_status"), [(5000, 201), (5001, 422)])
async def test_50_megapixels_is_the_limit(first_client, report, height, expected_status):
    content = encode_image(Image.new("L", (10_000, height)))

    assert (await post_photo(first_client, report, content=content)).status_code == expected_status


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 201), (1024, 413)])
async def test_15_mb_is_the_limit(first_client, report, excess, expected_status):
    content = build_image().ljust(MAX_FILE_SIZE + excess, b"\0")

    assert (await post_photo(first_client, report, content=content)).status_code == expected_status


async def test_seventh_photo_is_refused(first_client, report):
    for _ in range(6):
        await upload_photo(first_client, report)

    assert get_error(await post_photo(first_client, report)) == (409, "photo_limit_reached")


async def test_parallel_uploads_store_only_six_photos(first_client, report, list_media_files):
    responses = await asyncio.gather(*(post_photo(first_client, report) for _ in range(9)))

    assert sorted(response.status_code for response in responses) == [201] * 6 + [409] * 3
    assert len(list_media_files()) == 12


async def test_parallel_repeats_of_a_key_store_one_photo(first_client, report, list_media_files):
    photos = await asyncio.gather(
        *(upload_photo(first_client, report, idempotency_key="key") for _ in range(3))
    )

    assert photos == [photos[0]] * 3
    assert len(list_media_files()) == 2


async def test_retry_of_the_sixth_photo_succeeds(first_client, report):
    photos = [await upload_photo(first_client, report, idempotency_key=key) for key in "123456"]

    assert await upload_photo(first_client, report, idempotency_key="6") == photos[-1]


async def test_queued_photo_is_accepted_after_the_edit_window(first_client, report, clock):
    clock.advance(days=31)

    assert (await post_photo(first_client, report)).status_code == 201


async def test_deleting_a_photo_removes_its_files(first_client, report, list_media_files):
    photo = await upload_photo(first_client, report)

    await first_client.delete(f"/photos/{photo['id']}")

    assert (await reload_report(first_client, report))["photos"] == []
    assert list_media_files() == []

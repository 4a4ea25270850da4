from io import BytesIO

import pytest
from PIL import ExifTags, Image

from esquina.users.photos import MAX_PHOTO_BYTES
from tests.support.api_user import read_error, read_json
from tests.support.photos import encode_image, put_photo, upload_photo

# How a camera stores an upright picture under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def upload_and_download_photo(user, content):
    return Image.open(BytesIO(user.client.get(upload_photo(user, content)).content))


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_photo_is_stored_upright(rider, orientation, transposition):
    upright = Image.new("RGB", (100, 100), "black")
    upright.paste("red", (0, 0, 50, 50))
    upright.paste("blue", (50, 0, 100, 50))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored = upright if transposition is None else upright.transpose(transposition)

    photo = upload_and_download_photo(rider, encode_image(stored, exif=exif))

    assert photo.getpixel((100, 100)) == pytest.approx((255, 0, 0), abs=10)
    assert photo.getpixel((400, 100)) == pytest.approx((0, 0, 255), abs=10)


def test_photo_is_stored_without_metadata(rider, client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private", "icc_profile": b"private"}

    url = upload_photo(rider, encode_image(Image.new("RGB", (64, 64)), **metadata))

    assert b"private" not in client.get(url).raise_for_status().content


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "JPEG"), ("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGBA", "WEBP")],
)
def test_photo_becomes_a_square_jpeg(rider, mode, image_format):
    content = encode_image(Image.new(mode, (1600, 1200)), image_format)

    photo = upload_and_download_photo(rider, content)

    assert (photo.format, photo.size) == ("JPEG", (512, 512))


def test_photo_with_a_damaged_exif_tag_is_accepted(rider):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    content = encode_image(Image.new("RGB", (64, 64)), exif=exif)
    make_entry, resolution_entry_of_type_text = b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02"
    assert make_entry in content

    response = put_photo(rider, content.replace(make_entry, resolution_entry_of_type_text))

    assert response.status_code == 200


def test_transparent_pixels_become_white(rider):
    photo = upload_and_download_photo(rider, encode_image(Image.new("RGBA", (64, 64)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"%PDF-1.7", id="document"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="unsupported-format"),
        pytest.param(encode_image(Image.effect_noise((256, 256), 64))[:2000], id="truncated"),
    ],
)
def test_unreadable_photo_returns_422(rider, content):
    assert read_error(put_photo(rider, content)) == (422, "unreadable_photo")


def test_photo_over_the_byte_limit_returns_413(rider):
    response = put_photo(rider, bytes(MAX_PHOTO_BYTES + 1))

    assert read_error(response) == (413, "photo_file_too_large")


def test_photo_over_the_pixel_limit_returns_422(rider):
    response = put_photo(rider, encode_image(Image.new("1", (9000, 8000)), "PNG"))

    assert read_error(response) == (422, "photo_resolution_too_high")


def test_refused_upload_keeps_the_previous_photo(rider, client):
    url = upload_photo(rider)

    put_photo(rider, b"not a photo")

    assert client.get(url).status_code == 200


def test_photo_url_does_not_open_another_users_photo(rider, driver, client):
    upload_photo(driver)

    assert client.get(upload_photo(rider).replace(rider.id, driver.id)).status_code == 404


def test_photo_url_expires_after_two_days(rider, client, clock):
    url = upload_photo(rider)
    clock.advance(days=2)

    assert client.get(url).status_code == 404


def test_replacing_a_photo_revokes_its_url(rider, client):
    first_url = upload_photo(rider)
    upload_photo(rider)

    assert client.get(first_url).status_code == 404


def test_delete_photo_clears_the_url(rider):
    upload_photo(rider)

    assert read_json(rider.delete("/me/photo"))["profile"]["photoUrl"] is None


@pytest.mark.parametrize("path", ["/me/photo", "/me"])
def test_file_is_removed_with_the_photo_or_the_account(rider, settings, path):
    upload_photo(rider)
    [photo_path] = settings.photo_directory.glob(f"{rider.id}*")

    rider.delete(path)

    assert not photo_path.exists()


@pytest.mark.parametrize(
    ("image_format", "is_progressive", "expected_status"),
    [("PNG", False, 422), ("JPEG", True, 422), ("JPEG", False, 200)],
)
def test_only_a_baseline_jpeg_can_exceed_16_megapixels(
    rider, image_format, is_progressive, expected_status
):
    content = encode_image(Image.new("L", (4001, 4000)), image_format, progressive=is_progressive)

    assert put_photo(rider, content).status_code == expected_status

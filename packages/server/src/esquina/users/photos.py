"""Profile photos: one upright, square JPEG per user, without metadata, on the server's disk."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from PIL import ExifTags, Image, ImageOps
from sqlalchemy.orm import Session

from esquina.core.errors import NOT_FOUND, ApiError
from esquina.core.settings import Settings
from esquina.users import errors
from esquina.users.models import User
from esquina.users.photo_urls import is_photo_token_valid, rotate_photo_signing_key

MAX_PHOTO_MEGABYTES = 15
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 65
# A decoded megapixel takes about 12 MB while it is cropped. Only a baseline JPEG takes less.
MAX_DECODED_MEGAPIXELS = 16
PHOTO_SIZE = (512, 512)

_ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
_JPEG_QUALITY = 85


def save_photo(session: Session, settings: Settings, user: User, upload: BinaryIO) -> None:
    photo = _decode_photo(upload)
    rotate_photo_signing_key(user)
    # The update locks the user's row, which serializes the writes to that user's file.
    session.flush()
    path = _get_photo_path(settings, user.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    photo.save(temporary_path, "JPEG", quality=_JPEG_QUALITY)
    temporary_path.replace(path)


def delete_photo(session: Session, settings: Settings, user: User) -> None:
    user.photo_signing_key = None
    session.flush()
    _get_photo_path(settings, user.id).unlink(missing_ok=True)


def read_photo(session: Session, settings: Settings, user_id: UUID, token: str) -> bytes:
    user = session.get(User, user_id)
    if user is None or user.suspended_at or not is_photo_token_valid(user, token):
        raise ApiError(NOT_FOUND)
    try:
        return _get_photo_path(settings, user_id).read_bytes()
    except FileNotFoundError as error:
        raise ApiError(NOT_FOUND) from error


def _get_photo_path(settings: Settings, user_id: UUID) -> Path:
    return settings.photo_directory / f"{user_id}.jpg"


def _decode_photo(upload: BinaryIO) -> Image.Image:
    content = upload.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(errors.PHOTO_FILE_TOO_LARGE, "photo", megabytes=MAX_PHOTO_MEGABYTES)
    try:
        with Image.open(BytesIO(content), formats=_ACCEPTED_FORMATS) as image:
            return _crop_photo(image)
    except Image.DecompressionBombError as error:
        raise ApiError(
            errors.PHOTO_RESOLUTION_TOO_HIGH, "photo", megapixels=MAX_PHOTO_MEGAPIXELS
        ) from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise ApiError(errors.UNREADABLE_PHOTO, "photo") from error


def _crop_photo(image: Image.Image) -> Image.Image:
    # Only the header has been read so far. Pillow's own limit is almost three times as high.
    _validate_resolution(image, MAX_PHOTO_MEGAPIXELS)
    if not image.info.get("progressive"):
        image.draft("RGB", PHOTO_SIZE)
    _validate_resolution(image, MAX_DECODED_MEGAPIXELS)
    square = ImageOps.fit(image.convert("RGBA"), PHOTO_SIZE, Image.Resampling.LANCZOS)
    # A new image inherits no metadata, and gives transparent pixels a background.
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(square, mask=square)
    # `exif_transpose` rewrites all of an image's tags and fails on a damaged one, so it gets one.
    photo.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    return ImageOps.exif_transpose(photo)


def _validate_resolution(image: Image.Image, max_megapixels: int) -> None:
    if image.width * image.height > max_megapixels * 1_000_000:
        raise ApiError(errors.PHOTO_RESOLUTION_TOO_HIGH, "photo", megapixels=max_megapixels)

from io import BytesIO

from PIL import Image

from tests.support.api_user import read_json


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def put_photo(user, content):
    return user.put("/me/photo", files={"photo": ("photo.jpg", content, "image/jpg")})


def upload_photo(user, content=None):
    """Return the URL of the uploaded photo."""
    content = content or encode_image(Image.new("RGB", (64, 64), "red"))
    return read_json(put_photo(user, content))["profile"]["photoUrl"]

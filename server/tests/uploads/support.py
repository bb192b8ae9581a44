from io import BytesIO

import av
from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from weekvoice.uploads.models import Media

RED = (255, 0, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)
VIDEO_LOCATION = "+48.1372+011.5756/"


def build_split_image(width, height):
    """Returns an image that is red on the left and blue on the right."""
    image = Image.new("RGB", (width, height), BLUE)
    image.paste(RED, (0, 0, width // 2, height))
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_video(*, container_format="mov", codec="libx264", rotation=0):
    """Returns four seconds of a 128x64 split image with sound and a location tag."""
    buffer = BytesIO()
    with av.open(buffer, "w", format=container_format) as container:
        container.metadata["location"] = VIDEO_LOCATION
        video = container.add_stream(codec, rate=2, width=128, height=64)
        video.set_display_rotation(rotation)
        audio = container.add_stream("aac", rate=8000, layout="mono")
        silence = av.AudioFrame("fltp", "mono", 1024)
        silence.sample_rate = 8000
        silence.planes[0].update(bytes(silence.planes[0].buffer_size))
        for _ in range(8):
            container.mux(video.encode(av.VideoFrame.from_image(build_split_image(128, 64))))
        container.mux([*video.encode(), *audio.encode(silence), *audio.encode()])
    return buffer.getvalue()


def upload_file(client, content, *, name="upload.jpg", **fields):
    file = SimpleUploadedFile(name, content)
    return client.post("/api/v1/media", {"file": file, **fields}, format="multipart")


def upload_image(client, width=400, height=400):
    return upload_file(client, encode_image(build_split_image(width, height))).json()


def read_stored_file(body, field_name="file"):
    with getattr(Media.objects.get(id=body["id"]), field_name).open("rb") as file:
        return file.read()


def open_stored_image(body, field_name="file"):
    return Image.open(BytesIO(read_stored_file(body, field_name)))


@async_to_sync
async def read_stream(response):
    return b"".join([chunk async for chunk in response.streaming_content])

import uuid

from django.core.files.uploadedfile import SimpleUploadedFile

from tests.access.rules import MEMBERS, Audience, Call, Rule
from tests.factories import MediaFactory
from tests.uploads.support import build_split_image, encode_image


def build_upload_call(_scenario):
    file = SimpleUploadedFile("photo.jpg", encode_image(build_split_image(16, 16)))
    return Call(body={"file": file}, format="multipart")


def build_media_call(scenario, **body):
    return Call(path={"media_id": MediaFactory(workspace=scenario.workspace).id}, body=body or None)


def build_quick_post_call(scenario):
    body = {
        "idempotencyKey": uuid.uuid4(),
        "timing": "now",
        "text": "Doors open in ten minutes.",
        "mediaIds": [],
        "targets": [{"channelId": scenario.channel.id}],
    }
    return Call(body=body)


RULES = [
    Rule("GET /media/{media_id}/{variant}/{expiry_timestamp}/{signature}", Audience.PUBLIC),
    Rule("GET /media-limits", Audience.SIGNED_IN),
    Rule("POST /media", MEMBERS, build_upload_call),
    Rule(
        "POST /media/text-cards",
        MEMBERS,
        lambda scenario: Call(body={"brandId": scenario.brand.id, "text": "One page."}),
    ),
    Rule(
        "POST /media/{media_id}/alt-text",
        MEMBERS,
        lambda scenario: build_media_call(scenario, altText="A flip chart"),
    ),
    Rule("GET /media/{media_id}/framing", MEMBERS, build_media_call),
    Rule(
        "POST /media/{media_id}/framing",
        MEMBERS,
        lambda scenario: build_media_call(scenario, ratio="landscape", mode="crop"),
    ),
    Rule(
        "POST /posts/{post_id}/text-card",
        MEMBERS,
        lambda scenario: Call(path={"post_id": scenario.post.id}, body={"revision": 1}),
    ),
    Rule("POST /quick-posts", MEMBERS, build_quick_post_call),
    Rule("POST /quick-posts/check", MEMBERS, build_quick_post_call, is_open_after_expiry=True),
]

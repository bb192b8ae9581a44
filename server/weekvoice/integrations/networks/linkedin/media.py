from typing import Any, Generic

from pydantic import BaseModel

from weekvoice.integrations.http import (
    ModelT,
    build_bearer_header,
    check_status,
    parse_response,
    send_request,
)
from weekvoice.integrations.networks.errors import MediaProcessingError, MediaRejectedError
from weekvoice.integrations.networks.linkedin.client import LinkedInClient, encode_urn
from weekvoice.integrations.networks.types import MediaFile, Progress
from weekvoice.integrations.responses import CamelCaseModel


class ActionResult(BaseModel, Generic[ModelT]):
    value: ModelT


class ImageUpload(CamelCaseModel):
    image: str
    upload_url: str


class VideoPart(CamelCaseModel):
    upload_url: str
    first_byte: int
    last_byte: int


class VideoUpload(CamelCaseModel):
    video: str
    upload_token: str = ""
    upload_instructions: list[VideoPart]


class MediaStatus(BaseModel):
    status: str


def upload_bytes(url: str, file: MediaFile, start: int, stop: int, headers: dict[str, str]) -> str:
    """Returns the ETag, unquoted."""
    headers |= {"Content-Type": "application/octet-stream", "Content-Length": str(stop - start)}
    response = send_request("PUT", url, headers=headers, content=file.stream_bytes(start, stop))
    check_status(response)
    return str(response.headers.get("ETag", "")).strip('"')


def initialize_upload(
    client: LinkedInClient, collection: str, model: type[ActionResult[ModelT]], **fields: Any
) -> ModelT:
    path = f"/rest/{collection}?action=initializeUpload"
    response = client.send_request("POST", path, json={"initializeUploadRequest": fields})
    return parse_response(response, model).value


def upload_image(client: LinkedInClient, owner_urn: str, image: MediaFile) -> str:
    upload = initialize_upload(client, "images", ActionResult[ImageUpload], owner=owner_urn)
    headers = build_bearer_header(client.access_token)
    upload_bytes(upload.upload_url, image, 0, image.byte_count, headers)
    return upload.image


def upload_video(
    client: LinkedInClient, owner_urn: str, video: MediaFile, progress: Progress
) -> str:
    upload = initialize_upload(
        client, "videos", ActionResult[VideoUpload], owner=owner_urn, fileSizeBytes=video.byte_count
    )
    part_ids = []
    for part in upload.upload_instructions:
        stop = min(part.last_byte + 1, video.byte_count)
        # Unlike an image, a video part is refused if it carries the bearer token.
        part_ids.append(upload_bytes(part.upload_url, video, part.first_byte, stop, headers={}))
        progress.save_values(uploaded_byte_count=stop)
    fields = {
        "video": upload.video,
        "uploadToken": upload.upload_token,
        "uploadedPartIds": part_ids,
    }
    client.send_request(
        "POST", "/rest/videos?action=finalizeUpload", json={"finalizeUploadRequest": fields}
    )
    return upload.video


def require_available(client: LinkedInClient, collection: str, media_urn: str) -> None:
    status = client.fetch_entity(f"/rest/{collection}/{encode_urn(media_urn)}", MediaStatus).status
    message = f"media_urn={media_urn} has status={status}"
    if status == "PROCESSING_FAILED":
        raise MediaRejectedError(message)
    if status != "AVAILABLE":
        raise MediaProcessingError(message)

import shutil
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from django.conf import settings
from django.core.files import File
from PIL import Image

from weekvoice.uploads.errors import UnreadableVideoError
from weekvoice.uploads.images import check_file_size

# -P keeps this package's `selectors` module from shadowing the standard library's.
REMUX_COMMAND = (sys.executable, "-P", str(Path(__file__).with_name("remux.py")))
REMUX_TIMEOUT_SECONDS = 120
# HEIF and AVIF use the same container as MP4 and differ in the brand of its `ftyp` box.
IMAGE_BRANDS = {b"avif", b"avis", b"heic", b"heix", b"hevc", b"hevx", b"mif1", b"msf1"}


@dataclass(frozen=True)
class NormalizedVideo:
    file: "File[bytes]"
    first_frame: Image.Image
    duration_seconds: float


def is_video(file: "File[bytes]") -> bool:
    header = file.read(12)
    file.seek(0)
    return bool(header[4:8] == b"ftyp" and header[8:12] not in IMAGE_BRANDS)


def run_remux(source_path: Path, video_path: Path, frame_path: Path) -> float:
    """A subprocess keeps FFmpeg's memory, and its crashes on damaged files, out of the API."""
    try:
        process = subprocess.run(
            [*REMUX_COMMAND, source_path, video_path, frame_path],
            capture_output=True,
            check=True,
            timeout=REMUX_TIMEOUT_SECONDS,
        )
    except subprocess.SubprocessError as error:
        raise UnreadableVideoError(f"remuxing failed with {type(error).__name__}") from error
    return float(process.stdout)


@contextmanager
def normalize_video(file: "File[bytes]") -> Iterator[NormalizedVideo]:
    """Yields `file` as a temporary MP4 without metadata."""
    check_file_size(file, settings.MAX_VIDEO_MEGABYTES)
    with TemporaryDirectory() as directory:
        source_path = Path(directory, "source")
        video_path = Path(directory, "video.mp4")
        frame_path = Path(directory, "frame.jpg")
        with source_path.open("wb") as source:
            shutil.copyfileobj(file, source)
        duration_seconds = run_remux(source_path, video_path, frame_path)
        with video_path.open("rb") as video, Image.open(frame_path) as frame:
            yield NormalizedVideo(File(video, video_path.name), frame, duration_seconds)

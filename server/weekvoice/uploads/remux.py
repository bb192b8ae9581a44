"""Usage: python -P remux.py SOURCE_PATH VIDEO_PATH FRAME_PATH

Copies the video and audio of an MP4 or MOV file into a new MP4 without re-encoding, which leaves
behind its tags and data tracks, and with them the recording location. Saves the first frame,
upright, and prints the duration in seconds.
"""

import sys

import av
from av.container import InputContainer
from av.stream import Stream

# Apple's players require the tag `hvc1`; FFmpeg's default for HEVC is `hev1`.
CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1"}
MAX_FRAME_PIXEL_COUNT = 8192 * 4352


def open_video(path: str) -> InputContainer:
    # Without a fixed format, FFmpeg would also accept playlists and open the files that they name.
    return av.open(path, "r", format="mov", options={"max_pixels": str(MAX_FRAME_PIXEL_COUNT)})


def copy_streams(source_path: str, video_path: str) -> None:
    # Instagram requires `faststart`, which puts the index before the samples.
    with (
        open_video(source_path) as source,
        av.open(video_path, "w", format="mp4", options={"movflags": "faststart"}) as target,
    ):
        video = source.streams.video[0]
        video_copy = target.add_stream_from_template(video)
        video_copy.codec_tag = CODEC_TAGS[video.codec_context.name]
        copies: dict[int, Stream] = {video.index: video_copy}
        for audio in source.streams.audio[:1]:
            copies[audio.index] = target.add_stream_from_template(audio)
        for packet in source.demux(*copies):
            # The demuxer ends each stream with an empty packet.
            if packet.stream is not None and packet.size > 0:
                packet.stream = copies[packet.stream.index]
                target.mux(packet)


def remux_video(source_path: str, video_path: str, frame_path: str) -> float:
    copy_streams(source_path, video_path)
    with open_video(video_path) as video:
        frame = next(video.decode(video=0))
        frame.to_image().rotate(frame.rotation, expand=True).save(frame_path, quality=95)
        return (video.duration or 0) / av.time_base


if __name__ == "__main__":
    sys.stdout.write(str(remux_video(*sys.argv[1:])))

"""Finds the frames in a TCP byte stream."""

import re

from weirline.hj212.frames import Frame, RejectedFrame, decode_frame, reject_frame

FRAME_START = re.compile(rb"##(\d{4})(?=[A-Za-z]{2,4}=)")
MAX_FRAME_START_LENGTH = len(b"##0000Flag=")
CRC_LENGTH = 4


class FrameParser:
    """The results do not depend on how the stream is chunked.

    Bytes outside frames are discarded. Between calls the buffer holds at most one incomplete frame,
    which the 4-digit length limits to about 10 kB.
    """

    def __init__(self) -> None:
        self._buffer = b""

    @property
    def buffered_byte_count(self) -> int:
        return len(self._buffer)

    def parse_chunk(self, chunk: bytes) -> list[Frame | RejectedFrame]:
        """Return the frames that `chunk` completes."""
        buffer = self._buffer + chunk
        frames: list[Frame | RejectedFrame] = []
        offset = 0
        while start := FRAME_START.search(buffer, offset):
            offset = start.end()
            segment_end = offset + int(start[1])
            frame_end = segment_end + CRC_LENGTH
            boundary = find_boundary(buffer, offset, frame_end)
            if boundary is not None:
                frames.append(reject_frame(buffer[offset:boundary], "invalid_frame_length"))
            elif frame_end <= len(buffer):
                frames.append(decode_frame(buffer[offset:segment_end], buffer[segment_end:frame_end]))
            else:
                self._buffer = buffer[start.start() :]
                return frames
        self._buffer = buffer[max(offset, len(buffer) - MAX_FRAME_START_LENGTH) :]
        return frames


def find_boundary(buffer: bytes, start: int, end: int) -> int | None:
    """Return the index of the first CR LF or frame start in `buffer[start:end]`, or None.

    A boundary inside the declared length means that the length is wrong or the frame is truncated.
    Waiting for the remaining bytes would delay the following frames.
    """
    if next_start := FRAME_START.search(buffer, start, end):
        end = next_start.start()
    line_end = buffer.find(b"\r\n", start, end)
    if line_end >= 0:
        return line_end
    return end if next_start else None

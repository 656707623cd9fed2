import io
import wave
from pathlib import Path

import av
import numpy as np

from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.waveform import SAMPLE_RATE, Samples, to_pcm16

AAC_BIT_RATE = 32_000


def decode_channels(path: Path) -> tuple[Samples, int]:
    """Return one row of samples for each channel of the file, and its sample rate."""
    converter = av.AudioResampler(format="dblp")
    try:
        with av.open(str(path.resolve())) as container:
            if not container.streams.audio:
                raise AudioError("unreadable: the file has no audio stream")
            frames = [
                converted_frame
                for frame in container.decode(audio=0)
                for converted_frame in converter.resample(frame)
            ]
    except av.FFmpegError as error:
        raise AudioError(f"unreadable: {error.strerror}") from error
    except ValueError as error:
        raise AudioError("unreadable: the audio format changes within the file") from error
    if not frames:
        raise AudioError("silent: the file has no samples")
    channels = np.hstack([frame.to_ndarray() for frame in frames], dtype=np.float64)
    if not np.isfinite(channels).all():
        raise AudioError("unreadable: a sample is NaN or infinite")
    return channels, frames[0].sample_rate


def decode_mono(path: Path) -> Samples:
    channels, sample_rate = decode_channels(path)
    return resample(channels[0], sample_rate)


def resample(samples: Samples, source_rate: int) -> Samples:
    """Convert `samples` from `source_rate` to `SAMPLE_RATE`."""
    resampler = av.AudioResampler(format="dblp", layout="mono", rate=SAMPLE_RATE)
    frames = [*resampler.resample(create_frame(samples, source_rate)), *resampler.resample(None)]
    return np.concatenate([frame.to_ndarray()[0] for frame in frames], dtype=np.float64)


def encode_m4a(samples: Samples) -> bytes:
    buffer = io.BytesIO()
    # bitexact omits FFmpeg's version, which would change every hash at an upgrade.
    with av.open(buffer, "w", format="ipod", options={"fflags": "+bitexact"}) as container:
        stream = container.add_stream(
            "aac", rate=SAMPLE_RATE, layout="mono", options={"flags": "+bitexact"}
        )
        stream.cctx.bit_rate = AAC_BIT_RATE
        container.mux(stream.encode(create_frame(samples, SAMPLE_RATE)))
        container.mux(stream.encode(None))
    return buffer.getvalue()


def encode_wav(samples: Samples) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(2)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(to_pcm16(samples))
    return buffer.getvalue()


def create_frame(samples: Samples, sample_rate: int) -> av.AudioFrame:
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="dblp", layout="mono")
    frame.sample_rate = sample_rate
    frame.pts = 0
    return frame

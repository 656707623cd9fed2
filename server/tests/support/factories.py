import json
from functools import cache

import av
import numpy as np

from fennlo_server.pipeline.catalog import Direction
from fennlo_server.pipeline.mastering import EncodedAudio
from fennlo_server.pipeline.noise import synthesize_noise
from fennlo_server.pipeline.speech import synthesize_speech
from fennlo_server.pipeline.store import lock_content, publish_audio
from fennlo_server.pipeline.waveform import SAMPLE_RATE

TEXTS = {"touch-dog": "Touch the dog.", "touch-banana": "Touch the big banana."}

create_speech = cache(synthesize_speech)
create_noise = cache(synthesize_noise)


def create_direction(audio_key="touch-dog", text="Touch the dog.", category_id="basic"):
    return Direction(audio_key, category_id, 1, text)


def write_catalog(directory, texts, file_name="basic.json"):
    exercises = [
        {"id": key, "categoryId": "basic", "level": 1, "text": text, "audioKey": key}
        for key, text in texts.items()
    ]
    directory.mkdir(exist_ok=True)
    (directory / file_name).write_text(json.dumps({"exercises": exercises, "scenes": []}))


def write_audio(path, samples, codec="pcm_s16le", sample_rate=SAMPLE_RATE):
    """Write `samples`, which are mono or one row for each channel."""
    channels = np.atleast_2d(samples)
    layout = "mono" if len(channels) == 1 else "stereo"
    frame = av.AudioFrame.from_ndarray(channels, format="dblp", layout=layout)
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    with av.open(str(path), "w") as container:
        stream = container.add_stream(codec, rate=sample_rate, layout=layout)
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def publish_contents(app, contents_by_key):
    """Publish the given bytes as the whole pack, without running the audio pipeline."""
    items = [create_direction(key) for key in contents_by_key]
    audio = {
        key: EncodedAudio(content, 900, [120, 400]) for key, content in contents_by_key.items()
    }
    with app.app_context(), lock_content():
        publish_audio(items, audio)

"""The pack: every direction of the catalog, and the noise loops."""

from dataclasses import dataclass
from pathlib import Path

from fennlo_server.pipeline.catalog import Direction, load_directions
from fennlo_server.pipeline.mastering import EncodedAudio, master_loop, master_speech
from fennlo_server.pipeline.noise import NOISE_GENERATORS, synthesize_noise
from fennlo_server.pipeline.speech import synthesize_speech
from fennlo_server.pipeline.waveform import Samples


@dataclass(frozen=True)
class NoiseLoop:
    audio_key: str


PackItem = Direction | NoiseLoop


def load_pack_items(catalog_directory: Path) -> list[PackItem]:
    return [*map(NoiseLoop, NOISE_GENERATORS), *load_directions(catalog_directory)]


def synthesize_item(item: PackItem) -> Samples:
    if isinstance(item, Direction):
        return synthesize_speech(item.text)
    return synthesize_noise(item.audio_key)


def master_item(item: PackItem, samples: Samples) -> EncodedAudio:
    if isinstance(item, Direction):
        return master_speech(samples, item.words)
    return master_loop(samples)

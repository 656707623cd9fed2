import shutil
import subprocess
from dataclasses import dataclass
from functools import cache
from itertools import pairwise
from pathlib import Path
from tempfile import TemporaryDirectory

from click import ClickException

from fennlo_server.pipeline.codec import decode_mono
from fennlo_server.pipeline.waveform import Samples

LEXICON_PATH = Path(__file__).with_name("pronunciations.txt")


@dataclass(frozen=True)
class Utterance:
    samples: Samples
    # The middle of each pause between two phrases.
    pause_times_ms: list[float]


def require_flite() -> None:
    if shutil.which("flite") is None:
        raise ClickException(
            "flite is not on PATH, so the audio cannot be built. "
            "Install it with `sudo apt install flite` or `brew install flite`."
        )


@cache
def load_lexicon() -> dict[str, str]:
    """Return the phones of each word whose pronunciation is overridden."""
    lines = LEXICON_PATH.read_text(encoding="utf-8").splitlines()
    entries = [line.split(":") for line in lines if ":" in line and not line.startswith("#")]
    return {word.strip(): phones.strip() for word, phones in entries}


def run_flite(text: str, voice: str, duration_stretch: float) -> Utterance:
    with TemporaryDirectory() as directory:
        path = Path(directory, "utterance.wav")
        command = ["flite", "-voice", voice, "-add_lex", str(LEXICON_PATH), "-psdur"]
        command += ["--setf", f"duration_stretch={duration_stretch}", "-t", text, "-o", str(path)]
        output = subprocess.check_output(command, text=True)
        return Utterance(decode_mono(path), parse_pause_times(output))


def parse_pause_times(output: str) -> list[float]:
    """Parse `-psdur` output, such as "pau:0.21 t:0.32": each phone with its end in seconds."""
    segments = [segment.split(":") for segment in output.split()]
    return [
        (float(start) + float(end)) / 2 * 1000
        for (_, start), (phone, end) in pairwise(segments[:-1])
        if phone == "pau"
    ]

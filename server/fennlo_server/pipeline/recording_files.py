"""Matches the files of a recording directory to audio keys."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Collection
from difflib import get_close_matches
from pathlib import Path

AUDIO_EXTENSIONS = {".wav", ".flac", ".mp3", ".m4a"}


def match_recordings(
    directory: Path, audio_keys: Collection[str], required_keys: Collection[str]
) -> tuple[dict[str, Path], list[str]]:
    """Return the recording of each key that has exactly one, and a line for each problem."""
    files_by_key = group_files_by_key(directory)
    recordings: dict[str, Path] = {}
    problems = [f"{key}.wav: missing" for key in required_keys if key not in files_by_key]
    for key, paths in files_by_key.items():
        audio_paths = [path for path in paths if is_audio_file(path)]
        if key not in audio_keys:
            problems += [describe_unknown_file(path, audio_keys) for path in audio_paths]
        elif not audio_paths:
            problems.append(f"{paths[0]}: unsupported format: save it as WAV, FLAC, MP3 or M4A")
        elif len(audio_paths) > 1:
            problems += [f"{path}: duplicate of {audio_paths[0]}" for path in audio_paths[1:]]
        else:
            recordings[key] = audio_paths[0]
    return recordings, problems


def group_files_by_key(directory: Path) -> dict[str, list[Path]]:
    """Group the files under `directory`, skipping dot files such as macOS's `._name.wav`."""
    files_by_key = defaultdict(list)
    for path in sorted(directory.rglob("*")):
        is_hidden = any(part.startswith(".") for part in path.relative_to(directory).parts)
        if path.is_file() and not is_hidden:
            files_by_key[derive_audio_key(path)].append(path)
    return dict(files_by_key)


def derive_audio_key(path: Path) -> str:
    """Return "touch-the-dog" for a name such as "Touch the_Dog .WAV"."""
    stem = Path(path.stem)
    # A file manager that hides extensions leads people to save "name.wav.wav".
    name = stem.stem if is_audio_file(stem) else stem.name
    return "-".join(re.findall(r"[^\W_]+", unicodedata.normalize("NFKC", name).casefold()))


def is_audio_file(path: Path) -> bool:
    return path.suffix.strip().lower() in AUDIO_EXTENSIONS


def describe_unknown_file(path: Path, audio_keys: Collection[str]) -> str:
    similar_keys = get_close_matches(derive_audio_key(path), audio_keys, n=1, cutoff=0.8)
    suggestion = f" (the closest is {similar_keys[0]})" if similar_keys else ""
    return f"{path}: unknown name: it is not in the recording script{suggestion}"

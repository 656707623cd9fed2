import pytest

from fennlo_server.pipeline.recording_files import match_recordings


def match_files(directory, *file_names):
    for file_name in file_names:
        (directory / file_name).parent.mkdir(parents=True, exist_ok=True)
        (directory / file_name).touch()
    return match_recordings(directory, ["touch-dog"], required_keys=["touch-dog"])


@pytest.mark.parametrize(
    "file_name",
    [
        "touch-dog.WAV",
        "Touch-Dog.Flac",
        " touch dog .mp3",
        "touch_dog.m4a",
        "touch\N{NO-BREAK SPACE}dog.wav",
        "touch-dog.wav.m4a",
        "Level 1/touch-dog.wav",
    ],
)
def test_matches_a_file_name_as_people_save_it(tmp_path, file_name):
    assert match_files(tmp_path, file_name) == ({"touch-dog": tmp_path / file_name}, [])


@pytest.mark.parametrize(
    "file_name",
    [
        ".DS_Store",
        "._touch-dog.wav",
        "__MACOSX/._touch-dog.wav",
        ".Trashes/touch-dog.wav",
        "Thumbs.db",
        "script.csv",
        "touch-dog.aup3",
    ],
)
def test_ignores_a_file_that_is_not_a_recording(tmp_path, file_name):
    expected = ({"touch-dog": tmp_path / "touch-dog.wav"}, [])

    assert match_files(tmp_path, "touch-dog.wav", file_name) == expected


@pytest.mark.parametrize(
    ("file_names", "message"),
    [
        ([], "touch-dog.wav: missing"),
        (["touch-dog.ogg"], "touch-dog.ogg: unsupported format"),
        (["touch-dog.mp3", "touch-dog.wav"], "touch-dog.wav: duplicate of"),
        (["touch-dog.wav", "touch-dog (1).wav"], "the closest is touch-dog"),
        (["touch-dog.wav", "New Recording.m4a"], "New Recording.m4a: unknown name"),
    ],
)
def test_names_the_cause_of_a_mismatch(tmp_path, file_names, message):
    _, [problem] = match_files(tmp_path, *file_names)

    assert message in problem

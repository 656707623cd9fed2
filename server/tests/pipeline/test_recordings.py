import numpy as np
import pytest

from fennlo_server.pipeline.errors import AudioError
from fennlo_server.pipeline.flite import run_flite
from fennlo_server.pipeline.mastering import master_speech
from fennlo_server.pipeline.recordings import read_recording
from fennlo_server.pipeline.waveform import SAMPLE_RATE
from tests.support.factories import TEXTS, create_noise, create_speech, write_audio, write_catalog
from tests.support.manifest import get_clips, get_manifest


@pytest.fixture
def speech():
    return create_speech(TEXTS["touch-dog"])


@pytest.fixture
def _misnamed_recording(catalog_directory, recording_directory, speech):
    write_catalog(catalog_directory, {"touch-ball": "Touch the ball."}, "temporal.json")
    write_audio(recording_directory / "touch-ball.wav", speech)


@pytest.mark.parametrize(
    ("file_name", "codec", "sample_rate"),
    [
        ("dog.wav", "pcm_s24le", 96_000),
        ("dog.wav", "pcm_f32le", 11_025),
        ("dog.flac", "flac", 22_050),
        ("dog.mp3", "mp3", 48_000),
        ("dog.m4a", "aac", 44_100),
    ],
)
def test_finds_the_same_word_starts_in_every_format(
    tmp_path, speech, file_name, codec, sample_rate
):
    words = ["touch", "the", "dog"]
    write_audio(tmp_path / file_name, [np.pad(speech, SAMPLE_RATE)] * 2, codec, sample_rate)

    audio = master_speech(read_recording(tmp_path / file_name), words)

    assert audio.word_starts_ms == pytest.approx(
        master_speech(speech, words).word_starts_ms, abs=40
    )


@pytest.mark.parametrize("left_gain", [0, -0.9])
def test_reads_the_louder_channel(tmp_path, speech, left_gain):
    write_audio(tmp_path / "dog.wav", [speech * left_gain, speech])

    assert np.allclose(read_recording(tmp_path / "dog.wav"), speech, atol=0.001)


def test_accepts_a_recording_normalized_to_full_scale(tmp_path, speech):
    write_audio(tmp_path / "dog.wav", speech / np.abs(speech).max())

    assert len(read_recording(tmp_path / "dog.wav")) == len(speech)


def test_rejects_a_clipped_recording_that_was_attenuated(tmp_path, speech):
    write_audio(tmp_path / "dog.wav", np.clip(speech * 8, -1, 1) / 2)

    with pytest.raises(AudioError, match="clipped"):
        read_recording(tmp_path / "dog.wav")


@pytest.mark.parametrize("content", [b"", b"not audio"])
def test_rejects_a_file_that_is_not_audio(tmp_path, content):
    (tmp_path / "dog.wav").write_bytes(content)

    with pytest.raises(AudioError, match="unreadable"):
        read_recording(tmp_path / "dog.wav")


@pytest.mark.parametrize(
    ("samples", "message"), [(np.full(2, 0.1), "too short"), (np.full(SAMPLE_RATE, np.nan), "NaN")]
)
def test_rejects_unusable_samples(tmp_path, samples, message):
    write_audio(tmp_path / "dog.wav", samples, "pcm_f32le")

    with pytest.raises(AudioError, match=message):
        read_recording(tmp_path / "dog.wav")


def test_rejects_a_file_whose_sample_rate_changes(tmp_path, speech):
    first_path, second_path = tmp_path / "first.aac", tmp_path / "second.aac"
    write_audio(first_path, speech, "aac", 16_000)
    write_audio(second_path, speech, "aac", 24_000)
    (tmp_path / "dog.m4a").write_bytes(first_path.read_bytes() + second_path.read_bytes())

    with pytest.raises(AudioError, match="format changes"):
        read_recording(tmp_path / "dog.m4a")


def test_lists_every_problem(run_content_command, catalog_directory, recording_directory, speech):
    write_catalog(catalog_directory, dict.fromkeys("abcd", TEXTS["touch-dog"]), "temporal.json")
    write_audio(recording_directory / "b.wav", speech * 0)
    write_audio(recording_directory / "c.wav", np.clip(speech * 8, -1, 1))
    write_audio(recording_directory / "d.wav", create_noise("noise-white")[: len(speech)])

    output = run_content_command("publish", recording_directory).output

    assert "a.wav: missing" in output
    assert "b.wav: silent" in output
    assert "c.wav: clipped" in output
    assert "d.wav: unalignable" in output


@pytest.mark.usefixtures("_misnamed_recording")
def test_names_the_words_of_a_misnamed_recording(run_content_command, recording_directory):
    output = run_content_command("publish", recording_directory).output

    assert 'ball.wav: wrong words: expected "touch the ball", recognized "touch the dog"' in output


@pytest.mark.usefixtures("_misnamed_recording")
def test_suggests_skipping_the_word_check(run_content_command, recording_directory):
    assert "--skip-word-check" in run_content_command("publish", recording_directory).output


@pytest.mark.usefixtures("_misnamed_recording")
def test_can_skip_the_word_check(run_content_command, recording_directory):
    result = run_content_command("publish", "--skip-word-check", recording_directory)

    assert "3 of 3 clips changed" in result.output


def test_accepts_another_voice(run_content_command, recording_directory):
    samples = run_flite(TEXTS["touch-dog"], voice="slt", duration_stretch=1).samples
    write_audio(recording_directory / "touch-dog.wav", samples)

    assert run_content_command("publish", recording_directory).exit_code == 0


def test_changes_nothing_when_a_file_has_a_problem(
    run_content_command, recording_directory, content_directory, client, speech
):
    write_audio(recording_directory / "touch-dog.wav", speech * 0)

    result = run_content_command("publish", recording_directory)

    assert result.exit_code == 1
    assert get_clips(client) == {}
    assert list(content_directory.glob("*.m4a")) == []


def test_keeps_the_version_for_unchanged_recordings(
    run_content_command, recording_directory, client
):
    run_content_command("publish", recording_directory)
    content_version = get_manifest(client)["contentVersion"]

    result = run_content_command("publish", recording_directory)

    assert f"{content_version}: 0 of 2 clips changed" in result.output


def test_partial_publish_replaces_only_the_given_clips(run_content_command, recording_directory):
    run_content_command("build")
    (recording_directory / "touch-banana.wav").unlink()

    result = run_content_command("publish", "--partial", recording_directory)

    assert "1 of 6 clips changed" in result.output


def test_suggests_a_partial_publish_for_an_incomplete_set(run_content_command, recording_directory):
    (recording_directory / "touch-banana.wav").unlink()

    assert "--partial" in run_content_command("publish", recording_directory).output


def test_suggests_a_build_for_clips_without_audio(run_content_command, recording_directory):
    result = run_content_command("publish", recording_directory)

    assert "`flask content build` to synthesize the other 4" in result.output


def test_rejects_a_directory_without_recordings(run_content_command, catalog_directory):
    assert "holds no WAV" in run_content_command("publish", "--partial", catalog_directory).output

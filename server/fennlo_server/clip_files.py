"""How audio keys and hashes map to files in the content directory."""

AUDIO_KEY_PATTERN = "^[a-z0-9][a-z0-9-]*$"
SHA256_PATTERN = "^[0-9a-f]{64}$"
NOISE_KEY_PREFIX = "noise-"

SPEECH_MEDIA_TYPE = "audio/mp4"
NOISE_MEDIA_TYPE = "audio/wav"


def is_noise_key(audio_key: str) -> bool:
    return audio_key.startswith(NOISE_KEY_PREFIX)


def get_file_name(audio_key: str, sha256: str) -> str:
    return f"{sha256}.wav" if is_noise_key(audio_key) else f"{sha256}.m4a"


def get_media_type(audio_key: str) -> str:
    return NOISE_MEDIA_TYPE if is_noise_key(audio_key) else SPEECH_MEDIA_TYPE

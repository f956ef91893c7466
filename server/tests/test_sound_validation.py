import numpy as np
import pytest

from tests.builders import SAMPLE_RATE, build_noise, encode_wav
from wakelore.sounds.validation import InvalidSoundError, validate_sound


def build_tone(cycle_count: float) -> bytes:
    phase = np.linspace(0, 2 * np.pi * cycle_count, 30 * SAMPLE_RATE, endpoint=False)
    return encode_wav(8000 * np.sin(phase))


def build_fading_noise() -> bytes:
    samples = build_noise()
    samples[-SAMPLE_RATE:] *= np.linspace(1, 0, SAMPLE_RATE)
    return encode_wav(samples)


VALID_SOUNDS = {"noise": encode_wav(build_noise()), "whole cycles": build_tone(3000)}
INVALID_SOUNDS = {
    "not a PCM WAV": b"ID3" + bytes(100),
    "32-bit": encode_wav(build_noise(), sample_width=4),
    "incomplete": encode_wav(build_noise())[:-1001],
    "at least 30": encode_wav(build_noise(seconds=29.9)),
    "larger than 6 MB": encode_wav(build_noise(seconds=188)),
    "silent": encode_wav(build_noise() * 0),
    "gap": build_fading_noise(),
    "click": build_tone(3000.25),
}


@pytest.mark.parametrize("name", VALID_SOUNDS)
def test_seamless_loop_is_accepted(name: str) -> None:
    assert validate_sound(VALID_SOUNDS[name]).duration_seconds == 30


@pytest.mark.parametrize("expected_text", INVALID_SOUNDS)
def test_invalid_sound_is_refused_with_the_cause(expected_text: str) -> None:
    with pytest.raises(InvalidSoundError, match=expected_text):
        validate_sound(INVALID_SOUNDS[expected_text])

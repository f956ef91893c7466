"""Renders the models as the sleep sounds that the server publishes."""

from collections.abc import Callable

from wakelore.enums import SoundId
from wakelore.synthesis import nature, steady
from wakelore.synthesis.loop import Loop, Signal
from wakelore.synthesis.mastering import encode_wav, master_signal

DURATION_SECONDS = 60
SAMPLE_RATE = 32_000

_LOUDNESS_LUFS = -22
_PEAK_DBFS = -5
_MODELS: dict[SoundId, Callable[[Loop], Signal]] = {
    SoundId.RAIN: nature.render_rain,
    SoundId.FOREST: nature.render_forest,
    SoundId.FIREPLACE: nature.render_fireplace,
    SoundId.OCEAN: nature.render_ocean,
    SoundId.FAN: steady.render_fan,
    SoundId.AIR_CONDITIONER: steady.render_air_conditioner,
    SoundId.BROWN_NOISE: steady.render_brown_noise,
    SoundId.WHITE_NOISE: steady.render_white_noise,
}


def synthesize_sleep_sound(sound_id: SoundId) -> bytes:
    """Return the WAV file of sound_id."""
    loop = Loop(sound_id, duration_seconds=DURATION_SECONDS, sample_rate=SAMPLE_RATE)
    signal = master_signal(
        _MODELS[sound_id](loop), SAMPLE_RATE, loudness_lufs=_LOUDNESS_LUFS, peak_dbfs=_PEAK_DBFS
    )
    return encode_wav(signal, SAMPLE_RATE)

"""Sets the loudness of a signal and encodes it."""

import io

import numpy as np
import pyloudnorm
from scipy import ndimage
from scipy.io import wavfile

from wakelore.synthesis.loop import Signal, convert_decibels

_LIMITER_WINDOW_SECONDS = 0.02
# Limiting lowers the loudness, so gain and limiter alternate until they converge.
_PASS_COUNT = 4


def master_signal(
    signal: Signal, sample_rate: int, *, loudness_lufs: float, peak_dbfs: float
) -> Signal:
    """Return signal at the integrated loudness loudness_lufs, with no sample above peak_dbfs."""
    meter = pyloudnorm.Meter(sample_rate)
    ceiling = float(convert_decibels(peak_dbfs))
    for _ in range(_PASS_COUNT):
        signal = signal * convert_decibels(loudness_lufs - meter.integrated_loudness(signal))
        if np.abs(signal).max() <= ceiling:
            break
        signal = _limit_peaks(signal, ceiling, round(_LIMITER_WINDOW_SECONDS * sample_rate))
    return signal


def encode_wav(signal: Signal, sample_rate: int) -> bytes:
    """Return a mono 16-bit PCM WAV file. The samples of signal are between -1 and 1."""
    buffer = io.BytesIO()
    wavfile.write(buffer, sample_rate, np.round(signal * np.iinfo(np.int16).max).astype(np.int16))
    return buffer.getvalue()


def _limit_peaks(signal: Signal, ceiling: float, radius: int) -> Signal:
    """Ramp the gain down around each peak. The windows wrap, so a periodic signal stays so."""
    required_gains = ceiling / np.maximum(np.abs(signal), ceiling)
    held_gains = ndimage.minimum_filter1d(required_gains, 2 * radius + 1, mode="wrap")
    return signal * ndimage.uniform_filter1d(held_gains, 2 * radius + 1, mode="wrap")

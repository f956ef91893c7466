"""Measurements of mono audio that the ring and sleep sound tests share."""

import io
from dataclasses import dataclass

import numpy as np
import pyloudnorm
from scipy import signal
from scipy.io import wavfile

from wakelore.synthesis.loop import Signal


@dataclass(frozen=True)
class Recording:
    # Between -1 and 1.
    samples: Signal
    sample_rate: int

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / self.sample_rate

    def slice_seconds(self, start: float, end: float) -> "Recording":
        samples = self.samples[round(start * self.sample_rate) : round(end * self.sample_rate)]
        return Recording(samples, self.sample_rate)

    def filter_band(self, low_hz: float, high_hz: float) -> "Recording":
        sections = signal.butter(4, [low_hz, high_hz], "band", fs=self.sample_rate, output="sos")
        return Recording(np.asarray(signal.sosfilt(sections, self.samples)), self.sample_rate)

    def measure_loudness_lufs(self) -> float:
        return float(pyloudnorm.Meter(self.sample_rate).integrated_loudness(self.samples))

    def measure_peak_dbfs(self) -> float:
        return float(20 * np.log10(np.abs(self.samples).max()))

    def measure_levels_db(self, window_seconds: float) -> Signal:
        """Return the RMS level of each consecutive window."""
        windows = self.samples.reshape(-1, round(window_seconds * self.sample_rate))
        return np.asarray(10 * np.log10(np.mean(windows**2, axis=1)))

    def measure_density_db(self) -> Signal:
        """Return the power spectral density, indexed by frequency in Hz."""
        return np.asarray(10 * np.log10(signal.welch(self.samples, nperseg=self.sample_rate)[1]))


def decode_wav(content: bytes) -> Recording:
    sample_rate, samples = wavfile.read(io.BytesIO(content))
    assert (samples.dtype.name, samples.ndim) == ("int16", 1), "expected mono 16-bit PCM"
    return Recording(samples.astype(np.float64) / 2**15, sample_rate)

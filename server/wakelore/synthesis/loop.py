"""Signal operations on a circular buffer, whose results are periodic by construction."""

import zlib
from collections.abc import Callable

import numpy as np
from numpy.typing import NDArray
from scipy import fft

Signal = NDArray[np.float64]


def convert_decibels(decibels: Signal | float) -> Signal:
    """Return the amplitude ratio."""
    return np.asarray(10 ** (decibels / 20))


def normalize_rms(signal: Signal) -> Signal:
    return signal / float(np.sqrt(np.mean(signal**2)))


def mix_layers(*layers: tuple[Signal, float]) -> Signal:
    """Sum (signal, level_db) pairs, each scaled to an RMS of level_db."""
    scaled_layers = [normalize_rms(signal) * convert_decibels(level) for signal, level in layers]
    return np.asarray(np.sum(scaled_layers, axis=0))


class Loop:
    """The time base and the random generator of one sound. name is the seed."""

    def __init__(self, name: str, *, duration_seconds: int, sample_rate: int) -> None:
        self.duration_seconds = duration_seconds
        self.sample_rate = sample_rate
        self.sample_count = duration_seconds * sample_rate
        self.random = np.random.default_rng(zlib.crc32(name.encode()))
        self.times = self.create_times(duration_seconds)
        self._frequencies = fft.rfftfreq(self.sample_count, 1 / sample_rate)

    def create_times(self, duration_seconds: float) -> Signal:
        return np.arange(round(duration_seconds * self.sample_rate)) / self.sample_rate

    def create_silence(self) -> Signal:
        return np.zeros(self.sample_count)

    def create_noise(self, low_hz: float, high_hz: float, *, octave_slope_db: float = 0) -> Signal:
        """Return band-limited noise with an RMS of 1. A slope of -3 is pink and -6 is brown."""
        octaves = np.log2(np.maximum(self._frequencies, low_hz) / low_hz)
        gains = self._get_band_gains(low_hz, high_hz) * convert_decibels(octave_slope_db * octaves)
        return self._create_shaped_noise(gains)

    def create_drift(self, rate_hz: float, depth_db: float) -> Signal:
        """Return a gain that varies randomly, at about rate_hz, within depth_db of unity."""
        gains = np.exp(-((self._frequencies / rate_hz) ** 2)) * (self._frequencies > 0)
        return convert_decibels(depth_db * np.tanh(self._create_shaped_noise(gains)))

    def create_harmonics(self, fundamental_hz: float, amplitudes: list[float]) -> Signal:
        """Return a steady tone. fundamental_hz is rounded to a whole cycle count per loop."""
        cycle_count = round(fundamental_hz * self.duration_seconds)
        spectrum = np.zeros(len(self._frequencies), dtype=np.complex128)
        for number, amplitude in enumerate(amplitudes, start=1):
            spectrum[cycle_count * number] = amplitude * np.exp(2j * np.pi * self.random.random())
        return fft.irfft(spectrum * self.sample_count / 2, self.sample_count)

    def create_glide(self, frequencies_hz: Signal) -> Signal:
        """Return a sine whose frequency at each sample is given."""
        return np.sin(2 * np.pi * np.cumsum(frequencies_hz) / self.sample_rate)

    def filter_band(self, signal: Signal, low_hz: float, high_hz: float) -> Signal:
        return fft.irfft(fft.rfft(signal) * self._get_band_gains(low_hz, high_hz), len(signal))

    def add_event(self, signal: Signal, event: Signal, start_seconds: float) -> None:
        """Add event to signal in place. What passes the end continues at the start."""
        indexes = round(start_seconds * self.sample_rate) + np.arange(len(event))
        signal[indexes % self.sample_count] += event

    def scatter_events(self, rate_hz: float, create_event: Callable[[], Signal]) -> Signal:
        """Return events at uniformly random times, rate_hz per second on average."""
        signal = self.create_silence()
        for _ in range(round(rate_hz * self.duration_seconds)):
            self.add_event(signal, create_event(), self.random.uniform(0, self.duration_seconds))
        return signal

    def add_reverb(self, signal: Signal, decay_seconds: float, wet_gain: float) -> Signal:
        """Return signal plus a diffuse tail that falls by 60 dB in decay_seconds."""
        times = self.create_times(decay_seconds)
        envelope = convert_decibels(-60 * times / decay_seconds) * (times > 0.02)
        response = self.random.standard_normal(len(times)) * envelope
        response *= wet_gain / np.linalg.norm(response)
        return signal + fft.irfft(fft.rfft(signal) * fft.rfft(response, len(signal)), len(signal))

    def _get_band_gains(self, low_hz: float, high_hz: float) -> Signal:
        """Return the magnitude response of second-order Butterworth high-pass and low-pass."""
        low_ratios = (self._frequencies / low_hz) ** 4
        high_ratios = (self._frequencies / high_hz) ** 4
        return np.sqrt(low_ratios / (1 + low_ratios) / (1 + high_ratios))

    def _create_shaped_noise(self, gains: Signal) -> Signal:
        spectrum = self.random.standard_normal(2 * len(gains)).view(np.complex128)
        return normalize_rms(fft.irfft(spectrum * gains, self.sample_count))

"""The instruments of the ring sounds. Each renders one note of a given frequency."""

from collections.abc import Callable
from typing import NamedTuple

import numpy as np
from scipy.signal import windows

from wakelore.synthesis.loop import Loop, Signal

Instrument = Callable[[Loop, float], Signal]


class Partial(NamedTuple):
    frequency_ratio: float
    amplitude: float
    # The time constant of the exponential decay.
    decay_seconds: float


def render_celesta(loop: Loop, frequency_hz: float) -> Signal:
    partials = [Partial(1, 1, 0.6), Partial(2, 0.3, 0.35), Partial(4, 0.16, 0.12)]
    return _render_partials(loop, frequency_hz, partials, attack_seconds=0.005)


def render_pad(loop: Loop, frequency_hz: float) -> Signal:
    # Slightly detuned partials beat against each other, as the players of an ensemble do.
    partials = [Partial(1, 1, 1.3), Partial(1.003, 0.4, 1.3), Partial(2.002, 0.5, 1)]
    return _render_partials(loop, frequency_hz, partials, attack_seconds=0.35)


def render_marimba(loop: Loop, frequency_hz: float) -> Signal:
    # The overtones of a marimba bar are tuned to about 4 and 10 times its fundamental.
    partials = [Partial(1, 1, 0.2), Partial(3.98, 0.4, 0.05), Partial(9.9, 0.12, 0.015)]
    return _render_partials(loop, frequency_hz, partials, attack_seconds=0.002)


def render_bell(loop: Loop, frequency_hz: float) -> Signal:
    partials = [
        Partial(0.5, 0.25, 1.1),
        Partial(1, 1, 0.8),
        Partial(1.002, 0.3, 0.8),
        Partial(1.25, 0.2, 0.3),
        Partial(1.5, 0.2, 0.3),
        Partial(2, 0.7, 0.5),
        Partial(3.01, 0.35, 0.25),
        Partial(4.17, 0.2, 0.12),
        Partial(5.43, 0.12, 0.06),
    ]
    return _render_partials(loop, frequency_hz, partials, attack_seconds=0.003)


def render_harp(loop: Loop, frequency_hz: float) -> Signal:
    partials = [Partial(number, number**-1.4, 0.7 / number) for number in range(1, 7)]
    return _render_partials(loop, frequency_hz, partials, attack_seconds=0.004)


def render_pulse(loop: Loop, frequency_hz: float) -> Signal:
    # Odd harmonics with faster decays: a square wave through a closing low-pass filter.
    partials = [Partial(number, 1 / number, 0.11 / number**0.5) for number in (1, 3, 5, 7)]
    return _render_partials(loop, frequency_hz, partials, attack_seconds=0.004)


def render_chirp(loop: Loop, frequency_hz: float) -> Signal:
    """A short bird call that falls onto frequency_hz."""
    times = loop.create_times(0.09)
    return _render_call(loop, frequency_hz * (1 + 0.45 * np.exp(-times / 0.022)))


def render_whistle(loop: Loop, frequency_hz: float) -> Signal:
    """A long bird call that rises onto frequency_hz."""
    times = loop.create_times(0.28)
    vibrato = 0.008 * np.sin(2 * np.pi * 28 * times)
    return _render_call(loop, frequency_hz * (1 - 0.25 * np.exp(-times / 0.04) + vibrato))


def render_trill(loop: Loop, frequency_hz: float) -> Signal:
    """A bird call that alternates quickly around frequency_hz."""
    oscillation = np.sin(2 * np.pi * 17 * loop.create_times(0.55))
    return _render_call(loop, frequency_hz * (1 + 0.09 * oscillation)) * (0.6 + 0.4 * oscillation)


def _render_call(loop: Loop, frequencies_hz: Signal) -> Signal:
    return loop.create_glide(frequencies_hz) * windows.tukey(len(frequencies_hz), 0.6)


def _render_partials(
    loop: Loop, frequency_hz: float, partials: list[Partial], *, attack_seconds: float
) -> Signal:
    times = loop.create_times(5 * max(partial.decay_seconds for partial in partials))
    note = np.zeros(len(times))
    for ratio, amplitude, decay_seconds in partials:
        # A partial above the Nyquist frequency would alias.
        if frequency_hz * ratio < loop.sample_rate / 2:
            phases = 2 * np.pi * frequency_hz * ratio * times
            note += amplitude * np.sin(phases) * np.exp(-times / decay_seconds)
    end_seconds = times[-1]
    return note * np.interp(
        times, [0, attack_seconds, 0.8 * end_seconds, end_seconds], [0, 1, 1, 0]
    )

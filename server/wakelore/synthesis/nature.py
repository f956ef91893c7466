"""Models of the natural sleep sounds. Layer levels are in dB relative to the main layer."""

import numpy as np

from wakelore.synthesis import instruments
from wakelore.synthesis.loop import Loop, Signal, mix_layers


def render_rain(loop: Loop) -> Signal:
    """Near drops on leaves and in puddles, over the wash of distant ones."""
    wash = loop.create_noise(250, 6000, octave_slope_db=-2.5) * loop.create_drift(0.12, 1.5)
    impacts = loop.scatter_events(140, lambda: _create_burst(loop, 0.0006, 0.003))
    drops = loop.scatter_events(16, lambda: _create_drop(loop))
    return mix_layers(
        (wash, 0),
        (loop.filter_band(impacts, 900, 5500) * loop.create_drift(0.2, 2), -1),
        (loop.add_reverb(drops, decay_seconds=0.35, wet_gain=0.5), -9),
        (loop.create_noise(70, 300), -9),
    )


def render_forest(loop: Loop) -> Signal:
    """Sparse, distant birds over leaves that rustle with each gust."""
    gusts = loop.create_drift(0.13, 3.5)
    wind = loop.create_noise(110, 650, octave_slope_db=-2) * np.sqrt(gusts)
    leaves = loop.create_noise(1300, 5500, octave_slope_db=-3) * loop.create_drift(14, 2.5) * gusts
    birds = loop.add_reverb(_create_birdsong(loop), decay_seconds=1.8, wet_gain=0.8)
    return mix_layers((wind, 0), (leaves, -7), (birds, -13))


def render_fireplace(loop: Loop) -> Signal:
    """Clusters of crackles and a few dull pops, over the low roar of the flames."""
    roar = loop.create_noise(70, 520, octave_slope_db=-2) * loop.create_drift(4, 2.5)
    hiss = loop.create_noise(1500, 5000) * loop.create_drift(1.2, 5)
    crackles = loop.scatter_events(5, lambda: _create_crackle_cluster(loop))
    pops = loop.scatter_events(1.2, lambda: _create_burst(loop, 0.004, 0.009))
    return mix_layers(
        (roar * loop.create_drift(0.2, 1.5), 0),
        (hiss, -24),
        (loop.add_reverb(loop.filter_band(crackles, 900, 5000), 0.25, 0.4), -14),
        (loop.filter_band(pops, 250, 1300), -18),
    )


def render_ocean(loop: Loop) -> Signal:
    """Uneven swells. Each builds low, breaks brighter and recedes as foam."""
    intervals = loop.random.uniform(0.75, 1.25, size=7)
    start_times = np.cumsum(intervals) / intervals.sum() * loop.duration_seconds
    swells, breakers, foam = (loop.create_silence() for _ in range(3))
    for start_seconds in start_times:
        height = loop.random.uniform(0.6, 1)
        rise_seconds = loop.random.uniform(2.8, 3.8)
        swell = height * _create_swell(loop, rise_seconds)
        loop.add_event(swells, swell, start_seconds)
        loop.add_event(breakers, swell**2, start_seconds + 0.6)
        loop.add_event(foam, swell**2, start_seconds + 2)
    return mix_layers(
        (loop.create_noise(70, 500, octave_slope_db=-2) * (0.3 + swells), 0),
        (loop.create_noise(350, 2200, octave_slope_db=-2) * (0.12 + breakers), -2),
        (loop.create_noise(2000, 6500) * loop.create_drift(25, 2) * (0.06 + foam), -12),
    )


def _create_burst(loop: Loop, min_decay_seconds: float, max_decay_seconds: float) -> Signal:
    """Return decaying noise. Most bursts are quiet, and the amplitude has an upper bound."""
    decay_seconds = loop.random.uniform(min_decay_seconds, max_decay_seconds)
    times = loop.create_times(6 * decay_seconds)
    amplitude = loop.random.uniform(0.35, 1) ** 2
    return amplitude * loop.random.uniform(-1, 1, len(times)) * np.exp(-times / decay_seconds)


def _create_drop(loop: Loop) -> Signal:
    """Return the resonance of the bubble that a drop traps, whose pitch rises as it decays."""
    frequency_hz = 700 * 2 ** loop.random.uniform(0, 2.2)
    decay_seconds = 11 / frequency_hz
    times = loop.create_times(6 * decay_seconds)
    tone = loop.create_glide(frequency_hz * (1 + 0.06 * times / decay_seconds))
    return loop.random.uniform(0.2, 1) * tone * np.exp(-times / decay_seconds)


def _create_crackle_cluster(loop: Loop) -> Signal:
    cluster = np.zeros(round(0.2 * loop.sample_rate))
    for _ in range(loop.random.integers(1, 6)):
        burst = _create_burst(loop, 0.0005, 0.0025)
        start_index = loop.random.integers(len(cluster) - len(burst))
        cluster[start_index : start_index + len(burst)] += burst
    return cluster


def _create_birdsong(loop: Loop) -> Signal:
    """Return phrases of three species, one phrase at a random time in each equal interval."""
    # The call, its frequency in Hz, the calls per phrase and the seconds between calls.
    species = [
        (instruments.render_whistle, 2100, 3, 0.42),
        (instruments.render_chirp, 2900, 5, 0.17),
        (instruments.render_trill, 3300, 1, 0),
    ]
    phrase_count = 11
    signal = loop.create_silence()
    for phrase_index, species_index in enumerate(loop.random.permutation(phrase_count)):
        render_call, frequency_hz, call_count, spacing = species[species_index % len(species)]
        position = (phrase_index + loop.random.uniform(0, 0.7)) / phrase_count
        gain = loop.random.uniform(0.5, 1)
        for call_index in range(call_count):
            call = render_call(loop, frequency_hz * loop.random.uniform(0.88, 1.12))
            start_seconds = position * loop.duration_seconds + call_index * spacing
            loop.add_event(signal, gain * call, start_seconds)
    return signal


def _create_swell(loop: Loop, rise_seconds: float) -> Signal:
    """Return an envelope that peaks at 1 after rise_seconds and decays more slowly."""
    progress = loop.create_times(5 * rise_seconds) / rise_seconds
    return (progress * np.exp(1 - progress)) ** 4

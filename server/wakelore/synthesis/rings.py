"""Renders the scores as the ring sounds that the app bundles."""

import itertools

import numpy as np

from wakelore.synthesis.loop import Loop, Signal, convert_decibels
from wakelore.synthesis.mastering import encode_wav, master_signal
from wakelore.synthesis.scores import REST, SCORES, Part

# iOS plays a notification sound only if it is shorter than 30 s.
DURATION_SECONDS = 24
SAMPLE_RATE = 16_000

_LOUDNESS_LUFS = -9
_PEAK_DBFS = -1
_INITIAL_GAIN_DB = -9
_RISE_SECONDS = 8
_RELEASE_SECONDS = 0.2
_SEMITONES = ["C", "C#", "D", "D#", "E", "F", "F#", "G", "G#", "A", "A#", "B"]


def synthesize_ring_sound(sound_id: str) -> bytes:
    """Return the WAV file of SCORES[sound_id]."""
    loop = Loop(sound_id, duration_seconds=DURATION_SECONDS, sample_rate=SAMPLE_RATE)
    music = np.sum([_render_part(loop, part) for part in SCORES[sound_id]], axis=0)
    music = loop.add_reverb(music, decay_seconds=1.2, wet_gain=0.25)
    # A phone speaker reproduces little below 400 Hz, so energy there only costs headroom.
    music = loop.filter_band(music, 400, 6000)
    music = master_signal(music, SAMPLE_RATE, loudness_lufs=_LOUDNESS_LUFS, peak_dbfs=_PEAK_DBFS)
    return encode_wav(music * _create_envelope(loop.times), SAMPLE_RATE)


def _render_part(loop: Loop, part: Part) -> Signal:
    signal = loop.create_silence()
    start_times = np.arange(0, DURATION_SECONDS, part.step_seconds)
    for start_seconds, token in zip(start_times, itertools.cycle(part.pattern.split())):
        if token == REST:
            continue
        for pitch in token.split("+"):
            velocity = part.gain * loop.random.uniform(0.85, 1)
            note = part.instrument(loop, _get_frequency_hz(pitch))
            loop.add_event(signal, velocity * note, float(start_seconds))
    return signal


def _get_frequency_hz(pitch: str) -> float:
    midi_number = 12 * (int(pitch[-1]) + 1) + _SEMITONES.index(pitch[:-1])
    return 440 * 2 ** ((midi_number - 69) / 12)


def _create_envelope(times: Signal) -> Signal:
    """Return the rise in volume. It is zero at both ends, so neither a start nor a loop clicks."""
    rise = convert_decibels(np.interp(times, [0, _RISE_SECONDS], [_INITIAL_GAIN_DB, 0]))
    edge_times = [0, 0.005, times[-1] - _RELEASE_SECONDS, times[-1]]
    return rise * np.interp(times, edge_times, [0, 1, 1, 0])

"""The music of the ring sounds, by the ids of RING_SOUNDS in the app."""

from typing import NamedTuple

from wakelore.synthesis import instruments
from wakelore.synthesis.instruments import Instrument

REST = "."


class Part(NamedTuple):
    instrument: Instrument
    gain: float
    step_seconds: float
    # One token per step: a pitch such as F#5, pitches joined by "+", or REST. Repeats to the end.
    pattern: str


SCORES: dict[str, list[Part]] = {
    "first_light": [
        Part(
            instruments.render_celesta,
            gain=1,
            step_seconds=0.25,
            pattern="""
                C5 E5 G5 C6 .  .  E6 .  D6 C6 .  .    B4 D5 G5 B5 .  .  D6 .  E6 D6 .  .
                C5 E5 A5 C6 .  .  E6 .  G6 E6 .  .    C5 F5 A5 C6 .  .  F6 .  E6 D6 .  .
                E5 G5 C6 E6 .  .  G6 .  F6 E6 .  C6   D5 G5 B5 D6 .  .  G6 .  A6 G6 .  D6
                F5 A5 C6 F6 .  .  A6 .  G6 F6 E6 D6   E5 G5 C6 E6 G6 .  C6+C7 . . . . .
            """,
        ),
        Part(
            instruments.render_pad,
            gain=0.16,
            step_seconds=3,
            pattern="G4+C5+E5 G4+B4+D5 A4+C5+E5 A4+C5+F5 G4+C5+E5 G4+B4+D5 A4+C5+F5 G4+C5+E5",
        ),
    ],
    "marimba": [
        Part(
            instruments.render_marimba,
            gain=1,
            step_seconds=0.125,
            pattern="""
                G5 . B5 D6 . B5 D6 . E6 . D6  .  B5  . A5 B5
                G5 . B5 E6 . B5 E6 . G6 . E6  .  D6  . B5 .
                G5 . C6 E6 . C6 E6 . G6 . A6  G6 E6  . D6 E6
                A5 . D6 F#6 . D6 A6 . G6 G6 F#6 . D6 . .  .
            """,
        ),
        Part(
            instruments.render_marimba,
            gain=0.55,
            step_seconds=0.25,
            pattern="""
                G4 . D5 G4 . D5 B4 D5    E4 . B4 E5 . B4 G4  B4
                C5 . E5 C5 . E5 G4 E5    D5 . A4 D5 . A4 F#5 .
            """,
        ),
    ],
    "harbour_bells": [
        Part(
            instruments.render_bell,
            gain=1,
            step_seconds=0.375,
            pattern="""
                C#6 B5  A5  G#5 F#5 E5 . .    B5  C#6 G#5 A5  F#5 B5 . .
                C#6 A5  F#5 B5  G#5 E5 . .    G#5 B5  E6  B5  F#5 E5 . .
            """,
        ),
        Part(instruments.render_bell, gain=0.55, step_seconds=3, pattern="A4 B4 A4 B4"),
    ],
    "morning_birds": [
        Part(
            instruments.render_whistle,
            gain=0.9,
            step_seconds=0.3,
            pattern="C7 F7 . . . A6 C7 . . .   D7 F7 . . . D7 A#6 . . .",
        ),
        Part(
            instruments.render_chirp,
            gain=0.7,
            step_seconds=0.15,
            pattern="""
                . . . . . F7 F7 F7 . . . . . . . . .  .  . .
                . . . . . G7 F7 D7 . . . . . . . C7 D7 F7 . .
                . . . . . A7 A7 F7 F7 . . . . . . . . .  . .
                . . . . . F7 .  F7 G7 . . . . . . . . .  . .
            """,
        ),
        Part(
            instruments.render_trill,
            gain=0.8,
            step_seconds=0.75,
            pattern=". . . G7 . . . .   . . . F7 . . . C7",
        ),
        Part(
            instruments.render_harp,
            gain=0.55,
            step_seconds=0.375,
            pattern="""
                F4 C5 F5 A5 C6 A5 F5 C5    A#4 D5 F5 A#5 D6 A#5 F5 D5
                A4 C5 F5 A5 C6 A5 F5 C5    A#4 D5 F5 A#5 C5 G5  C6 .
            """,
        ),
    ],
    "bright_pulse": [
        Part(
            instruments.render_pulse,
            gain=1,
            step_seconds=0.125,
            pattern="""
                A5 A5 E6  E6  A6 A6 . .    A5 A5 E6  E6  C#6 C#6 . .
                B5 B5 E6  E6  B6 B6 . .    B5 B5 G#6 G#6 E6  E6  . .
                A5 A5 F#6 F#6 A6 A6 . .    D6 D6 F#6 F#6 B6  A6  . .
            """,
        ),
        Part(
            instruments.render_pulse,
            gain=0.45,
            step_seconds=0.5,
            pattern="A4+E5 A4 A4+C#5 A4   B4+E5 B4 B4+G#5 B4   D5+F#5 D5 D5+A5 D5",
        ),
    ],
}

"""Mono songs of five woodland birds, each different at every call."""

from collections.abc import Sequence

import numpy as np
from numpy.random import Generator
from scipy.interpolate import PchipInterpolator

from sounds.synthesis import SAMPLE_RATE, Signal, create_time_axis, create_tone


def create_blackbird_song(random: Generator) -> Signal:
    """Return a few fluted glides, then a quiet, high twitter."""
    glides = [
        _create_note(
            random,
            list(random.uniform(1_600, 2_700) * random.uniform(0.86, 1.16, 4)),
            random.uniform(0.11, 0.3),
            random.uniform(0.03, 0.09),
        )
        * random.uniform(0.55, 1)
        for _ in range(random.integers(4, 8))
    ]
    twitter = [
        0.25 * _create_note(random, list(random.uniform(4_000, 7_000, 3)), 0.055, 0.025)
        for _ in range(random.integers(3, 8))
    ]
    return np.concatenate(glides + twitter)


def create_great_tit_song(random: Generator) -> Signal:
    """Return a repeated pair of a high and a low note."""
    pitch = random.uniform(4_700, 5_200)
    notes = []
    for _ in range(random.integers(3, 7)):
        notes.append(0.7 * _create_note(random, [1.15 * pitch, pitch, pitch], 0.09, 0.04))
        notes.append(_create_note(random, [0.76 * pitch, 0.71 * pitch, 0.7 * pitch], 0.13, 0.11))
    return np.concatenate(notes)


def create_chaffinch_song(random: Generator) -> Signal:
    """Return three descending trills and a final flourish, in a crescendo."""
    notes = [
        _create_note(random, [1.3 * pitch, pitch, 0.78 * pitch], duration, 0.03)
        for pitch, duration in [(5_000, 0.06), (4_100, 0.045), (3_200, 0.035)]
        for _ in range(random.integers(5, 9))
    ]
    song = np.concatenate([*notes, _create_note(random, [3_000, 5_600, 3_800, 2_400], 0.24, 0)])
    return song * np.linspace(0.35, 1, song.size)


def create_warbler_call(random: Generator) -> Signal:
    """Return one to three rising whistles."""
    contour = list(random.uniform(2_700, 3_200) * np.array([1, 1.06, 1.4]))
    note_count = random.integers(1, 4)
    return np.concatenate([_create_note(random, contour, 0.15, 0.55) for _ in range(note_count)])


def create_wood_pigeon_song(random: Generator) -> Signal:
    """Return two phrases of five low coos."""
    contour = list(random.uniform(440, 480) * np.array([0.88, 1.04, 1, 0.9]))
    rhythm = [(0.25, 0.09), (0.5, 0.1), (0.34, 0.32), (0.2, 0.08), (0.26, 0.45)]
    return np.concatenate([_create_note(random, contour, *timing) for timing in rhythm * 2])


def _create_note(
    random: Generator, contour: Sequence[float], duration: float, rest_duration: float
) -> Signal:
    """Return a whistle that glides through the frequencies in `contour`, followed by silence."""
    time = create_time_axis(duration * random.uniform(0.93, 1.07))
    progress = time / time[-1]
    frequencies = PchipInterpolator(np.linspace(0, 1, len(contour)), contour)(progress)
    vibrato = np.sin(2 * np.pi * random.uniform(25, 70) * time)
    frequencies *= random.uniform(0.99, 1.01) + random.uniform(0.002, 0.015) * vibrato
    tone = create_tone(frequencies) + 0.07 * create_tone(2 * frequencies)
    envelope = np.hanning(time.size) ** 0.6 * (1 + 0.15 * vibrato)
    return np.pad(tone * envelope, (0, round(rest_duration * SAMPLE_RATE)))

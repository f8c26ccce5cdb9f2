"""Steady rain: a distant wash, drops on nearby leaves, bubbles in puddles and dripping eaves."""

import numpy as np
from numpy.random import Generator

from sounds.synthesis import (
    LOOP_DURATION,
    Signal,
    add_clip,
    apply_reverb,
    create_impact,
    create_impulses,
    create_modulation,
    create_noise,
    create_silence,
    create_time_axis,
    create_tone,
    draw_log_uniform,
    filter_band,
    normalize_rms,
)


def synthesize_rain(random: Generator) -> Signal:
    intensity = create_modulation(random, bandwidth=0.15, depth=0.1)
    wash = 0.42 * create_noise(random, 350, 1_900, order=1) + 0.2 * create_noise(random, 70, 300)
    patter = 0.42 * filter_band(create_impulses(random, 500 * intensity, 1.0), 1_600, 7_000)
    patter += 0.26 * filter_band(create_impulses(random, 70 * intensity, 0.8), 400, 1_500)
    drops = (
        0.55 * _create_leaf_drops(random)
        + 0.17 * _create_puddle_bubbles(random)
        + 0.17 * _create_eave_drips(random)
    )
    drops = 0.6 * apply_reverb(random, drops, reverb_time=0.45, wet_gain=0.3)
    return filter_band((wash + patter + drops) * intensity, 40, 10_000)


def _create_leaf_drops(random: Generator) -> Signal:
    track = create_silence()
    for start_time in random.uniform(0, LOOP_DURATION, 45 * LOOP_DURATION):
        frequency = draw_log_uniform(random, 900, 4_500)
        drop = create_impact(random, frequency, random.uniform(3, 9) / frequency)
        add_clip(track, drop / _draw_distance(random), start_time, random.uniform(-1, 1))
    return normalize_rms(track)


def _create_puddle_bubbles(random: Generator) -> Signal:
    track = create_silence()
    for start_time in random.uniform(0, LOOP_DURATION, 14 * LOOP_DURATION):
        bubble = _create_bubble(draw_log_uniform(random, 1_500, 6_500))
        add_clip(track, bubble / _draw_distance(random), start_time, random.uniform(-0.9, 0.9))
    return normalize_rms(track)


def _create_eave_drips(random: Generator) -> Signal:
    track = create_silence()
    for drip_count, frequency, pan in [(61, 1_050, -0.7), (43, 1_400, 0.6), (26, 780, 0.2)]:
        interval = LOOP_DURATION / drip_count
        for index in range(drip_count):
            start_time = (index + random.normal(0, 0.2)) * interval
            gain = random.uniform(0.35, 1)
            add_clip(track, gain * create_impact(random, 2_500, 0.002), start_time, pan)
            bubble = _create_bubble(frequency * random.uniform(0.8, 1.25))
            add_clip(track, gain * bubble, start_time + 0.012, pan)
    return normalize_rms(track)


def _create_bubble(frequency: float) -> Signal:
    """Return a damped resonance whose pitch rises as it surfaces (van den Doel, 2005)."""
    damping = 0.043 * frequency + 0.0014 * frequency**1.5
    time = create_time_axis(7 / damping)
    envelope: Signal = np.exp(-damping * time) * np.minimum(time / 0.0005, 1)
    return envelope * create_tone(frequency * (1 + 0.1 * damping * time))


def _draw_distance(random: Generator) -> float:
    """Draw from a uniform density over the ground, so that few drops are near."""
    return float(np.sqrt(random.uniform(1, 40)))

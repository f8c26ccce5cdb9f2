"""A log fire: a low rumble, flickering flames, hissing sap, bursts of crackles and a few pops."""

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
    draw_log_uniform,
    filter_band,
    normalize_rms,
)

CRACKLE_BURST_COUNT = 330
POP_COUNT = 40


def synthesize_fireplace(random: Generator) -> Signal:
    intensity = create_modulation(random, bandwidth=0.25, depth=0.13)
    rumble = create_noise(random, 45, 150) * create_modulation(random, bandwidth=2.5, depth=0.2)
    flames = create_noise(random, 160, 520) * create_modulation(random, bandwidth=7, depth=0.35)
    hiss = create_noise(random, 3_000, 7_000) * create_modulation(random, bandwidth=1.2, depth=0.6)
    embers = filter_band(create_impulses(random, 45 * intensity**4, 1.0), 1_400, 7_500)
    crackles = 0.35 * embers + _create_crackles(random) + 0.5 * _create_pops(random)
    crackles = apply_reverb(random, crackles, reverb_time=0.28, wet_gain=0.3)
    fire = (rumble + 0.34 * flames) * intensity + 0.016 * hiss + 0.45 * crackles
    return filter_band(fire, 25, 10_000)


def _create_crackles(random: Generator) -> Signal:
    """Return clicks in bursts, because one split in the wood triggers the next."""
    track = create_silence()
    for burst_time in random.uniform(0, LOOP_DURATION, CRACKLE_BURST_COUNT):
        frequency = draw_log_uniform(random, 1_300, 5_000)
        burst_gain = draw_log_uniform(random, 0.25, 1)
        pan = random.uniform(-0.65, 0.65)
        for delay in np.cumsum(random.exponential(0.03, random.geometric(0.25))):
            click = create_impact(random, frequency, draw_log_uniform(random, 0.0006, 0.003))
            add_clip(track, burst_gain * random.uniform(0.25, 1) * click, burst_time + delay, pan)
    return normalize_rms(track)


def _create_pops(random: Generator) -> Signal:
    """Return bursting sap pockets: a snap, and the resonance of the log."""
    track = create_silence()
    for start_time in random.uniform(0, LOOP_DURATION, POP_COUNT):
        gain, pan = random.uniform(0.5, 1), random.uniform(-0.5, 0.5)
        resonance = create_impact(random, draw_log_uniform(random, 450, 1_200), 0.007)
        add_clip(track, 0.7 * gain * resonance, start_time, pan)
        add_clip(track, gain * create_impact(random, 3_000, 0.002), start_time, pan)
    return normalize_rms(track)

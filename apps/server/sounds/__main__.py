"""Synthesizes the app's ambient loops: `python -m sounds`. Requires ffmpeg."""

from pathlib import Path

from numpy.random import default_rng

from sounds.fireplace import synthesize_fireplace
from sounds.forest import synthesize_forest
from sounds.mastering import encode_loop, normalize_loudness
from sounds.ocean import synthesize_ocean
from sounds.rain import synthesize_rain

SEED = 7
OUTPUT_DIRECTORY = Path(__file__).resolve().parents[2] / "native" / "assets" / "sounds"
SYNTHESIZERS = {
    "rain": synthesize_rain,
    "ocean": synthesize_ocean,
    "forest": synthesize_forest,
    "fireplace": synthesize_fireplace,
}


def write_loops() -> None:
    OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for name, synthesize_loop in SYNTHESIZERS.items():
        output_path = OUTPUT_DIRECTORY / f"{name}.m4a"
        encode_loop(normalize_loudness(synthesize_loop(default_rng(SEED))), output_path)
        print(f"Wrote {output_path}")


if __name__ == "__main__":
    write_loops()

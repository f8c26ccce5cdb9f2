import { PARTIAL_OPACITIES } from "@/components/ui/outcome-styles";

import {
  adaptPaletteToPhoto,
  blendColors,
  createPalette,
  getBadgeFill,
  parseColor,
  THEMES,
  type ColorName,
  type Palette,
} from "./palette";

const MIN_CONTRAST = 4.5;
const TINTED_COLORS = ["accent", "streak", "success", "danger"] as const;
const TEXT_COLORS = ["foreground", "muted", ...TINTED_COLORS] as const;
// As drawn by Card, HeroGradient and ScreenFrame.
const OPACITY = { cardTint: 0.08, heroGlow: 0.7, photoScrim: 0.8 };

/** The relative luminance of WCAG 2. */
function calculateLuminance(color: string) {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor: string, backgroundColor: string) {
  const luminances = [textColor, backgroundColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listContrastFailures(palette: Palette, names: readonly ColorName[], background: string) {
  return names
    .map((name) => ({ name, background, contrast: calculateContrast(palette[name], background) }))
    .filter(({ contrast }) => contrast < MIN_CONTRAST);
}

test.each([
  ["#000000", 21],
  ["#767676", 4.54],
])("the contrast of %s on white is %d", (color, expected) => {
  expect(calculateContrast(color, "#ffffff")).toBeCloseTo(expected);
});

test("blendColors weights each channel by the opacity", () => {
  expect(blendColors("#ff0000", "#0008ff", 0.2)).toBe("#3306cc");
});

test("an unknown theme gets the default accent", () => {
  expect(createPalette("aurora", "light").accent).toBe(THEMES.violet.light);
});

const PALETTES = Object.keys(THEMES).flatMap((themeName) => [
  createPalette(themeName, "light"),
  createPalette(themeName, "dark"),
]);

describe.each(PALETTES)("Text in $themeName $scheme has a contrast of 4.5:1", (palette) => {
  const backgrounds = {
    page: palette.background,
    card: palette.surface,
    "tinted card": blendColors(palette.accent, palette.surface, OPACITY.cardTint),
    fill: palette.fill,
    "warning banner": palette.warningFill,
    letter: palette.paper,
  };

  test.each(Object.entries(backgrounds))("on the %s", (_, background) => {
    expect(listContrastFailures(palette, TEXT_COLORS, background)).toEqual([]);
  });

  test.each([...TINTED_COLORS, "muted", "white"] as const)("in a badge of colour %s", (name) => {
    expect(listContrastFailures(palette, [name], getBadgeFill(palette, name))).toEqual([]);
  });

  test.each([
    ["a primary button", "background", "foreground"],
    ["the accent", "onAccent", "accent"],
    ["a danger button", "onAccent", "danger"],
    ["a hero's button", "onWhite", "white"],
    ["a selected segment", "foreground", "segment"],
  ] as const)("on %s", (_, textName, backgroundName) => {
    expect(listContrastFailures(palette, [textName], palette[backgroundName])).toEqual([]);
  });

  test.each(PARTIAL_OPACITIES)("on a calendar day of opacity %d", (opacity) => {
    const failures = [palette, adaptPaletteToPhoto(palette)].flatMap(({ accent, surface }) =>
      listContrastFailures(palette, ["foreground"], blendColors(accent, surface, opacity)),
    );

    expect(failures).toEqual([]);
  });

  test.each([
    ["start", palette.hero[0]],
    ["end", palette.hero[1]],
    ["glow", blendColors(palette.glow[0], palette.hero[1], OPACITY.heroGlow)],
  ])("on the hero's %s", (_, background) => {
    expect(listContrastFailures(palette, ["white"], background)).toEqual([]);
  });

  test.each(["#000000", "#ffffff"])("over a photo of %s", (photoColor) => {
    const page = blendColors(palette.background, photoColor, OPACITY.photoScrim);

    expect(listContrastFailures(adaptPaletteToPhoto(palette), TEXT_COLORS, page)).toEqual([]);
  });
});

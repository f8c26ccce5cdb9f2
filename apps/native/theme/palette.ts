export type ColorScheme = "light" | "dark";

const SCHEME_COLORS = {
  light: {
    background: "#f7f6fb",
    surface: "#ffffff",
    segment: "#ffffff",
    foreground: "#0d1024",
    muted: "#62667f",
    border: "#e7e5f0",
    fill: "#efedf7",
    onAccent: "#ffffff",
    streak: "#b93d05",
    success: "#07744b",
    danger: "#c92236",
    morning: "#dd7d00",
    daily: "#0b7fbe",
    night: "#5a55e0",
    weekly: "#cf2f7b",
  },
  dark: {
    background: "#070b1d",
    surface: "#131a30",
    segment: "#333d66",
    foreground: "#f6f6fc",
    muted: "#9aa1bd",
    border: "#232b47",
    fill: "#1c2440",
    onAccent: "#070b1d",
    streak: "#ff9a4d",
    success: "#3ddc9b",
    danger: "#ff7585",
    morning: "#ffc153",
    daily: "#52c2ff",
    night: "#9b98ff",
    weekly: "#ff7db8",
  },
};

type ColorPair = readonly [string, string];
type Theme = Record<ColorScheme, string> & { hero: ColorPair; glow: ColorPair };

/** `light` and `dark` are the accent colours. */
export const THEMES = {
  violet: {
    light: "#7330f0",
    dark: "#a27bff",
    hero: ["#5b21d6", "#7c3aed"],
    glow: ["#e0479e", "#ff8a3d"],
  },
  ember: {
    light: "#b83a08",
    dark: "#ff9660",
    hero: ["#a8143c", "#c2410c"],
    glow: ["#f0426b", "#ffb648"],
  },
  mint: {
    light: "#047252",
    dark: "#43dfae",
    hero: ["#065f52", "#067a57"],
    glow: ["#12a594", "#b5e550"],
  },
  sky: {
    light: "#0b5fc7",
    dark: "#6bb8ff",
    hero: ["#1a3fbf", "#0b69d1"],
    glow: ["#12a0d8", "#5eead4"],
  },
  rose: {
    light: "#be185d",
    dark: "#ff85b8",
    hero: ["#9d1458", "#cc1f68"],
    glow: ["#f0508a", "#ffab7a"],
  },
} as const satisfies Record<string, Theme>;

/** The routine kinds colour icons and bars only; they lack the contrast for text. */
export type ColorName = keyof (typeof SCHEME_COLORS)["light"] | "accent" | "white" | "onWhite";

export type Palette = Record<ColorName, string> & {
  themeName: string;
  scheme: ColorScheme;
  hero: ColorPair;
  glow: ColorPair;
};

/** An unknown `themeName`, synced from a newer app, gets the default theme. */
export function createPalette(themeName: string, scheme: ColorScheme): Palette {
  const theme = Object.entries(THEMES).find(([name]) => name === themeName)?.[1] ?? THEMES.violet;
  const { hero, glow } = theme;
  return {
    ...SCHEME_COLORS[scheme],
    accent: theme[scheme],
    white: "#ffffff",
    onWhite: SCHEME_COLORS.light.foreground,
    themeName,
    scheme,
    hero,
    glow,
  };
}

/** The default opacity is that of tiles and badges. */
export function applyOpacity(hexColor: string, opacity = 0.12): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}

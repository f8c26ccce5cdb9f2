export type ColorScheme = "light" | "dark";

const TINT_OPACITY = 0.12;

const SCHEME_COLORS = {
  light: {
    background: "#f7f6fb",
    surface: "#ffffff",
    segment: "#ffffff",
    paper: "#fffaf0",
    foreground: "#0d1024",
    muted: "#62667f",
    border: "#e7e5f0",
    fill: "#efedf7",
    warningFill: "#fbf0e1",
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
    paper: "#1f1d33",
    foreground: "#f6f6fc",
    muted: "#9aa1bd",
    border: "#232b47",
    fill: "#1c2440",
    warningFill: "#2d2a2c",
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
    glow: ["#dd439b", "#ff8a3d"],
  },
  ember: {
    light: "#b83a08",
    dark: "#ff9660",
    hero: ["#a8143c", "#ba3d0b"],
    glow: ["#d2520a", "#ffb648"],
  },
  mint: {
    light: "#047252",
    dark: "#43dfae",
    hero: ["#065f52", "#067453"],
    glow: ["#0d8b7d", "#b5e550"],
  },
  sky: {
    light: "#0b5fc7",
    dark: "#6bb8ff",
    hero: ["#1a3fbf", "#0b63c9"],
    glow: ["#0b82b5", "#5eead4"],
  },
  rose: {
    light: "#be185d",
    dark: "#ff85b8",
    hero: ["#9d1458", "#cc1f68"],
    glow: ["#de3876", "#ffab7a"],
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

/** A photo shows through the page, so text colours move towards the foreground to keep 4.5:1. */
export function adaptPaletteToPhoto(palette: Palette): Palette {
  const increaseContrast = (color: string): string => blendColors(palette.foreground, color, 0.28);
  return {
    ...palette,
    muted: increaseContrast(palette.muted),
    accent: increaseContrast(palette.accent),
    streak: increaseContrast(palette.streak),
    success: increaseContrast(palette.success),
    danger: increaseContrast(palette.danger),
  };
}

/** Opaque, so that the text keeps its contrast on any parent. A white badge is on a hero card. */
export function getBadgeFill(palette: Palette, textColor: ColorName): string {
  if (textColor === "muted") return palette.fill;
  const baseColor = textColor === "white" ? palette.hero[1] : palette.surface;
  return blendColors(palette[textColor], baseColor, TINT_OPACITY);
}

export function applyOpacity(hexColor: string, opacity = TINT_OPACITY): string {
  return hexColor + formatChannel(opacity * 255);
}

/** Returns the red, green and blue values of `#rrggbb`, from 0 to 255. */
export function parseColor(hexColor: string): [number, number, number] {
  const readChannel = (index: number): number => parseInt(hexColor.slice(index, index + 2), 16);
  return [readChannel(1), readChannel(3), readChannel(5)];
}

/** Returns the opaque result of drawing `topColor` at `opacity` over `bottomColor`. */
export function blendColors(topColor: string, bottomColor: string, opacity: number): string {
  const top = parseColor(topColor);
  const bottom = parseColor(bottomColor);
  const channels = ([0, 1, 2] as const).map(
    (index) => top[index] * opacity + bottom[index] * (1 - opacity),
  );
  return `#${channels.map(formatChannel).join("")}`;
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0");
}

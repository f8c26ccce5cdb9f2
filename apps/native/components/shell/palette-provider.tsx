import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useLayoutEffect, type ReactNode } from "react";
import { Uniwind, useUniwind } from "uniwind";

import { PaletteContext } from "@/contexts/palette-context";
import { useProfileField } from "@/hooks/use-profile-field";
import { createPalette, type Palette } from "@/theme/palette";

/** Maps the palette onto HeroUI's variables, which class names such as `bg-surface` read. */
function applyCssVariables(palette: Palette): void {
  Uniwind.updateCSSVariables(palette.scheme, {
    "--background": palette.background,
    "--surface": palette.surface,
    "--segment": palette.segment,
    "--foreground": palette.foreground,
    "--muted": palette.muted,
    "--border": palette.border,
    "--separator": palette.border,
    "--default": palette.fill,
    "--accent": palette.accent,
    "--accent-foreground": palette.onAccent,
    "--success": palette.success,
    "--warning": palette.morning,
    "--danger": palette.danger,
  });
}

export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const themeName = useProfileField("theme") ?? "violet";
  const colorScheme = useProfileField("colorScheme") ?? "system";
  const palette = createPalette(themeName, useUniwind().theme === "dark" ? "dark" : "light");

  useLayoutEffect(() => {
    applyCssVariables(createPalette(themeName, "light"));
    applyCssVariables(createPalette(themeName, "dark"));
  }, [themeName]);
  useLayoutEffect(() => Uniwind.setTheme(colorScheme), [colorScheme]);
  useLayoutEffect(() => void setBackgroundColorAsync(palette.background), [palette.background]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}

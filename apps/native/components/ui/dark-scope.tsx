import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScopedTheme } from "uniwind";

import { PaletteContext, usePalette } from "@/contexts/palette-context";
import { createPalette } from "@/theme/palette";

/** Draws a full screen in the dark scheme, whatever the user's setting. */
export function DarkScope({ children }: { children: ReactNode }): ReactNode {
  const { themeName } = usePalette();
  return (
    <PaletteContext value={createPalette(themeName, "dark")}>
      <StatusBar style="light" />
      <ScopedTheme theme="dark">{children}</ScopedTheme>
    </PaletteContext>
  );
}

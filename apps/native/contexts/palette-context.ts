import { createContext, use } from "react";

import { createPalette, type Palette } from "@/theme/palette";

export const PaletteContext = createContext<Palette>(createPalette("violet", "light"));

/** The address of the photo behind each screen. */
export const BackgroundUriContext = createContext<string | null>(null);

export function usePalette(): Palette {
  return use(PaletteContext);
}

import type { ReactNode } from "react";

import { Avatar } from "@/components/ui/avatar";
import { usePalette } from "@/contexts/palette-context";
import type { Variant } from "@/domain/experiments";
import type { ColorName } from "@/theme/palette";

export function useVariantColors(): Record<Variant, ColorName> {
  // The sky theme's accent is too close to the blue that B has otherwise.
  return { A: "accent", B: usePalette().themeName === "sky" ? "weekly" : "daily" };
}

export function VariantMark({ variant }: { variant: Variant }): ReactNode {
  return <Avatar name={variant} color={useVariantColors()[variant]} size={32} />;
}

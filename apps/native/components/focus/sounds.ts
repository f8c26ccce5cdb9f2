import type { IconName } from "@/components/ui/icon";
import type { FocusSound } from "@/domain/focus/focus-sessions";
import type { ColorName } from "@/theme/palette";

export const SOUND_CONFIGS: Record<
  FocusSound,
  { icon: IconName; color: ColorName; asset: number | null }
> = {
  rain: { icon: "rainy", color: "daily", asset: require("@/assets/sounds/rain.m4a") },
  ocean: { icon: "water", color: "night", asset: require("@/assets/sounds/ocean.m4a") },
  forest: { icon: "leaf", color: "success", asset: require("@/assets/sounds/forest.m4a") },
  fireplace: { icon: "bonfire", color: "streak", asset: require("@/assets/sounds/fireplace.m4a") },
  silence: { icon: "volume-mute", color: "muted", asset: null },
};

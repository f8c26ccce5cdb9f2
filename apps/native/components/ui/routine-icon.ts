import type { RoutineKind } from "@/domain/rows";

import type { IconName } from "./icon";

const ICON_BY_KIND = {
  morning: "partly-sunny",
  daily: "sunny",
  night: "moon",
  weekly: "repeat",
} as const;

/** Returns the props that give a row or a chip the icon of `kind`. */
export function getRoutineIcon(kind: RoutineKind): { icon: IconName; iconColor: RoutineKind } {
  return { icon: ICON_BY_KIND[kind], iconColor: kind };
}

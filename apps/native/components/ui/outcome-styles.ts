import type { TaskCounts } from "@/domain/habits/routine-days";
import type { TaskOutcome } from "@/domain/progress/task-history";
import type { ColorName } from "@/theme/palette";

import type { IconName } from "./icon";

/** The reasons why nothing was done, in the order of a legend. */
export const MARKED_OUTCOMES = ["missed", "rest", "paused", "skipped"] as const;

/** Each outcome has an icon of its own, so that colour is not the only difference. */
export const OUTCOME_STYLES = {
  complete: { icon: "checkmark", color: "accent" },
  missed: { icon: "close", color: "danger" },
  rest: { icon: "leaf", color: "success" },
  paused: { icon: "pause", color: "daily" },
  skipped: { icon: "play-skip-forward", color: "morning" },
  open: { icon: "ellipse-outline", color: "muted" },
  notDue: { icon: "remove", color: "muted" },
} as const satisfies Record<TaskOutcome, { icon: IconName; color: ColorName }>;

/** The accent's opacity for up to one third, up to two thirds, and more of a day's tasks. */
export const PARTIAL_OPACITIES = [0.14, 0.28, 0.46] as const;

export function getPartialOpacity({ doneCount, dueCount }: TaskCounts): number {
  const [low, medium, high] = PARTIAL_OPACITIES;
  if (3 * doneCount <= dueCount) return low;
  return 3 * doneCount <= 2 * dueCount ? medium : high;
}

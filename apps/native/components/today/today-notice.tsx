import type { ReactNode } from "react";

import { useCoachNotice } from "@/components/coach/use-coach-notice";
import { useExperimentNotice } from "@/components/experiments/use-experiment-notice";
import { useFocusNotice } from "@/components/focus/use-focus-notice";

import { useAbsenceNotice } from "./use-absence-notice";
import { usePauseNotice } from "./use-pause-notice";
import { useTimezoneNotice } from "./use-timezone-notice";
import { useYesterdayNotice } from "./use-yesterday-notice";

/** Shows the most urgent notice. Each hook returns null when its condition does not hold. */
export function TodayNotice(): ReactNode {
  const notices = [
    useTimezoneNotice(),
    useAbsenceNotice(),
    useFocusNotice(),
    usePauseNotice(),
    useYesterdayNotice(),
    useExperimentNotice(),
    useCoachNotice(),
  ];
  return notices.find(Boolean);
}

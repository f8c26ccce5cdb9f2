import { useEffect } from "react";

import { useAccount, useAccountState } from "@/contexts/account-context";
import { hasTimedOut } from "@/domain/focus/focus-timer";
import { endFocusSession, logFocusCycle } from "@/stores/focus-writes";

import { useAmbientSound } from "./use-ambient-sound";
import { useFocusTimer } from "./use-focus-timer";
import { usePhaseNotifications } from "./use-phase-notifications";

/** Plays the timer's sound, schedules its notifications and logs its cycles, on every screen. */
export function FocusObserver(): null {
  const account = useAccount();
  const timer = useFocusTimer();
  const isFinished = timer?.phase === "finished";
  const isTimedOut = useAccountState(
    (state) => timer !== null && hasTimedOut(timer, state.minuteTimestamp),
  );

  useAmbientSound(timer?.isRunning ?? false);
  usePhaseNotifications();
  useEffect(() => {
    if (isTimedOut) endFocusSession(account);
    else if (isFinished) logFocusCycle(account);
  }, [account, isFinished, isTimedOut]);

  return null;
}

import { useEffect, useState } from "react";

import { useAccount } from "@/contexts/account-context";
import { getFocusStatus, type FocusStatus, type FocusTimer } from "@/domain/focus/focus-timer";
import { SECOND_MS } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import { FOCUS_TIMER } from "@/stores/focus-writes";

export type LiveFocusTimer = FocusTimer & FocusStatus;

/** Returns the stored timer with its status, and re-renders as each of its seconds passes. */
export function useFocusTimer(): LiveFocusTimer | null {
  const { store } = useAccount();
  const [timer] = useDeviceValue(FOCUS_TIMER);
  const [now, setNow] = useState(store.clock.getNow);

  useEffect(() => {
    if (!timer) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const updateNow = (): void => {
      const timestamp = store.clock.getNow();
      const { isRunning, remainingMs } = getFocusStatus(timer, timestamp);
      setNow(timestamp);
      clearTimeout(timeout);
      if (isRunning) timeout = setTimeout(updateNow, remainingMs % SECOND_MS || SECOND_MS);
    };
    updateNow();
    // The store notifies on foreground, and when a sync has corrected the clock.
    const unsubscribe = store.subscribe(updateNow);
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [store, timer]);

  return timer && { ...timer, ...getFocusStatus(timer, now) };
}

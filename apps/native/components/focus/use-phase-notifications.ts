import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { getPhaseEndTimestamp, TIMED_PHASES } from "@/domain/focus/focus-timer";
import { FOCUS_NOTIFICATION_ID_PREFIX } from "@/domain/notifications/notifications";
import { useDeviceValue } from "@/hooks/use-device-value";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { FOCUS_TIMER } from "@/stores/focus-writes";
import { measureClockOffset } from "@/stores/server-clock";

/** Keeps one notification pending for the end of each remaining phase of a running timer. */
export function usePhaseNotifications(): void {
  const { t } = useTranslation("focus", { keyPrefix: "notifications" });
  const { push, clock: deviceClock } = useServices();
  const { store } = useAccount();
  const { permission } = useNotificationPermission();
  const [timer] = useDeviceValue(FOCUS_TIMER);

  useEffect(() => {
    if (permission !== "granted") return;
    for (const phase of TIMED_PHASES) {
      const id = FOCUS_NOTIFICATION_ID_PREFIX + phase;
      if (!timer || timer.isPaused || getPhaseEndTimestamp(timer, phase) <= store.clock.getNow()) {
        void push.cancelNotification(id);
        continue;
      }
      void push.sendNotification({
        id,
        title: t(`${phase}.title`),
        body: t(`${phase}.body`, { breakMin: timer.breakMin, cycleNumber: timer.cycleNumber }),
        timestamp:
          getPhaseEndTimestamp(timer, phase) - measureClockOffset(store.clock, deviceClock),
        url: "/focus",
      });
    }
  }, [deviceClock, permission, push, store, t, timer]);
}

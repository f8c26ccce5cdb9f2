import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list";
import { MINUTE_MS } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import { FOCUS_TIMER } from "@/stores/focus-writes";

import { useFocusTimer } from "./use-focus-timer";

/** Links to the timer during a focus session. Only the notice re-renders each second. */
export function useFocusNotice(): ReactNode {
  const [timer] = useDeviceValue(FOCUS_TIMER);
  return timer && <FocusNotice />;
}

function FocusNotice(): ReactNode {
  const { t } = useTranslation("focus");
  const timer = useFocusTimer();
  if (!timer) return null;

  const minutes = Math.ceil(timer.remainingMs / MINUTE_MS);
  const title =
    timer.phase === "finished"
      ? t("notice.finished")
      : t(`notice.${timer.isPaused ? "paused" : timer.phase}`, { minutes });
  return (
    <Card tone="accent" className="py-0">
      <ListRow icon="timer" title={title} onPress={() => router.navigate("/focus")} />
    </Card>
  );
}

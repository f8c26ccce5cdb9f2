import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProNotice } from "@/components/paywall/pro-notice";
import { useProGate } from "@/components/paywall/use-pro-gate";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { getFocusMinutesOn, listFocusDays } from "@/domain/focus/focus-sessions";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { startFocusCycle } from "@/stores/focus-writes";

import { DurationPicker } from "./duration-picker";
import { SoundPicker } from "./sound-picker";
import { TimerControls } from "./timer-controls";
import { TimerDial } from "./timer-dial";
import { useFocusTimer } from "./use-focus-timer";

export function FocusScreen(): ReactNode {
  const { t } = useTranslation("focus");
  const account = useAccount();
  const { requirePro } = useProGate();
  const { permission, requestPermission } = useNotificationPermission();
  const timer = useFocusTimer();
  const minuteCount = useTodayMinuteCount();

  function handleStart(): void {
    requirePro("focus", () => {
      startFocusCycle(account);
      if (permission === "undetermined") void requestPermission();
    });
  }

  return (
    <Screen
      title={t("title")}
      overline={t("todayTotal", { count: minuteCount })}
      actions={
        <IconButton
          icon="time-outline"
          label={t("history.open")}
          onPress={() => router.push("/focus/history")}
        />
      }
    >
      <ScrollBody onRefresh={account.syncEngine.syncNow}>
        <ProNotice feature="focus" />
        {timer?.isRunning && permission === "denied" && (
          <Banner icon="notifications-off-outline" text={t("notifications.denied")} />
        )}
        <View className="grow items-center justify-center gap-6 pt-2">
          <TimerDial timer={timer} onSkipBreak={handleStart} />
          <TimerControls timer={timer} onStart={handleStart} />
        </View>
        <SoundPicker />
        <DurationPicker isDisabled={timer !== null && timer.phase !== "finished"} />
      </ScrollBody>
    </Screen>
  );
}

function useTodayMinuteCount(): number {
  const sessions = useAccountState((state) => state.focusSessions);
  const timezone = useAccountState((state) => state.profile.timezone);
  const today = useAccountState((state) => state.today);
  return getFocusMinutesOn(listFocusDays(sessions, timezone, 1), today);
}

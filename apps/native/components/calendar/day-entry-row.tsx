import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TaskCheckbox } from "@/components/tasks/task-checkbox";
import { TaskMenu } from "@/components/tasks/task-menu";
import { IconTile } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { OUTCOME_STYLES } from "@/components/ui/outcome-styles";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useFormatters } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { isEditableDate, type DayEntry } from "@/domain/progress/calendar";
import { getLocalDate, getLocalTime, type IsoDate } from "@/domain/time/dates";

type Props = { entry: DayEntry; date: IsoDate; today: IsoDate };

export function DayEntryRow({ entry, date, today }: Props): ReactNode {
  const { task, routine, outcome, completion } = entry;
  const { t } = useTranslation(["calendar", "today"]);
  const { store } = useAccount();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const streak = useAccountState((state) => state.streaks[routine.id]?.current ?? 0);
  const status = useCompletionTime(completion) ?? t(`outcomes.${outcome}`);
  const details = joinDetails([routine.name, completion?.note]);
  const isEditable = isEditableDate(date, today);
  const hasMenu = isEditable && task.deletedAt === null && routine.deletedAt === null;
  const { icon, color } = OUTCOME_STYLES[outcome];

  function announceStreakIncrease(): void {
    const count = store.getState().streaks[routine.id]?.current ?? 0;
    if (date < today && count > streak) {
      const messageKey =
        routine.kind === "weekly" ? "day.weeklyStreakRepaired" : "day.streakRepaired";
      showToast({ message: t(messageKey, { name: routine.name, count }) });
    }
  }

  function handlePress(): void {
    if (hasMenu) openOverlay(<TaskMenu task={task} date={date} />);
    else router.push(`/tasks/${task.id}`);
  }

  return (
    <View className="-ml-2 flex-row items-center">
      {isEditable ? (
        <TaskCheckbox task={task} date={date} onToggle={announceStreakIncrease} />
      ) : (
        <View className="w-11 items-center">
          <IconTile name={icon} color={color} size={30} />
        </View>
      )}
      <Touchable
        aria-label={hasMenu ? t("today:task.options", { title: task.title }) : task.title}
        accessibilityHint={joinDetails([status, details])}
        onPress={handlePress}
        className="min-h-[58px] flex-1 flex-row items-center gap-2 py-2 pl-1"
      >
        <View className="flex-1">
          <Text variant="row" numberOfLines={2}>
            {task.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {details}
          </Text>
        </View>
        <Text variant="caption" color={outcome === "missed" ? "danger" : "muted"}>
          {status}
        </Text>
      </Touchable>
    </View>
  );
}

/** Returns null for an imported or backfilled completion, whose time is not when it was done. */
function useCompletionTime(completion: DayEntry["completion"]): string | null {
  const { formatTime } = useFormatters();
  const timezone = useAccountState((state) => state.profile.timezone);
  if (completion?.status !== "done" || completion.source === "import") return null;
  if (getLocalDate(completion.completedAt, timezone) !== completion.date) return null;
  return formatTime(getLocalTime(completion.completedAt, timezone));
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TaskCheckbox } from "@/components/tasks/task-checkbox";
import { Button } from "@/components/ui/button";
import { NoticeCard } from "@/components/ui/notice-card";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { listMissedTasksOfYesterday } from "@/domain/habits/day-plan";
import { addDays, type IsoDate } from "@/domain/time/dates";
import { useDeviceValue } from "@/hooks/use-device-value";
import { skipTasks } from "@/stores/completion-writes";
import type { DeviceValue } from "@/stores/device-values";

const DISMISSED_YESTERDAY: DeviceValue<IsoDate | null> = {
  key: "dismissedYesterday",
  initialValue: null,
};
const COLLAPSED_TASK_COUNT = 3;

export function useYesterdayNotice(): ReactNode {
  const { t } = useTranslation("today", { keyPrefix: "notices.yesterday" });
  const { store } = useAccount();
  const [dismissedDate, setDismissedDate] = useDeviceValue(DISMISSED_YESTERDAY);
  const [isExpanded, setIsExpanded] = useState(false);
  const yesterday = useAccountState((state) => addDays(state.today, -1));
  const tasks = useAccountState(listMissedTasksOfYesterday);
  if (tasks.length === 0 || yesterday === dismissedDate) return null;

  const visibleTasks = isExpanded ? tasks : tasks.slice(0, COLLAPSED_TASK_COUNT);
  return (
    <NoticeCard icon="time" title={t("title")} onDismiss={() => setDismissedDate(yesterday)}>
      <Text>{t("message", { count: tasks.length })}</Text>
      <View className="-ml-2">
        {visibleTasks.map((task) => (
          <View key={task.id} className="flex-row items-center gap-1">
            <TaskCheckbox
              task={task}
              date={yesterday}
              label={t("checkbox", { title: task.title })}
            />
            <Text aria-hidden weight="semibold" className="flex-1">
              {task.title}
            </Text>
          </View>
        ))}
        {visibleTasks.length < tasks.length && (
          <Button
            variant="text"
            size="small"
            label={t("showAll", { count: tasks.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <Button
        size="small"
        label={t("skip")}
        onPress={() =>
          skipTasks(
            store,
            tasks.map(({ id }) => id),
            yesterday,
          )
        }
      />
    </NoticeCard>
  );
}

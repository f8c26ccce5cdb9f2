import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { TaskRun } from "@/domain/task-runs";

export function RunFigures({ run }: { run: TaskRun }): ReactNode {
  const { t } = useTranslation("calendar", { keyPrefix: "task" });
  const figures = [
    { label: t("currentRun"), value: run.current, icon: "flame", color: "streak" },
    { label: t("bestRun"), value: run.best, icon: "trophy", color: "morning" },
    { label: t("totalDone"), value: run.totalDoneCount, icon: "checkmark-done", color: "success" },
  ] as const;
  return (
    <View className="flex-row gap-2.5">
      {figures.map(({ label, value, icon, color }) => (
        <Card
          key={label}
          accessible
          aria-label={t("figureLabel", { label, value })}
          className="flex-1 items-center px-1 py-3.5"
        >
          <IconTile name={icon} color={color} size={34} />
          <Text variant="title" className="mt-1.5 text-[24px] leading-[30px]">
            {t("figure", { value })}
          </Text>
          <Text variant="caption" color="muted" className="text-center">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FigureCard } from "@/components/ui/figures";
import type { TaskRun } from "@/domain/progress/task-runs";
import { useNumberFormatters } from "@/hooks/use-number-formatters";

export function RunFigures({ run }: { run: TaskRun }): ReactNode {
  const { t } = useTranslation("calendar", { keyPrefix: "task" });
  const { formatNumber } = useNumberFormatters();
  const figures = [
    { label: t("currentRun"), value: run.current, icon: "flame", color: "streak" },
    { label: t("bestRun"), value: run.best, icon: "trophy", color: "morning" },
    { label: t("totalDone"), value: run.totalDoneCount, icon: "checkmark-done", color: "success" },
  ] as const;
  return (
    <View className="flex-row gap-2.5">
      {figures.map(({ label, value, icon, color }) => (
        <FigureCard
          key={label}
          value={formatNumber(value)}
          label={label}
          icon={icon}
          iconColor={color}
          className="flex-1"
        />
      ))}
    </View>
  );
}

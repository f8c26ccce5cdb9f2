import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Legend, LegendItem } from "@/components/ui/legend";
import { MARKED_OUTCOMES, OUTCOME_STYLES, PARTIAL_OPACITIES } from "@/components/ui/outcome-styles";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/contexts/palette-context";
import type { CalendarDay } from "@/domain/progress/calendar";
import { applyOpacity } from "@/theme/palette";

/** Explains the intensity scale, and those markers that occur in `days`. */
export function MonthLegend({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation("calendar");
  const { accent } = usePalette();
  const outcomes = MARKED_OUTCOMES.filter((name) => days.some((day) => day.outcome === name));
  return (
    <Legend className="px-1 pt-1">
      {outcomes.map((name) => (
        <LegendItem key={name} label={t(`outcomes.${name}`)}>
          <Icon name={OUTCOME_STYLES[name].icon} color={OUTCOME_STYLES[name].color} size={13} />
        </LegendItem>
      ))}
      <LegendItem label={t("legend.most")}>
        <Text variant="caption" color="muted">
          {t("legend.least")}
        </Text>
        {[...PARTIAL_OPACITIES, 1].map((opacity) => (
          <View
            key={opacity}
            className="size-3.5 rounded-[5px]"
            style={{ backgroundColor: applyOpacity(accent, opacity) }}
          />
        ))}
      </LegendItem>
    </Legend>
  );
}

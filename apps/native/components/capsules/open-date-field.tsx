import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeRow } from "@/components/ui/date-time-row";
import { FieldError } from "@/components/ui/field-error";
import { ListCard } from "@/components/ui/list";
import { PresetGrid } from "@/components/ui/preset-grid";
import { useAccountState } from "@/contexts/account-context";
import { PRESET_INTERVALS } from "@/domain/capsules";
import { addDays, type IsoDate } from "@/domain/time/dates";
import { addInterval } from "@/domain/time/durations";

type Props = { value: IsoDate; error: string | undefined; onChange: (date: IsoDate) => void };

export function OpenDateField({ value, error, onChange }: Props): ReactNode {
  const { t } = useTranslation(["capsules", "common"]);
  const today = useAccountState((state) => state.today);
  const choices = PRESET_INTERVALS.map((interval) => ({
    value: addInterval(today, interval),
    label: t(`common:duration.${interval.unit}`, { count: interval.count }),
  }));
  return (
    <View className="gap-2.5">
      <ListCard>
        <DateTimeRow
          mode="date"
          title={t("editor.openOn")}
          value={value}
          minDate={addDays(today, 1)}
          onChange={onChange}
        />
      </ListCard>
      <FieldError message={error} />
      <PresetGrid
        columnCount={3}
        label={t("editor.quickDates")}
        choices={choices}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

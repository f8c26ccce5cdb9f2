import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateTimeRow } from "@/components/ui/date-time-row";
import { ListCard } from "@/components/ui/list";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAccountState } from "@/contexts/account-context";
import { addDays, getEarlierDate, type IsoDate } from "@/domain/time/dates";

const DEFAULT_TARGET_DAYS = 90;

type Props = { value: IsoDate | null; onChange: (date: IsoDate | null) => void };

export function TargetDateField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation("goals", { keyPrefix: "editor" });
  const today = useAccountState((state) => state.today);
  return (
    <ListCard>
      <SwitchRow
        icon="flag"
        iconColor="success"
        title={t("hasTargetDate")}
        subtitle={t("hasTargetDateHint")}
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? addDays(today, DEFAULT_TARGET_DAYS) : null)}
      />
      {value !== null && (
        <DateTimeRow
          mode="date"
          icon="calendar-clear"
          iconColor="daily"
          title={t("targetDate")}
          value={value}
          // A picker moves its value up to `minDate`, which would change a target that has passed.
          minDate={getEarlierDate(value, today)}
          onChange={onChange}
        />
      )}
    </ListCard>
  );
}

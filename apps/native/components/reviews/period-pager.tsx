import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagerButtons } from "@/components/ui/pager-buttons";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { getPeriodStart, getPreviousPeriodStart, type ReviewKey } from "@/domain/reviews";
import type { IsoDate } from "@/domain/time/dates";

import { usePeriodFormatter } from "./use-period-formatter";

/** `startDates` is in descending order. */
type Props = ReviewKey & { startDates: readonly IsoDate[]; onChange: (startDate: IsoDate) => void };

export function PeriodPager({ period, startDate, startDates, onChange }: Props): ReactNode {
  const { t } = useTranslation("reviews");
  const formatPeriod = usePeriodFormatter();
  const today = useAccountState((state) => state.today);
  const index = startDates.indexOf(startDate);
  const earlierDate = startDates[index + 1];
  const laterDate = startDates[index - 1];

  function getTitle(): string {
    if (startDate === getPeriodStart(period, today)) return t(`current.${period}`);
    if (startDate === getPreviousPeriodStart(period, today)) return t(`previous.${period}`);
    return formatPeriod({ period, startDate });
  }

  return (
    <View className="-my-1 flex-row items-center gap-2">
      <PagerButtons
        previous={{
          label: t(`earlier.${period}`),
          isDisabled: !earlierDate,
          onPress: () => onChange(earlierDate ?? startDate),
        }}
        next={{
          label: t(`later.${period}`),
          isDisabled: !laterDate,
          onPress: () => onChange(laterDate ?? startDate),
        }}
      >
        <Text role="heading" aria-live="polite" variant="row" className="flex-1 text-center">
          {getTitle()}
        </Text>
      </PagerButtons>
    </View>
  );
}

import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import {
  calculateElapsedFraction,
  getSealedPeriod,
  measureLetterAge,
  type TimeCapsule,
} from "@/domain/capsules";
import { countDaysBetween } from "@/domain/time/dates";
import { useDayFormatters } from "@/hooks/use-day-formatters";

type CapsuleDescription = {
  senderText: string;
  writtenText: string;
  openDateText: string;
  countdownText: string;
  elapsedFraction: number;
};

export function useCapsuleDescription(capsule: TimeCapsule): CapsuleDescription {
  const { t } = useTranslation("capsules");
  const { formatDay } = useDayFormatters();
  const today = useAccountState((state) => state.today);
  const timezone = useAccountState((state) => state.profile.timezone);
  const period = getSealedPeriod(capsule, timezone);
  const age = measureLetterAge(period.writtenOn, today);

  return {
    senderText: t(`sender.${age.unit}`, { count: age.count }),
    writtenText: t("writtenOn", { date: formatDay(period.writtenOn, "dayAndMonth") }),
    openDateText: formatDay(period.openOn, "dayAndMonth"),
    countdownText: t("countdown", { count: countDaysBetween(today, period.openOn) }),
    elapsedFraction: calculateElapsedFraction(period, today),
  };
}

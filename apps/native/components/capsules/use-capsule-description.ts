import { useTranslation } from "react-i18next";

import { useAccountState } from "@/contexts/account-context";
import { useFormatters } from "@/contexts/services-context";
import {
  calculateElapsedFraction,
  getSealedPeriod,
  measureInterval,
  type TimeCapsule,
} from "@/domain/capsules";
import { countDaysBetween, type IsoDate } from "@/domain/dates";

type CapsuleDescription = {
  senderText: string;
  writtenText: string;
  openDateText: string;
  countdownText: string;
  elapsedFraction: number;
};

export function useCapsuleDescription(capsule: TimeCapsule): CapsuleDescription {
  const { t } = useTranslation("capsules");
  const { formatDate } = useFormatters();
  const today = useAccountState((state) => state.today);
  const timezone = useAccountState((state) => state.profile.timezone);
  const period = getSealedPeriod(capsule, timezone);
  const age = measureInterval(period.writtenOn, today);

  function formatCapsuleDate(date: IsoDate): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? "dayAndMonth" : "fullDate");
  }

  return {
    senderText: t(`sender.${age.unit}`, { count: age.count }),
    writtenText: t("writtenOn", { date: formatCapsuleDate(period.writtenOn) }),
    openDateText: formatCapsuleDate(period.openOn),
    countdownText: t("countdown", { count: countDaysBetween(today, period.openOn) }),
    elapsedFraction: calculateElapsedFraction(period, today),
  };
}

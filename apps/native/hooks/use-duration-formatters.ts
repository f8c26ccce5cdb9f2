import { useTranslation } from "react-i18next";

import { roundDuration } from "@/domain/time/durations";

type DurationFormatters = {
  /** Uses the largest whole unit: "3 hours". */
  formatDuration: (milliseconds: number) => string;
  /** Keeps every minute: "3h 20m". */
  formatMinutes: (minuteCount: number) => string;
};

export function useDurationFormatters(): DurationFormatters {
  const { t } = useTranslation();

  function formatDuration(milliseconds: number): string {
    const { unit, count } = roundDuration(milliseconds);
    return t(`duration.${unit}`, { count });
  }

  function formatMinutes(minuteCount: number): string {
    const hours = Math.floor(minuteCount / 60);
    const minutes = minuteCount % 60;
    if (hours === 0) return t("shortDuration.minutes", { minutes });
    if (minutes === 0) return t("shortDuration.hours", { hours });
    return t("shortDuration.hoursAndMinutes", { hours, minutes });
  }

  return { formatDuration, formatMinutes };
}

import { useFormatters } from "@/contexts/services-context";
import type { ReviewKey } from "@/domain/reviews";
import { addDays } from "@/domain/time/dates";
import { getYear } from "@/domain/time/months";
import { useDayFormatters } from "@/hooks/use-day-formatters";

export function usePeriodFormatter(): (reviewKey: ReviewKey) => string {
  const { formatDate } = useFormatters();
  const { formatDayRange } = useDayFormatters();
  return ({ period, startDate }) => {
    if (period === "year") return getYear(startDate);
    if (period === "month") return formatDate(startDate, "monthAndYear");
    const endText = formatDate(addDays(startDate, 6), "shortFullDate");
    return formatDayRange(formatDate(startDate, "shortDayAndMonth"), endText);
  };
}

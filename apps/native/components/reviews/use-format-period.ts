import { useFormatters } from "@/contexts/services-context";
import { addDays } from "@/domain/dates";
import { getYear } from "@/domain/months";
import type { ReviewKey } from "@/domain/reviews";
import { useDayFormatters } from "@/hooks/use-day-formatters";

export function useFormatPeriod(): (reviewKey: ReviewKey) => string {
  const { formatDate } = useFormatters();
  const { formatDayRange } = useDayFormatters();
  return ({ period, startDate }) => {
    if (period === "year") return getYear(startDate);
    if (period === "month") return formatDate(startDate, "monthAndYear");
    const endText = formatDate(addDays(startDate, 6), "shortFullDate");
    return formatDayRange(formatDate(startDate, "shortDayAndMonth"), endText);
  };
}

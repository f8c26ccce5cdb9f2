import { useFormatters } from "@/contexts/services-context";
import { addDays } from "@/domain/dates";
import type { ReviewKey } from "@/domain/reviews";

export function useFormatPeriod(): (reviewKey: ReviewKey) => string {
  const { formatDate } = useFormatters();
  return ({ period, startDate }) => {
    if (period === "year") return startDate.slice(0, 4);
    if (period === "month") return formatDate(startDate, "monthAndYear");
    const endText = formatDate(addDays(startDate, 6), "shortFullDate");
    return `${formatDate(startDate, "shortDayAndMonth")} – ${endText}`;
  };
}

import { router, useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { getEarlierDate, type IsoDate } from "@/domain/time/dates";

// The parameters can come from a link, so invalid ones select today.
const paramsSchema = z.object({ date: z.iso.date(), selectedOn: z.iso.date() });

export function openCalendarDate(date: IsoDate, today: IsoDate): void {
  router.navigate({ pathname: "/calendar", params: { date, selectedOn: today } });
}

/** A selection expires when `today` changes, and a future date selects `today`. */
export function useSelectedDate(today: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const selection = paramsSchema.safeParse(useLocalSearchParams()).data;
  return [
    selection?.selectedOn === today ? getEarlierDate(selection.date, today) : today,
    (date) => router.setParams({ date, selectedOn: today }),
  ];
}

import { listUndeleted, type MonthlyRows, type Row } from "@/domain/rows";
import { getLocalDate, type IsoDate } from "@/domain/time/dates";

export type FocusSession = Row<"focusSessions">;
export type FocusDay = { date: IsoDate; minuteCount: number; sessions: FocusSession[] };

export const AMBIENT_SOUNDS = ["rain", "ocean", "forest", "fireplace"] as const;
export type FocusSound = (typeof AMBIENT_SOUNDS)[number] | "silence";

/** An unknown `sound`, synced from a newer app, reads as silence. */
export function parseFocusSound(sound: string): FocusSound {
  return AMBIENT_SOUNDS.find((name) => name === sound) ?? "silence";
}

export function countFocusMinutes(session: FocusSession): number {
  return session.workMin * session.completedCycles;
}

/** Returns the latest `dayCount` local dates on which a session started. Older months stay unread. */
export function listFocusDays(
  table: MonthlyRows<FocusSession>,
  timezone: string,
  dayCount: number,
): FocusDay[] {
  const days: FocusDay[] = [];
  for (const month of table.listMonths().reverse()) {
    const sessions = listUndeleted(table.readMonth(month)).sort(
      (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
    );
    for (const session of sessions) {
      const date = getLocalDate(session.startedAt, timezone);
      let day = days.at(-1);
      if (day?.date !== date) {
        if (days.length === dayCount) return days;
        day = { date, minuteCount: 0, sessions: [] };
        days.push(day);
      }
      day.minuteCount += countFocusMinutes(session);
      day.sessions.push(session);
    }
  }
  return days;
}

export function getFocusMinutesOn(days: readonly FocusDay[], date: IsoDate): number {
  return days.find((day) => day.date === date)?.minuteCount ?? 0;
}

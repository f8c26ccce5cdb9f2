import type { TFunction } from "i18next";

import { listActiveRoutines, listActiveTasks } from "@/domain/habits/habits";
import { listRoutineDays } from "@/domain/habits/routine-days";
import type { HtmlContent } from "@/domain/printing/html";
import {
  renderFigures,
  renderPrintablePage,
  renderRateBar,
  renderSection,
  renderTable,
} from "@/domain/printing/printable-page";
import { calculateCompletionRate, RECENT_DAY_COUNT } from "@/domain/progress/completion-rate";
import { calculateLevelProgress } from "@/domain/progress/xp";
import { listUndeleted, type Completion, type Routine } from "@/domain/rows";
import { addDays } from "@/domain/time/dates";
import { getYear } from "@/domain/time/months";
import type { Formatters } from "@/locales/formatters";
import type { AccountState } from "@/stores/account-state";

import { forEachInBatches } from "./batches";

export type SummaryLocale = { t: TFunction<"importExport">; formatDate: Formatters["formatDate"] };

type DoneCounts = {
  total: number;
  byTaskId: Record<string, number>;
  byYear: Record<string, number>;
};

/** Returns the HTML of the export's PDF. */
export async function renderSummaryPage(
  state: AccountState,
  completions: readonly Completion[],
  { t, formatDate }: SummaryLocale,
): Promise<string> {
  const doneCounts = await countDoneCompletions(completions);
  const formatNumber = (value = 0): string => t("summary.number", { value });
  const bestStreak = Math.max(0, ...Object.values(state.streaks).map((streak) => streak.best));

  const figures = renderFigures([
    { label: t("summary.completions"), value: formatNumber(doneCounts.total) },
    { label: t("summary.bestStreak"), value: formatNumber(bestStreak) },
    { label: t("summary.level"), value: formatNumber(calculateLevelProgress(state.totalXp).level) },
    { label: t("summary.xp"), value: formatNumber(state.totalXp) },
  ]);
  const routines = renderTableSection(
    t("summary.routines"),
    [
      t("summary.routine"),
      t("summary.streak"),
      t("summary.best"),
      t("summary.rate", { count: RECENT_DAY_COUNT }),
    ],
    listActiveRoutines(state.routines).map((routine) => [
      routine.name,
      formatNumber(state.streaks[routine.id]?.current),
      formatNumber(state.streaks[routine.id]?.best),
      renderRecentRate(state, routine),
    ]),
  );
  const tasks = renderTableSection(
    t("summary.tasks"),
    [t("summary.task"), t("summary.since"), t("summary.completions")],
    listActiveTasks(state).map((task) => [
      task.title,
      formatDate(task.startDate, "shortFullDate"),
      formatNumber(doneCounts.byTaskId[task.id]),
    ]),
  );
  const goals = renderTableSection(
    t("summary.goals"),
    [t("summary.goal"), t("summary.targetDate")],
    listUndeleted(state.goals).map(({ title, targetDate }) => [
      title,
      targetDate && formatDate(targetDate, "shortFullDate"),
    ]),
  );
  const years = renderTableSection(
    t("summary.years"),
    [t("summary.year"), t("summary.completions")],
    Object.entries(doneCounts.byYear).map(([year, count]) => [year, formatNumber(count)]),
  );

  return renderPrintablePage({
    overline: t("summary.overline"),
    title: state.profile.displayName,
    subtitle: t("summary.subtitle", { date: formatDate(state.today, "fullDate") }),
    body: [figures, routines, tasks, goals, years],
    footer: t("summary.footer"),
  });
}

function renderTableSection(title: string, headings: string[], rows: HtmlContent[][]): HtmlContent {
  return rows.length > 0 ? renderSection(title, renderTable(headings, rows)) : null;
}

function renderRecentRate(state: AccountState, routine: Routine): HtmlContent {
  const startDate = addDays(state.today, 1 - RECENT_DAY_COUNT);
  const { percent } = calculateCompletionRate(
    listRoutineDays(state, routine, startDate, state.today),
  );
  return percent === null ? null : renderRateBar(percent / 100);
}

async function countDoneCompletions(completions: readonly Completion[]): Promise<DoneCounts> {
  const counts: DoneCounts = { total: 0, byTaskId: {}, byYear: {} };
  await forEachInBatches(completions, ({ status, taskId, date }) => {
    if (status !== "done") return;
    const year = getYear(date);
    counts.total += 1;
    counts.byTaskId[taskId] = (counts.byTaskId[taskId] ?? 0) + 1;
    counts.byYear[year] = (counts.byYear[year] ?? 0) + 1;
  });
  return counts;
}

import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { seedRoutine } from "@/dev/seed-habits";
import type { Review, ReviewKey, ReviewStats } from "@/domain/reviews";
import { pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, LAPSED_PROFILE, TODAY } from "@/tests/test-device";

const RATE = { doneCount: 4, dueCount: 5, percent: 80 };
const STATS: ReviewStats = {
  doneCount: 51,
  dueCount: 56,
  percent: 91,
  generatedAt: `${TODAY}T13:00:00Z`,
  endDate: "2027-01-24",
  coveredEndDate: TODAY,
  isRunning: false,
  openCount: 0,
  previousPeriod: { ...RATE, startDate: "2027-01-11", endDate: "2027-01-17" },
  percentPointChange: 11,
  chart: [{ ...RATE, startDate: "2027-01-18", endDate: "2027-01-18" }],
  xp: 1538,
  perfectDayCount: 4,
  focusMinutes: 200,
  routines: [{ ...RATE, routineId: "routine", name: "Wind down", kind: "night", bestStreak: 3 }],
  bestTask: { ...RATE, taskId: "best", title: "Journal", isDeleted: false },
  weakestTask: { ...RATE, taskId: "weakest", title: "Walk <b>far</b>", isDeleted: false },
  bestWeekday: { ...RATE, weekday: 2 },
  weakestWeekday: { ...RATE, weekday: 5 },
  goals: [{ ...RATE, goalId: "goal", title: "Run a 10k", targetDate: null }],
};

function buildReview(fields: Partial<Review> = {}): Review {
  const { period = "week", startDate = "2027-01-18" } = fields;
  const row = { id: `${period}:${startDate}`, updatedAt: STATS.generatedAt, deletedAt: null };
  return { ...row, period, startDate, stats: STATS, aiSummary: "A **strong** week.", ...fields };
}

/** The account's first task started on 12 January. The server answers with `fields`. */
async function createReviewDevice(fields: Partial<Review> = {}, profile = {}) {
  const device = await createSignedInDevice({ isPro: true, profile });
  seedRoutine(device.store, { historyDayCount: 10 });
  const requestedKeys: ReviewKey[] = [];
  device.backend.stubRoute("POST /ai/review", ({ body }) => {
    requestedKeys.push(body as ReviewKey);
    const review = buildReview({ ...(body as ReviewKey), ...fields });
    device.database.putRow("reviews", review);
    return review.aiSummary ? review : createErrorResponse(503, "coach_unavailable");
  });
  return { ...device, requestedKeys };
}

async function renderReviews(fields: Partial<Review> = {}) {
  const device = await createReviewDevice(fields);
  return { ...(await renderApp(device, { path: "/reviews" })), device };
}

describe("a review", () => {
  test("shows the period's figures", async () => {
    await renderReviews();

    for (const text of ["91%", "51 of 56 tasks", "Up 11 points", "1,538", "3h 20m"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("breaks the rate down by date, routine, task, weekday and goal", async () => {
    await renderReviews();

    expect(screen.getByLabelText("Monday 18 January: 80%")).toBeOnTheScreen();
    for (const text of ["Wind down", "Journal", "Walk <b>far</b>", "Tuesday", "Run a 10k"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("counts open tasks separately", async () => {
    await renderReviews({ stats: { ...STATS, openCount: 2 } });

    expect(screen.getByText("51 of 56 tasks · 2 still open")).toBeOnTheScreen();
  });

  test("shows a decrease while tasks are still open", async () => {
    await renderReviews({ stats: { ...STATS, percentPointChange: -9, openCount: 2 } });

    expect(screen.getByText("Down 9 points")).toBeOnTheScreen();
  });

  test("shows only the open count before any task is done or missed", async () => {
    const counts = { doneCount: 0, dueCount: 0, openCount: 2, xp: 0, focusMinutes: 0 };
    await renderReviews({ stats: { ...STATS, ...counts, percent: null } });

    expect(screen.getByText("2 still open")).toBeOnTheScreen();
  });

  test("is an empty state when nothing happened", async () => {
    await renderReviews({ stats: { ...STATS, dueCount: 0, xp: 0, focusMinutes: 0 } });

    expect(screen.getByText("Nothing to review yet")).toBeOnTheScreen();
  });
});

describe("paging", () => {
  test.each([
    ["Month", "month"],
    ["Year", "year"],
  ])("%s requests the current one", async (label, period) => {
    const { device } = await renderReviews();

    await pressControl("tab", label);

    expect(device.requestedKeys.at(-1)).toEqual({ period, startDate: "2027-01-01" });
  });

  test("goes back as far as the week of the first task", async () => {
    const { device } = await renderReviews();

    await pressButton("Earlier week");

    expect(device.requestedKeys.at(-1)).toEqual({ period: "week", startDate: "2027-01-11" });
    expect(screen.getByRole("button", { name: "Earlier week" })).toBeDisabled();
  });
});

describe("requests", () => {
  test.each([
    [true, 1],
    [false, 0],
  ])("a stored review with isRunning %s is requested %i times", async (isRunning, requestCount) => {
    const device = await createReviewDevice();
    device.store.storeServerRows({ reviews: [buildReview({ stats: { ...STATS, isRunning } })] });

    await renderApp(device, { path: "/reviews" });

    expect(device.requestedKeys).toHaveLength(requestCount);
  });

  test("show a skeleton until the server answers", async () => {
    const device = await createReviewDevice();
    device.backend.stubRoute("POST /ai/review", () => new Promise(() => {}));

    await renderApp(device, { path: "/reviews" });

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("keep the stats when the coach fails", async () => {
    await renderReviews({ aiSummary: null });

    expect(await screen.findByText("Coach is unavailable, try again")).toBeOnTheScreen();
    expect(screen.getByText("91%")).toBeOnTheScreen();
  });

  test("get the summary on a retry", async () => {
    const { device } = await renderReviews({ aiSummary: null });
    device.backend.stubRoute("POST /ai/review", () => buildReview());

    await pressButton("Try again");

    expect(screen.getByText("A strong week.")).toBeOnTheScreen();
  });

  test("load a review on reconnecting", async () => {
    const device = await createReviewDevice();
    device.network.isOnline = false;
    const app = await renderApp(device, { path: "/reviews" });
    expect(await screen.findByText("You’re offline")).toBeOnTheScreen();

    await app.setOnline(true);

    expect(screen.getByText("91%")).toBeOnTheScreen();
  });

  test("report a failed refresh beside the stored review", async () => {
    const app = await renderReviews();
    await app.setOnline(false);

    await pressButton("Refresh review");

    expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByText("A strong week.")).toBeOnTheScreen();
  });
});

describe("without Pro", () => {
  test("a free account is offered Pro", async () => {
    await renderApp(await createSignedInDevice(), { path: "/reviews" });

    expect(screen.getByRole("button", { name: "Unlock with Pro" })).toBeOnTheScreen();
  });

  test("a lapsed account reads its latest stored review, with no request", async () => {
    const device = await createReviewDevice({}, LAPSED_PROFILE);
    device.store.storeServerRows({ reviews: [buildReview({ startDate: "2027-01-04" })] });

    await renderApp(device, { path: "/reviews" });

    expect(screen.getByText("A strong week.")).toBeOnTheScreen();
    expect(device.requestedKeys).toEqual([]);
  });
});

describe("the PDF", () => {
  async function sharePdf(fields: Partial<Review> = {}) {
    const { services } = await renderReviews(fields);
    await pressButton("Share as PDF");
    const [file] = jest.mocked(services.sharing.shareFile).mock.calls[0];
    return { ...file, markup: new TextDecoder().decode(file.bytes) };
  }

  test("is named after its period and holds the summary", async () => {
    expect(await sharePdf()).toMatchObject({
      name: "emberday-week-2027-01-18.pdf",
      markup: expect.stringContaining("<p>A <strong>strong</strong> week.</p>"),
    });
  });

  test("keeps titles and the summary as text", async () => {
    const { markup } = await sharePdf({ aiSummary: "<i>Hi</i> ![x](x.png) [link](page.html)" });

    expect(markup).not.toMatch(/<(b|i|img|a)[ >]/);
  });

  test("is reported when it fails", async () => {
    const { services } = await renderReviews();
    jest.mocked(services.files.renderPdf).mockRejectedValue(new Error("No space left."));

    await pressButton("Share as PDF");

    expect(screen.getByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
  });
});

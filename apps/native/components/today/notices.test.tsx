import { screen } from "@testing-library/react-native";

import { seedRoutine } from "@/dev/seed-habits";
import { pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

async function renderToday(seed: Parameters<typeof seedRoutine>[1] = {}, timezone?: string) {
  const device = await createSignedInDevice();
  seedRoutine(device.store, { tasks: ["Stretch", "Make the bed"], ...seed });
  return { device, ...(await renderApp(device, { timezone })) };
}

const getStreak = (app) => Object.values(app.getState().streaks)[0].current;

test("yesterday's unfinished task repairs the streak", async () => {
  const app = await renderToday({ tasks: ["Read"], historyDayCount: 3 });
  await app.resumeAt("2027-01-23T11:59:00Z");

  await pressControl("checkbox", "Yesterday: Read");

  expect(getStreak(app)).toBe(4);
});

test("yesterday's tasks are not offered from noon", async () => {
  const app = await renderToday();

  await app.resumeAt("2027-01-23T12:00:00Z");

  expect(screen.queryByText("Yesterday")).toBeNull();
});

test("one tap restores the streak after two empty days", async () => {
  const app = await renderToday({ historyDayCount: 5 });
  await app.resumeAt("2027-01-24T09:00:00Z");

  await pressButton("Yes, restore my streaks");

  expect(getStreak(app)).toBe(5);
});

test("the device's time zone can be adopted", async () => {
  const app = await renderToday({}, "Asia/Tokyo");

  await pressButton("Switch to Tokyo");

  expect(app.getState().profile.timezone).toBe("Asia/Tokyo");
});

test("a dismissed time zone is not offered again", async () => {
  const app = await renderToday({}, "Asia/Tokyo");
  await pressButton("Dismiss");

  await app.resumeAt("2027-01-23T13:00:00Z");

  expect(screen.queryByText("New time zone")).toBeNull();
});

test("skipping what is left of yesterday keeps the streak", async () => {
  const app = await renderToday({ historyDayCount: 3 });
  await app.resumeAt("2027-01-23T08:00:00Z");

  await pressButton("Skip what’s left");

  expect(getStreak(app)).toBe(3);
});

test("an absence is still offered on the day after the return", async () => {
  const app = await renderToday({ tasks: ["Read"], historyDayCount: 5 });
  await app.resumeAt("2027-01-25T20:00:00Z");
  await pressControl("checkbox", "Read");
  await app.resumeAt("2027-01-26T08:00:00Z");

  await pressButton("Yes, restore my streaks");

  expect(getStreak(app)).toBe(6);
});

test("an absence is not offered while a stale device syncs", async () => {
  const app = await renderToday({ historyDayCount: 5 });
  app.device.backend.stubRoute("GET /sync/pull", () => new Promise(() => {}));

  await app.resumeAt("2027-01-25T13:00:00Z");

  expect(screen.queryByText("Were you away?")).toBeNull();
});

test("a switch to a zone that is already on tomorrow keeps the streak", async () => {
  const app = await renderToday({ historyDayCount: 5 }, "Asia/Tokyo");
  await app.resumeAt("2027-01-22T23:00:00Z");

  await pressButton("Switch to Tokyo");

  expect(getStreak(app)).toBe(5);
});

test("a break from every routine ends in one tap", async () => {
  await renderToday();
  await pressButton("Options for Slow start");
  await pressButton("Pause");
  await pressButton("Pause");

  await pressButton("Resume all routines");

  expect(screen.getByRole("checkbox", { name: "Stretch" })).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { buildInsert } from "@/stores/row-writes";
import { pressButton } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

async function openHistoryAfterLapse() {
  const device = await createSignedInDevice({ profile: { proUntil: "2027-01-22T00:00:00Z" } });
  device.store.writeRows([
    buildInsert("focusSessions", {
      id: device.store.generateId(),
      workMin: 25,
      breakMin: 5,
      sound: "ocean",
      startedAt: "2027-01-21T15:00:00Z",
      endedAt: "2027-01-21T16:30:00Z",
      completedCycles: 3,
    }),
  ]);
  await renderApp(device, { path: "/focus" });
  await pressButton("Session history");
}

test("is empty before the first session", async () => {
  await renderApp(await createSignedInDevice({ isPro: true }), { path: "/focus/history" });

  expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
});

test("stays readable after a lapse", async () => {
  await openHistoryAfterLapse();

  expect(screen.getByText("Thursday 21 January · 1h 15m")).toBeOnTheScreen();
  expect(screen.getByText("15:00 · Ocean")).toBeOnTheScreen();
});

test("charts the last seven days", async () => {
  await openHistoryAfterLapse();

  expect(screen.getByLabelText("Thursday: 1h 15m")).toBeOnTheScreen();
});

test("deletes a session", async () => {
  await openHistoryAfterLapse();

  await pressButton(/3 cycles/);
  await pressButton("Delete session");

  expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
});

test("restores a deleted session on Undo", async () => {
  await openHistoryAfterLapse();
  await pressButton(/3 cycles/);
  await pressButton("Delete session");

  await pressButton("Undo");

  expect(screen.getByText("15:00 · Ocean")).toBeOnTheScreen();
});

test("offers no menu for the session that is still open", async () => {
  const app = await renderApp(await createSignedInDevice({ isPro: true }), { path: "/focus" });
  await pressButton("Start");
  await app.resumeAt("2027-01-22T13:30:00Z");

  await pressButton("Session history");

  expect(screen.getByText("13:00 · In progress")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /1 cycle/ })).toBeNull();
});

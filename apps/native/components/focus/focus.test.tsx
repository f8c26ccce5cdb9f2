import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakePush } from "@/dev/fakes/fake-push";
import { seedRoutine } from "@/dev/seed-habits";
import { pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

function getTimestamp(time: string) {
  return new Date(`${TODAY}T${time}Z`).toISOString();
}

async function renderFocus(options: Parameters<typeof renderApp>[1] = {}) {
  const device = await createSignedInDevice({ isPro: true, now: getTimestamp("10:00") });
  seedRoutine(device.store);
  const app = await renderApp(device, { path: "/focus", ...options });
  return { ...app, device, listSessions: () => device.database.listRows("focusSessions") };
}

/** Starts 25 minutes of work and a 5 minute break at 10:00. */
async function startTimer() {
  const app = await renderFocus();
  await pressButton("Start");
  return app;
}

describe("the notice on Today", () => {
  test.each([
    ["10:01", "Focus · 24 min left"],
    ["10:27", "Break · 3 min left"],
    ["10:31", "Focus cycle done"],
  ])("at %s reads %s", async (time, expected) => {
    const app = await startTimer();
    await act(async () => router.navigate("/"));

    await app.resumeAt(getTimestamp(time));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("opens the timer", async () => {
    await startTimer();
    await pressButton("Pause");
    await act(async () => router.navigate("/"));

    await pressButton(/Focus paused · 25 min left/);

    expect(screen.getByRole("timer")).toBeOnTheScreen();
  });
});

describe("the timer", () => {
  test("counts down each second", async () => {
    const { device } = await startTimer();

    device.clock.setNow(getTimestamp("10:00:01"));
    await advanceTimers(1_000);

    expect(screen.getByLabelText("24:59 left")).toBeOnTheScreen();
  });

  test("is on a break with 3:00 left after 27 minutes in the background", async () => {
    const app = await startTimer();

    await app.resumeAt(getTimestamp("10:27"));

    expect(screen.getByText("Break · Cycle 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("03:00 left")).toBeOnTheScreen();
  });

  test("does not count paused time", async () => {
    const app = await startTimer();
    await app.resumeAt(getTimestamp("10:10"));
    await pressButton("Pause");
    await app.resumeAt(getTimestamp("11:00"));

    await pressButton("Resume");
    await app.resumeAt(getTimestamp("11:01"));

    expect(screen.getByLabelText("14:00 left")).toBeOnTheScreen();
  });

  test("takes a custom work length", async () => {
    await renderFocus();
    await pressButton("Work length, 25 min");
    await pressControl("radio", "45 min");
    await pressButton("Increase Minutes");
    await pressButton("Done");

    await pressButton("Start");

    expect(screen.getByLabelText("46:00 left")).toBeOnTheScreen();
  });

  test("opens the Paywall for a free account", async () => {
    await renderApp(await createSignedInDevice(), { path: "/focus" });

    await pressButton("Start");

    expect(screen.getByRole("heading", { name: "Emberday Pro" })).toBeOnTheScreen();
  });
});

describe("logging", () => {
  test("logs exactly one cycle when a killed app opens at the end of the break", async () => {
    const { device, resumeAt, listSessions } = await startTimer();
    await resumeAt(getTimestamp("10:27"));
    screen.unmount();

    device.clock.setNow(getTimestamp("10:30"));
    await renderApp(device);

    expect(listSessions()).toMatchObject([
      { completedCycles: 1, startedAt: getTimestamp("10:00") },
    ]);
  });

  test("ends after one cycle when left overnight", async () => {
    const app = await startTimer();

    await app.resumeAt("2027-01-23T08:00:00Z");

    expect(app.listSessions()).toMatchObject([
      { completedCycles: 1, endedAt: getTimestamp("10:30") },
    ]);
    expect(screen.getByText("Ready")).toBeOnTheScreen();
  });

  test("adds the next cycle to the same session", async () => {
    const app = await startTimer();
    await app.resumeAt(getTimestamp("10:40"));

    await pressButton("Start the next cycle");
    await app.resumeAt(getTimestamp("11:10"));

    expect(app.listSessions()).toMatchObject([
      { completedCycles: 2, startedAt: getTimestamp("10:00") },
    ]);
  });

  test("starts a new session when the work length changes between cycles", async () => {
    const app = await startTimer();
    await app.resumeAt(getTimestamp("10:30"));
    await pressButton("Work length, 25 min");
    await pressControl("radio", "50 min");
    await pressButton("Done");

    await pressButton("Start the next cycle");
    await app.resumeAt(getTimestamp("11:25"));

    expect(app.listSessions()).toMatchObject([{ workMin: 25 }, { workMin: 50 }]);
  });

  test.each(["Stop", "Skip break"])("%s during the break counts the cycle", async (label) => {
    const app = await startTimer();
    await app.resumeAt(getTimestamp("10:26"));

    await pressButton(label);

    expect(app.listSessions()).toMatchObject([
      { completedCycles: 1, endedAt: getTimestamp("10:26") },
    ]);
  });

  test("logs nothing for work that was stopped", async () => {
    const app = await startTimer();

    await pressButton("Stop");
    await pressButton("Stop session");
    await app.resumeAt(getTimestamp("10:30"));

    expect(app.listSessions()).toEqual([]);
  });

  test("adds to today's total while offline", async () => {
    const app = await startTimer();
    await app.setOnline(false);

    await app.resumeAt(getTimestamp("10:30"));

    expect(screen.getByText("25 minutes today")).toBeOnTheScreen();
  });
});

describe("the sound", () => {
  test("follows the choice while the timer runs", async () => {
    const { services } = await startTimer();

    await pressControl("radio", "Ocean");

    expect(jest.mocked(services.ambientPlayer.playLoop).mock.calls).toMatchObject([
      [{ title: "Rain" }],
      [{ title: "Ocean" }],
    ]);
  });

  test("stays off for Silence", async () => {
    const { services } = await renderFocus();
    await pressControl("radio", "Silence");

    await pressButton("Start");

    expect(services.ambientPlayer.playLoop).not.toHaveBeenCalled();
  });

  test("stops on Pause", async () => {
    const { services } = await startTimer();

    await pressButton("Pause");

    expect(services.ambientPlayer.stopLoop).toHaveBeenCalledTimes(1);
  });

  test("changes volume without restarting", async () => {
    const { services } = await startTimer();

    await pressButton("Volume");
    await pressControl("radio", "40%");

    expect(services.ambientPlayer.setVolume).toHaveBeenLastCalledWith(0.16);
    expect(services.ambientPlayer.playLoop).toHaveBeenCalledTimes(1);
  });

  test("is reported when it cannot play", async () => {
    const { services } = await renderFocus();
    jest.mocked(services.ambientPlayer.playLoop).mockRejectedValue(new Error("No audio session."));

    await pressButton("Start");

    expect(screen.getByText(/The sound couldn’t play/)).toBeOnTheScreen();
  });
});

describe("notifications", () => {
  test("mark the end of each phase", async () => {
    const { services } = await startTimer();

    expect(await services.push.listPendingNotifications()).toMatchObject([
      { title: "Time for a break", timestamp: Date.parse(getTimestamp("10:25")), url: "/focus" },
      { title: "Break’s over", timestamp: Date.parse(getTimestamp("10:30")), url: "/focus" },
    ]);
  });

  test("are cancelled on Pause", async () => {
    const { services } = await startTimer();

    await pressButton("Pause");

    expect(await services.push.listPendingNotifications()).toEqual([]);
  });

  test("that are denied show a banner", async () => {
    const push = createFakePush();
    push.setPermission("denied");
    await renderFocus({ services: { push } });

    await pressButton("Start");

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";

import { createFakePush } from "@/dev/fakes/fake-push";
import type { NotificationPermission } from "@/services/push";
import { REMINDERS_ENABLED } from "@/stores/device-settings";
import { HAS_REQUESTED_PERMISSION } from "@/stores/notification-values";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const BANNER_TITLE = "Notifications are off";

async function openScreen(path: string, permission: NotificationPermission = "granted") {
  const device = await createSignedInDevice();
  const push = createFakePush();
  push.setPermission(permission);
  const app = await renderApp(device, { path, services: { push } });
  return { ...app, push, getServerProfile: () => device.database.listRows("profiles")[0] };
}

describe("Profile and privacy", () => {
  test("saves a trimmed name", async () => {
    const { getServerProfile } = await openScreen("/settings/profile");

    await pressButton("Name");
    await enterText("Your name", " Maya R ");
    await pressButton("Save");

    expect(getServerProfile().displayName).toBe("Maya R");
  });

  test("refuses a name of 41 characters", async () => {
    await openScreen("/settings/profile");

    await pressButton("Name");
    await enterText("Your name", "a".repeat(41));
    await pressButton("Save");

    expect(screen.getByText("Keep it to 40 characters.")).toBeOnTheScreen();
  });

  test("asks before discarding an edited name", async () => {
    await openScreen("/settings/profile");

    await pressButton("Name");
    await enterText("Your name", "Maya R");
    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("changes the time zone", async () => {
    await openScreen("/settings/profile");

    await pressButton("Time zone");
    await enterText("Search time zones", "tokyo");
    await pressControl("radio", "Tokyo");
    await pressButton("Save");

    expect(screen.getByText("Tokyo · 22:00")).toBeOnTheScreen();
  });

  test.each([
    ["switch", "Share my schedule", { shareSchedule: true }],
    ["switch", "Global leaderboard", { showOnGlobalLeaderboard: false }],
    ["radio", "Tough love", { coachPersonality: "tough" }],
  ])("syncs the %s %s", async (role, name, expected) => {
    const { getServerProfile } = await openScreen("/settings/profile");

    await pressControl(role, name);

    expect(getServerProfile()).toMatchObject(expected);
  });

  test("navigates to blocked people", async () => {
    await openScreen("/settings/profile");

    await pressButton("Blocked people");

    expect(screen.getByRole("heading", { name: "Blocked people" })).toBeOnTheScreen();
  });
});

describe("Notifications", () => {
  test.each([
    ["Streak at risk", { notifyStreakRisk: false, notifyProgress: true }],
    ["Milestones and restarts", { notifyStreakRisk: true, notifyProgress: false }],
  ])("turns off only %s", async (name, expected) => {
    const { getServerProfile } = await openScreen("/settings/notifications");

    await pressControl("switch", name);

    expect(getServerProfile()).toMatchObject(expected);
  });

  test("turns off this device's reminders", async () => {
    const { getAccount } = await openScreen("/settings/notifications");

    await pressControl("switch", "Task reminders");

    expect(getAccount().deviceValues.getValue(REMINDERS_ENABLED)).toBe(false);
  });

  test("prompts for a permission that was never requested", async () => {
    const { push } = await openScreen("/settings/notifications", "undetermined");

    await pressButton("Turn on");

    expect(await push.getPermission()).toBe("granted");
  });
});

describe("the permission banner in Settings", () => {
  test("opens the system's settings when permission is denied", async () => {
    const { services } = await openScreen("/settings", "denied");

    await pressButton("Turn on");

    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("disappears on returning with permission", async () => {
    const { push, resumeAt } = await openScreen("/settings", "denied");
    await screen.findByText(BANNER_TITLE);

    push.setPermission("granted");
    await resumeAt(`${TODAY}T13:01:00Z`);
    await advanceTimers(10);

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  test("is absent before the first prompt", async () => {
    await openScreen("/settings", "undetermined");

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  test("appears after a refusal that still allows a prompt", async () => {
    const device = await createSignedInDevice();
    device.deviceValues.setValue(HAS_REQUESTED_PERMISSION, true);

    await renderApp(device, { path: "/settings" });

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  });
});

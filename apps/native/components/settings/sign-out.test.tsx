import { screen } from "@testing-library/react-native";

import { CAPSULE_DRAFT } from "@/stores/capsule-writes";
import { BACKGROUND_PHOTO } from "@/stores/device-settings";
import { updateProfile } from "@/stores/profile-writes";
import { saveUnsentMessage } from "@/stores/unsent-messages";
import { pressButton } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const SIGN_IN_LABEL = "Continue with Google";

async function openSettings() {
  const device = await createSignedInDevice();
  device.deviceValues.setValue(BACKGROUND_PHOTO, "beach.jpg");
  return { ...(await renderApp(device, { path: "/settings" })), device };
}

async function openSettingsWithQueuedWrite() {
  const device = await createSignedInDevice();
  device.network.isOnline = false;
  updateProfile(device.store, { theme: "mint" });
  return { ...(await renderApp(device, { path: "/settings" })), device };
}

async function requestDeletion(answer = "Delete everything") {
  await pressButton("Delete my data");
  await pressButton("Request deletion");
  await pressButton(answer);
}

describe("signing out", () => {
  test("returns to Sign-in, and no later render throws", async () => {
    const { resumeAt } = await openSettings();
    const logError = jest.spyOn(console, "error");

    await pressButton("Sign out");
    await resumeAt(`${TODAY}T14:00:00Z`);
    await advanceTimers(1_000);

    expect(screen.getByText(SIGN_IN_LABEL)).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
  });

  test("erases the account's storage", async () => {
    const { device } = await openSettings();

    await pressButton("Sign out");
    await advanceTimers(1_000);

    expect(device.coreServices.openStorage(`account.${device.userId}`).getAllKeys()).toEqual([]);
  });

  test("deletes the background photo", async () => {
    const { services } = await openSettings();

    await pressButton("Sign out");

    expect(services.photos.deletePhoto).toHaveBeenCalledWith("beach.jpg");
  });

  test("deletes the last export", async () => {
    const { services } = await openSettings();

    await pressButton("Sign out");

    expect(services.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  test("cancels all notifications", async () => {
    const { services } = await openSettings();
    const cancelAllNotifications = jest.spyOn(services.push, "cancelAllNotifications");

    await pressButton("Sign out");

    expect(cancelAllNotifications).toHaveBeenCalledTimes(1);
  });

  test("asks first when a write is queued", async () => {
    await openSettingsWithQueuedWrite();

    await pressButton("Sign out");

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  test("asks first when there is a draft letter", async () => {
    const device = await createSignedInDevice();
    device.deviceValues.setValue(CAPSULE_DRAFT, { body: "Dear me", openOn: "2027-06-01" });
    await renderApp(device, { path: "/settings" });

    await pressButton("Sign out");

    expect(screen.getByText(/^Your draft letter is only on this phone/)).toBeOnTheScreen();
  });

  test("asks first when a coach message is unsent", async () => {
    const device = await createSignedInDevice();
    const message = { id: "message", text: "Hello", createdAt: `${TODAY}T12:00:00Z` };
    saveUnsentMessage(device.deviceValues, message);
    await renderApp(device, { path: "/settings" });

    await pressButton("Sign out");

    expect(screen.getByText(/^A message to your coach wasn’t sent/)).toBeOnTheScreen();
  });

  test("keeps the queue when the user stays", async () => {
    const { getState } = await openSettingsWithQueuedWrite();

    await pressButton("Sign out");
    await pressButton("Stay signed in");

    expect(getState().pendingOperationCount).toBe(1);
  });

  test("works offline once confirmed", async () => {
    await openSettingsWithQueuedWrite();

    await pressButton("Sign out");
    await pressButton("Sign out anyway");

    expect(screen.getByText(SIGN_IN_LABEL)).toBeOnTheScreen();
  });
});

describe("a deletion request", () => {
  test("warns that store billing continues", async () => {
    await openSettings();

    await pressButton("Delete my data");

    expect(screen.getByText(/^Deleting doesn’t stop billing/)).toBeOnTheScreen();
  });

  test("signs out with its message", async () => {
    const { device } = await openSettings();
    device.backend.stubRoute("POST /account/deletion-request", () => {});

    await requestDeletion();

    expect(await screen.findByText(/^Your data will be deleted within 30 days/)).toBeOnTheScreen();
  });

  describe("whose response arrives after another request's 401", () => {
    async function requestDeletionDuringSync() {
      const { device, getAccount } = await openSettings();
      const { syncEngine } = getAccount();
      device.backend.stubRoute("POST /account/deletion-request", async () => {
        device.backend.expireSessions();
        await syncEngine.syncNow();
      });
      await requestDeletion();
      return device;
    }

    test("signs out with its message", async () => {
      await requestDeletionDuringSync();

      expect(await screen.findByText(/^Your data will be deleted/)).toBeOnTheScreen();
    });

    test("erases the account's storage", async () => {
      const { coreServices, userId } = await requestDeletionDuringSync();

      expect(coreServices.openStorage(`account.${userId}`).getAllKeys()).toEqual([]);
    });
  });

  test("is not sent without confirmation", async () => {
    const { device } = await openSettings();
    const handleRequest = jest.fn();
    device.backend.stubRoute("POST /account/deletion-request", handleRequest);

    await requestDeletion("Keep my account");

    expect(handleRequest).not.toHaveBeenCalled();
  });

  test("pushes queued writes first", async () => {
    const { device } = await openSettingsWithQueuedWrite();
    device.backend.stubRoute("POST /account/deletion-request", () => {});
    device.network.isOnline = true;

    await requestDeletion();

    expect(device.database.listRows("profiles")).toMatchObject([{ theme: "mint" }]);
  });

  test("shows an error offline, and can be repeated", async () => {
    const { setOnline } = await openSettings();
    await setOnline(false);

    await requestDeletion();

    expect(await screen.findByText(/^Can’t reach Emberday/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Request deletion" })).toBeEnabled();
  });
});

import { createFakePush } from "@/dev/fakes/fake-push";
import {
  getPendingNotifications,
  listPendingTimes,
  renderReminder,
  renderWithPush,
  START_TIMESTAMP,
} from "@/tests/reminder-fixtures";
import { advanceTimers } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

describe("permission", () => {
  test("is not requested while there is nothing to schedule", async () => {
    const { push } = await renderWithPush(await createSignedInDevice());

    expect(await push.getPermission()).toBe("undetermined");
  });

  test("is requested only once for synced reminders", async () => {
    const push = createFakePush();
    const requestPermission = jest
      .spyOn(push, "requestPermission")
      .mockResolvedValue("undetermined");
    const { app } = await renderReminder(push);

    await app.resumeAt(`${TODAY}T10:00:00Z`);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test("granted in the system settings schedules the reminders on return", async () => {
    const push = createFakePush();
    push.setPermission("denied");
    const { app } = await renderReminder(push);
    expect(getPendingNotifications(push)).toEqual([]);

    push.setPermission("granted");
    await app.resumeAt(START_TIMESTAMP);
    await advanceTimers(10);

    expect(listPendingTimes(push)[0]).toBe("2027-01-22T18:00");
  });
});

describe("the push token", () => {
  async function renderWithTokenRoute(permission: "granted" | "denied", isOnline = true) {
    const device = await createSignedInDevice();
    const requestBodies: unknown[] = [];
    device.backend.stubRoute(
      "PUT /auth/session/push-token",
      ({ body }) => void requestBodies.push(body),
    );
    device.network.isOnline = isOnline;
    const push = createFakePush();
    push.setPermission(permission);
    return { requestBodies, ...(await renderWithPush(device, push)) };
  }

  test("is registered once after permission is granted", async () => {
    const { app, push, requestBodies } = await renderWithTokenRoute("granted");

    await app.resumeAt(`${TODAY}T14:00:00Z`);

    expect(requestBodies).toEqual([{ pushToken: await push.registerToken() }]);
  });

  test("is not registered without permission", async () => {
    const { requestBodies } = await renderWithTokenRoute("denied");

    expect(requestBodies).toEqual([]);
  });

  test("is registered when the connection returns", async () => {
    const { app, requestBodies } = await renderWithTokenRoute("granted", false);

    await app.setOnline(true);

    expect(requestBodies).toHaveLength(1);
  });
});

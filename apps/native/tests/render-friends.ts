import type { Schemas } from "@/domain/rows";

import { renderApp } from "./render-app";
import { buildFriend } from "./social-fixtures";
import { createSignedInDevice } from "./test-device";

const SCHEDULE: Schemas["FriendSchedule"] = {
  routines: [
    {
      name: "Gym days",
      kind: "weekly",
      weekdays: [1, 4],
      tasks: [{ title: "Squats", reminderTime: "18:30" }],
    },
  ],
};

export async function createDeviceWithFriends(friends = [buildFriend()], isPro = false) {
  const device = await createSignedInDevice({ isPro });
  device.backend.stubRoute("GET /friends", () => ({ friends }));
  device.backend.stubRoute("GET /friends/{userId}/schedule", () => SCHEDULE);
  return { ...device, friends };
}

export async function renderFriends(friends?: Schemas["Friend"][], { isPro = false } = {}) {
  const device = await createDeviceWithFriends(friends, isPro);
  return { ...device, ...(await renderApp(device, { path: "/social" })) };
}

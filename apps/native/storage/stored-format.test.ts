import { createSession } from "@/sync/session";
import { createDevice, TODAY } from "@/tests/test-device";

import storedAccount from "./format-1.json";

function openStoredAccount() {
  const { coreServices } = createDevice();
  for (const [storageId, values] of Object.entries(storedAccount)) {
    for (const [key, value] of Object.entries(values))
      coreServices.openStorage(storageId).set(key, JSON.stringify(value));
  }
  return createSession(coreServices).getState().account!.store;
}

describe("an account stored in format 1", () => {
  test("keeps its streak", () => {
    expect(Object.values(openStoredAccount().getState().streaks)).toEqual([
      { current: 4, best: 4, lastDate: TODAY },
    ]);
  });

  test("keeps its XP", () => {
    expect(openStoredAccount().getState().totalXp).toBe(40);
  });

  test("keeps its queued write", () => {
    expect(openStoredAccount().queue.listOperations()).toMatchObject([
      { table: "completions", payload: { date: TODAY } },
    ]);
  });
});

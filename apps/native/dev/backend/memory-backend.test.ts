import type { Operation } from "@/domain/rows";
import { createSignedInDevice } from "@/tests/test-device";

import syncCases from "../../../../test-vectors/sync.json";

test.each(syncCases)("$name", async ({ operations, expected }) => {
  const { api, store } = await createSignedInDevice();
  const target = { table: "goals", rowId: store.generateId() };
  const body = {
    operations: operations.map(
      (operation) => ({ ...target, id: store.generateId(), ...operation }) as Operation,
    ),
  };

  const push = await api.POST("/sync/push", { body });

  const pull = await api.GET("/sync/pull");
  expect({
    statuses: push.data!.results.map((result) => result.status),
    goals: pull.data!.changes.goals.map(({ title, archived, deletedAt }) => ({
      title,
      archived,
      isDeleted: deletedAt !== null,
    })),
  }).toEqual(expected);
});

import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { seedRoutine } from "@/dev/seed-habits";
import type { TimeCapsule } from "@/domain/capsules";
import { sealCapsule } from "@/stores/capsule-writes";
import { pressButton } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const BODY = "Can you touch your toes yet?";
const OPEN_ROUTE = "POST /time-capsules/{id}/open";
const ANIMATION_MS = 2_100;
const OPENED_FIELDS = { body: BODY, opened: true };

/** The capsule was written a month ago, and is ready today unless `fields` say otherwise. */
async function seedCapsule(fields: Partial<TimeCapsule> = {}) {
  const device = await createSignedInDevice();
  const createdAt = "2026-12-22T09:00:00Z";
  const capsule = {
    id: randomUUID(),
    body: null,
    openOn: TODAY,
    opened: false,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    ...fields,
  };
  device.database.putRow("timeCapsules", capsule);
  device.backend.stubRoute(OPEN_ROUTE, () => ({ ...capsule, ...OPENED_FIELDS }));
  return {
    ...device,
    capsule,
    openList: () => renderApp(device, { path: "/capsules" }),
    openLetter: () => renderApp(device, { path: `/capsules/${capsule.id}` }),
  };
}

async function breakSeal() {
  await pressButton("Open letter");
  await pressButton("Break the seal");
  await advanceTimers(10);
}

test("an empty list prompts for the first letter", async () => {
  await renderApp(await createSignedInDevice(), { path: "/capsules" });

  expect(screen.getByRole("heading", { name: "Write to future you" })).toBeOnTheScreen();
});

describe("a sealed capsule", () => {
  test.each([
    ["2027-01-23", "Opens 23 January · 1 day to go"],
    ["2028-01-01", "Opens 1 January 2028 · 344 days to go"],
  ])("for %s counts down", async (openOn, name) => {
    const { openList } = await seedCapsule({ openOn });

    await openList();

    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("shows that it is sealed when pressed", async () => {
    const { openList } = await seedCapsule({ openOn: "2027-04-01" });
    await openList();

    await pressButton(/^Opens/);

    expect(screen.getByRole("heading", { name: "Sealed until 1 April" })).toBeOnTheScreen();
  });

  test("becomes ready at local midnight", async () => {
    const { openList } = await seedCapsule({ openOn: "2027-01-23" });
    const { resumeAt } = await openList();

    await resumeAt("2027-01-23T00:00:00Z");

    expect(screen.getByText("From you, one month ago")).toBeOnTheScreen();
  });

  test("can be deleted", async () => {
    const { openList, database } = await seedCapsule({ openOn: "2027-04-01" });
    await openList();

    await pressButton(/^Opens/);
    await pressButton("Delete letter");
    await pressButton("Delete");

    expect(database.listRows("timeCapsules")).toMatchObject([{ deletedAt: expect.any(String) }]);
  });

  test("is not readable through a link while the device still has its body", async () => {
    const { openLetter } = await seedCapsule({ body: BODY, openOn: "2027-04-01" });

    await openLetter();

    expect(screen.getByText("No letter to read")).toBeOnTheScreen();
    expect(screen.queryByText(BODY)).not.toBeOnTheScreen();
  });
});

describe("opening", () => {
  test("shows the letter once the envelope has opened", async () => {
    const { openList } = await seedCapsule();
    await openList();

    await breakSeal();
    expect(screen.queryByText(BODY)).not.toBeOnTheScreen();
    await advanceTimers(ANIMATION_MS);

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test("keeps the letter for reading offline", async () => {
    const { openList, openLetter, network } = await seedCapsule();
    await openList();
    await breakSeal();
    screen.unmount();

    network.isOnline = false;
    await openLetter();

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test("first pushes a capsule that is still queued", async () => {
    const device = await createSignedInDevice({ now: "2027-01-21T13:00:00Z" });
    device.backend.stubRoute(OPEN_ROUTE, ({ database }) => ({
      ...database.listRows("timeCapsules")[0],
      opened: true,
    }));
    device.network.isOnline = false;
    sealCapsule(device.store, { body: BODY, openOn: TODAY });
    device.clock.setNow(`${TODAY}T13:00:00Z`);
    await renderApp(device, { path: "/capsules" });
    device.network.isOnline = true;

    await breakSeal();
    await advanceTimers(ANIMATION_MS);

    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });

  test("needs a connection", async () => {
    const { openList } = await seedCapsule();
    const { setOnline } = await openList();
    await setOnline(false);

    await breakSeal();

    expect(screen.getByText(/^Opening a letter needs a connection/)).toBeOnTheScreen();
  });

  test.each([
    [409, "capsule_sealed", /still sealed/],
    [404, "not_found", /deleted on another device/],
    [503, "service_unavailable", /went wrong on our side/],
  ] as const)("explains a %d %s", async (status, code, message) => {
    const { openList, backend } = await seedCapsule();
    backend.stubRoute(OPEN_ROUTE, () => createErrorResponse(status, code));
    await openList();

    await breakSeal();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("is offered for a second ready capsule", async () => {
    const { openList, database, capsule } = await seedCapsule();
    const createdAt = "2027-01-15T09:00:00Z";
    database.putRow("timeCapsules", { ...capsule, id: randomUUID(), createdAt });
    await openList();

    await pressButton(/From you, one week ago/);

    expect(screen.getByRole("button", { name: "Break the seal" })).toBeOnTheScreen();
  });
});

describe("an opened letter", () => {
  test("is reread from the list", async () => {
    const { openList } = await seedCapsule(OPENED_FIELDS);
    await openList();

    await pressButton(/touch your toes/);

    expect(screen.getByRole("heading", { name: "Your letter" })).toBeOnTheScreen();
  });

  test("shows what was done while it was sealed", async () => {
    const { openLetter, store } = await seedCapsule(OPENED_FIELDS);
    seedRoutine(store, { tasks: ["Stretch"], historyDayCount: 12 });

    await openLetter();

    expect(screen.root).toHaveTextContent(/31days passed12tasks done120XP earned/);
  });

  test("leaves the list when deleted", async () => {
    const { openList } = await seedCapsule(OPENED_FIELDS);
    await openList();
    await pressButton(/touch your toes/);

    await pressButton("Delete letter");
    await pressButton("Delete");

    expect(screen.getByText("Write to future you")).toBeOnTheScreen();
  });
});

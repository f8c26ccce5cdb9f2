import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { seedRoutine } from "@/dev/seed-habits";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { buildChallenge } from "@/tests/social-fixtures";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const END_DATE_ERROR = "The end date can’t be in the past or before the start.";

async function renderAsOwner(path: string) {
  const device = await createSignedInDevice({ isPro: true });
  const { tasks } = seedRoutine(device.store, { tasks: ["Gym", "Drink water"] });
  const challenge = buildChallenge(device.userId, { isOwner: true });
  const handleSave = jest.fn((_body: unknown) => challenge);
  device.backend.stubRoute("GET /challenges", () => ({ challenges: [challenge] }));
  device.backend.stubRoute("POST /challenges", ({ body }) => handleSave(body));
  device.backend.stubRoute("PATCH /challenges/{id}", ({ body }) => handleSave(body));
  return { ...device, ...(await renderApp(device, { path })), tasks, handleSave };
}

async function openNewChallenge() {
  const app = await renderAsOwner("/social?section=challenges");
  await pressButton("Create challenge");
  await enterText("Title", " Gym month ");
  return app;
}

async function openActiveChallenge() {
  const app = await renderAsOwner("/challenges/january");
  await pressButton("Challenge options");
  await pressButton("Edit challenge");
  return app;
}

test("creates a challenge from the entered values", async () => {
  const { handleSave, tasks } = await openNewChallenge();
  await pressControl("radio", "XP earned");
  await enterText("XP per person", "300");
  await enterText("Ends", "2027-02-20");
  await pressControl("radio", "Picked tasks");
  await pressControl("checkbox", "Gym");

  await pressButton("Create challenge");

  expect(handleSave).toHaveBeenCalledWith({
    title: "Gym month",
    goalText: "",
    metric: "xp",
    target: 300,
    startDate: TODAY,
    endDate: "2027-02-20",
    scope: "selected",
    taskIds: [tasks[0].id],
  });
});

test("opens the challenge that it created", async () => {
  await openNewChallenge();

  await pressButton("Create challenge");

  expect(await screen.findByText("Invite with code R9TW2B")).toBeOnTheScreen();
});

test.each([
  ["Title", " ", "This can’t be empty."],
  ["Tasks per person", "0", "Enter a whole number from 1 to 1,000,000."],
  ["Starts", "2027-03-01", END_DATE_ERROR],
])("refuses %s set to %j", async (label, text, message) => {
  const { handleSave } = await openNewChallenge();
  await enterText(label, text);

  await pressButton("Create challenge");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(handleSave).not.toHaveBeenCalled();
});

test("correcting the start date clears the end date's error", async () => {
  await openNewChallenge();
  await enterText("Starts", "2027-03-01");
  await pressButton("Create challenge");

  await enterText("Starts", TODAY);

  expect(screen.queryByText(END_DATE_ERROR)).toBeNull();
});

test("explains a date that the server refuses", async () => {
  const { backend } = await openNewChallenge();
  backend.stubRoute("POST /challenges", () => createErrorResponse(422, "invalid_date"));

  await pressButton("Create challenge");

  expect(await screen.findByText(END_DATE_ERROR)).toBeOnTheScreen();
});

test("keeps the form when saving fails", async () => {
  const { setOnline } = await openNewChallenge();
  await setOnline(false);

  await pressButton("Create challenge");

  expect(await screen.findByText(/Can’t reach Emberday/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue(" Gym month ");
});

test("saves an edited target", async () => {
  const { handleSave } = await openActiveChallenge();
  await enterText("Tasks per person", "250");

  await pressButton("Save");

  expect(handleSave).toHaveBeenCalledWith(
    expect.objectContaining({ title: "January 200", target: 250 }),
  );
});

test("offers neither the start date nor the metric of an active challenge", async () => {
  await openActiveChallenge();

  expect(screen.getByLabelText("Ends")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Starts")).toBeNull();
  expect(screen.queryByLabelText("XP earned")).toBeNull();
});

import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { seedRoutine } from "@/dev/seed-habits";
import type { Challenge } from "@/domain/social/challenges";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { buildChallenge } from "@/tests/social-fixtures";
import { createSignedInDevice } from "@/tests/test-device";

const LIST_PATH = "/social?section=challenges";
const DETAIL_PATH = "/challenges/january";
const ENDED = { status: "ended", endDate: "2027-01-20", ownPace: null } as const;
const UPCOMING = { status: "upcoming", startDate: "2027-01-25", ownPace: null } as const;

async function renderChallenge(path: string, fields: Partial<Challenge> = {}) {
  const device = await createSignedInDevice();
  const { tasks } = seedRoutine(device.store, { tasks: ["Gym", "Drink water"] });
  const challenges = [buildChallenge(device.userId, fields)];
  device.backend.stubRoute("GET /challenges", () => ({ challenges }));
  return { ...device, ...(await renderApp(device, { path })), challenges, tasks };
}

describe("the list", () => {
  test.each([
    ["Running", "10 days left · 2 members", {}],
    ["Starting soon", "Starts 25 Jan · 2 members", UPCOMING],
    ["Ended", "Ended 20 Jan · 2 members", ENDED],
  ])("puts a challenge under %s", async (heading, caption, fields) => {
    await renderChallenge(LIST_PATH, fields);

    expect(await screen.findByRole("heading", { name: heading })).toBeOnTheScreen();
    expect(screen.getByText(caption)).toBeOnTheScreen();
  });

  test("opens a challenge offline", async () => {
    const { setOnline } = await renderChallenge(LIST_PATH);
    await screen.findByText("January 200");
    await setOnline(false);

    await pressButton(/January 200/);

    expect(await screen.findByText("Offline. Updated just now.")).toBeOnTheScreen();
    expect(screen.getByText("Finish 200 tasks each")).toBeOnTheScreen();
  });
});

test.each([LIST_PATH, DETAIL_PATH])("%s shows no pace before any progress", async (path) => {
  await renderChallenge(path, {
    ownMember: { userId: "maya", displayName: "Maya", progress: 0, rank: 2 },
  });

  expect(await screen.findByText("Just started")).toBeOnTheScreen();
});

describe("joining", () => {
  async function submitInviteCode() {
    await enterText("Join with an invite code", "r9tw2b");
    await pressButton("Find");
  }

  async function openPreview(fields: Partial<Challenge> = {}) {
    const app = await renderChallenge(LIST_PATH, fields);
    app.backend.stubRoute("POST /challenges/preview", () => ({
      ...app.challenges[0],
      isMember: false,
    }));
    await submitInviteCode();
    return app;
  }

  test("describes the challenge first", async () => {
    await openPreview();

    expect(await screen.findByText("Your target is 200 tasks")).toBeOnTheScreen();
    expect(screen.getByText("1 Jan – 31 Jan · started by Imani")).toBeOnTheScreen();
  });

  test("opens the challenge once joined", async () => {
    const { backend, challenges } = await openPreview();
    backend.stubRoute("POST /challenges/join", () => challenges[0]);

    await pressButton("Join challenge");

    expect(await screen.findByText("Invite with code R9TW2B")).toBeOnTheScreen();
  });

  test("syncs a queued task before sending its id", async () => {
    const { backend, network } = await openPreview({ scope: "selected" });
    const recordRequest = jest.fn();
    backend.stubRoute("POST /challenges/join", ({ body, database }) =>
      recordRequest(
        body,
        database.listRows("tasks").find((task) => task.title === "Swim"),
      ),
    );
    network.isOnline = false;
    await pressButton("New task");
    await enterText("Task title", "Swim");
    await pressButton("Save");
    await pressControl("checkbox", "Swim");
    network.isOnline = true;

    await pressButton("Join challenge");

    const [body, storedTask] = recordRequest.mock.calls[0];
    expect(body).toEqual({ inviteCode: "R9TW2B", taskIds: [storedTask.id] });
  });

  test("shows a message when the challenge fills up after the preview", async () => {
    const { backend } = await openPreview();
    backend.stubRoute("POST /challenges/join", () => createErrorResponse(409, "challenge_full"));

    await pressButton("Join challenge");

    expect(await screen.findByText("This challenge is full.")).toBeOnTheScreen();
  });

  test("opens the challenge for a member", async () => {
    const { backend, challenges } = await renderChallenge(LIST_PATH);
    backend.stubRoute("POST /challenges/preview", () => ({ ...challenges[0], isMember: true }));

    await submitInviteCode();

    expect(await screen.findByText("Invite with code R9TW2B")).toBeOnTheScreen();
  });

  test.each([
    [404, "code_not_found", "No challenge has that code. Check it and try again."],
    [409, "challenge_ended", "This challenge has ended."],
  ] as const)("explains %d %s and keeps the code", async (status, code, message) => {
    const { backend } = await renderChallenge(LIST_PATH);
    backend.stubRoute("POST /challenges/preview", () => createErrorResponse(status, code));

    await submitInviteCode();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("r9tw2b")).toBeOnTheScreen();
  });
});

describe("a challenge", () => {
  test("shows every member's progress", async () => {
    await renderChallenge(DETAIL_PATH);

    expect(await screen.findByLabelText("Rank 1, Imani, 204 tasks")).toBeOnTheScreen();
    expect(screen.getByLabelText("Rank 2, You, 146 tasks")).toBeOnTheScreen();
  });

  test.each<[string, Partial<Challenge>]>([
    ["6 tasks a day gets you there by 31 Jan.", {}],
    ["4 tasks to go by 31 Jan.", { target: 150 }],
    [
      "54 tasks to go, and today is the last day.",
      { ownPace: { status: "behind", daysLeft: 0, requiredPerDay: 54 } },
    ],
    ["You reached the target of 100 XP.", { metric: "xp", target: 100 }],
    ["You’ll have until 31 Jan to reach 200 tasks.", UPCOMING],
    ["You ended 54 tasks short of the target.", ENDED],
  ])("shows %j", async (message, fields) => {
    await renderChallenge(DETAIL_PATH, fields);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("shows final results in place of the invitation once ended", async () => {
    await renderChallenge(DETAIL_PATH, ENDED);

    expect(await screen.findByText("You came 2nd")).toBeOnTheScreen();
    expect(screen.getByText("Final results")).toBeOnTheScreen();
    expect(screen.queryByText(/Invite with code/)).toBeNull();
  });

  test("names no owner after the owner's account is erased", async () => {
    await renderChallenge(DETAIL_PATH, { owner: null });

    expect(await screen.findByText("1 Jan – 31 Jan")).toBeOnTheScreen();
  });

  test("saves the tasks that the user picks", async () => {
    const { backend, tasks } = await renderChallenge(DETAIL_PATH, { scope: "selected" });
    const handleRequest = jest.fn();
    backend.stubRoute("PUT /challenges/{id}/tasks", handleRequest);

    await pressButton("Pick tasks");
    await pressControl("checkbox", "Gym");
    await pressButton("Save");

    expect(handleRequest.mock.calls[0][0].body).toEqual({ taskIds: [tasks[0].id] });
  });

  test("offers a member neither editing nor ending", async () => {
    await renderChallenge(DETAIL_PATH);

    await pressButton("Challenge options");

    expect(screen.getByText("Leave challenge")).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|End) challenge$/)).toBeNull();
  });

  test("lets an owner without Pro end it", async () => {
    const { backend, challenges } = await renderChallenge(DETAIL_PATH, { isOwner: true });
    backend.stubRoute("POST /challenges/{id}/end", () =>
      Object.assign(challenges[0], ENDED, { endedEarlyAt: "2027-01-22T13:00:00Z" }),
    );
    await pressButton("Challenge options");
    await pressButton("End challenge");

    await pressButton("End challenge");

    expect(await screen.findByText("Challenge · Ended early 22 Jan")).toBeOnTheScreen();
  });

  test("opens the Paywall when an owner without Pro edits it", async () => {
    await renderChallenge(DETAIL_PATH, { isOwner: true });
    await pressButton("Challenge options");

    await pressButton("Edit challenge");

    expect(screen.getByRole("heading", { name: "Emberday Pro" })).toBeOnTheScreen();
  });

  test("leaving returns to a list without it", async () => {
    const { backend, challenges } = await renderChallenge(LIST_PATH);
    backend.stubRoute("POST /challenges/{id}/leave", () => void challenges.pop());
    await pressButton(/January 200/);
    await pressButton("Challenge options");
    await pressButton("Leave challenge");

    await pressButton("Leave challenge");

    expect(await screen.findByText("No challenges yet")).toBeOnTheScreen();
  });

  test("shows a message when the user is not a member", async () => {
    await renderChallenge("/challenges/unknown");

    expect(await screen.findByText("You’re not in this challenge")).toBeOnTheScreen();
  });
});

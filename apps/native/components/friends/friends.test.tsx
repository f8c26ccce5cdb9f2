import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import type { Schemas } from "@/domain/rows";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { buildFriend, buildLeaderboard } from "@/tests/social-fixtures";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
const CODE_FIELD = "Add a friend by code";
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

async function createDeviceWithFriends(friends = [buildFriend()], isPro = false) {
  const device = await createSignedInDevice({ isPro });
  device.backend.stubRoute("GET /friends", () => ({ friends }));
  device.backend.stubRoute("GET /friends/{userId}/schedule", () => SCHEDULE);
  return { ...device, friends };
}

async function renderFriends(friends?: Schemas["Friend"][], { isPro = false } = {}) {
  const device = await createDeviceWithFriends(friends, isPro);
  return { ...device, ...(await renderApp(device, { path: "/social" })) };
}

describe("Friends", () => {
  test("lists each friend with their level and weekly XP", async () => {
    await renderFriends();

    expect(await screen.findByRole("button", { name: /Jun/ })).toHaveTextContent(
      /Level 6 · 371 XP this week/,
    );
  });

  test("prompts for a first friend", async () => {
    await renderFriends([]);

    expect(await screen.findByText("Add your first friend")).toBeOnTheScreen();
  });

  test("shows a long list in pages", async () => {
    await renderFriends(
      Array.from({ length: 51 }, (_, index) =>
        buildFriend({ userId: `${index}`, displayName: `Friend ${index + 1}` }),
      ),
    );
    await screen.findByText("Friend 50");
    expect(screen.queryByText("Friend 51")).toBeNull();

    await pressButton("Show more");

    expect(screen.getByText("Friend 51")).toBeOnTheScreen();
  });

  test("copies the user's code", async () => {
    const { services } = await renderFriends();

    await pressButton("Copy your friend code");

    expect(services.sharing.copyText).toHaveBeenCalledWith("K7M4QX");
  });

  test("loads again after a failure", async () => {
    const device = await createSignedInDevice();
    await renderApp(device, { path: "/social" });
    await screen.findByText("That didn’t load");
    device.backend.stubRoute("GET /friends", () => ({ friends: [buildFriend()] }));

    await pressButton("Try again");

    expect(await screen.findByText("Jun")).toBeOnTheScreen();
  });

  test("refetches when the tab regains focus", async () => {
    const { friends } = await renderFriends([]);
    await screen.findByText("Add your first friend");
    await pressControl(TAB_ROLE, /Today/);
    friends.push(buildFriend());

    await pressControl(TAB_ROLE, /Social/);

    expect(await screen.findByText("Jun")).toBeOnTheScreen();
  });

  test("shows the last loaded list with its age after an offline restart", async () => {
    const device = await renderFriends();
    await screen.findByText("Jun");
    await advanceTimers(2_000);
    screen.unmount();
    device.network.isOnline = false;
    device.clock.setNow(`${TODAY}T16:00:00Z`);

    await renderApp(device, { path: "/social" });

    expect(await screen.findByText("Offline. Updated 3 hours ago.")).toBeOnTheScreen();
    expect(screen.getByText("Jun")).toBeOnTheScreen();
  });
});

describe("Adding a friend", () => {
  async function submitCode(code: string) {
    await enterText(CODE_FIELD, code);
    await pressButton("Add");
  }

  test("lists the new friend and clears the field", async () => {
    const { backend, friends } = await renderFriends([]);
    backend.stubRoute("POST /friends", () => {
      friends.push(buildFriend());
      return buildFriend();
    });

    await submitCode("abc-234");

    expect(await screen.findByText("Jun")).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue("");
  });

  test("pulls the achievement that it unlocks", async () => {
    const { backend, getState } = await renderFriends([]);
    const unlockedAt = `${TODAY}T13:00:00Z`;
    backend.stubRoute("POST /friends", ({ database }) => {
      database.putRow("userAchievements", {
        id: "unlock",
        code: "first_friend",
        unlockedAt,
        updatedAt: unlockedAt,
        deletedAt: null,
      });
      return buildFriend();
    });

    await submitCode("ABC234");

    expect(Object.values(getState().userAchievements)).toMatchObject([{ code: "first_friend" }]);
  });

  test.each([
    [409, "own_code", "That’s your own code. Ask a friend for theirs."],
    [409, "already_friends", "You’re already friends."],
    [404, "code_not_found", "Nobody has that code. Check it and try again."],
    [429, "too_many_attempts", "Too many wrong codes. Try again in an hour."],
    [500, "internal_error", "Something went wrong on our side. Try again in a moment."],
  ] as const)("explains %d %s and keeps the code", async (status, code, message) => {
    const { backend } = await renderFriends();
    backend.stubRoute("POST /friends", () => createErrorResponse(status, code));

    await submitCode("ABC234");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_FIELD)).toHaveDisplayValue("ABC234");
  });

  test("does not send an incomplete code", async () => {
    const { backend } = await renderFriends();
    const handleRequest = jest.fn();
    backend.stubRoute("POST /friends", handleRequest);

    await submitCode("ABC");

    expect(screen.getByText("Enter all 6 letters and numbers of the code.")).toBeOnTheScreen();
    expect(handleRequest).not.toHaveBeenCalled();
  });
});

describe("A friend's profile", () => {
  async function selectOption(name: string) {
    await pressButton(/Jun/);
    await pressButton("Options for Jun");
    await pressButton(name);
  }

  test("compares their weekly XP with the user's", async () => {
    const { backend, userId } = await renderFriends([buildFriend({ weeklyXp: 200 })]);
    backend.stubRoute("GET /leaderboards/friends", () =>
      buildLeaderboard(userId, { Jun: 200, Maya: 50 }),
    );

    await pressButton(/Jun/);

    expect(await screen.findByRole("progressbar", { name: "You" })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  test("shows a shared schedule to a Pro user", async () => {
    await renderFriends([buildFriend()], { isPro: true });

    await pressButton(/Jun/);

    expect(await screen.findByText("Squats")).toBeOnTheScreen();
    expect(screen.getByText("Weekly · Mon, Thu")).toBeOnTheScreen();
    expect(screen.getByText("18:30")).toBeOnTheScreen();
  });

  test("opens the Paywall for a free user's schedule request", async () => {
    await renderFriends();
    await pressButton(/Jun/);

    await pressButton("View schedule");

    expect(screen.getByRole("heading", { name: "Emberday Pro" })).toBeOnTheScreen();
  });

  test("does not offer Pro for a private schedule", async () => {
    await renderFriends([buildFriend({ sharesSchedule: false })]);

    await pressButton(/Jun/);

    expect(screen.getByText("This schedule is private")).toBeOnTheScreen();
    expect(screen.queryByText("View schedule")).toBeNull();
  });

  test("does not show a cached schedule offline once sharing has stopped", async () => {
    const { backend, resumeAt, setOnline } = await renderFriends([buildFriend()], { isPro: true });
    await pressButton(/Jun/);
    await screen.findByText("Squats");
    backend.stubRoute("GET /friends/{userId}/schedule", () =>
      createErrorResponse(403, "schedule_not_shared"),
    );

    await resumeAt(`${TODAY}T14:00:00Z`);
    await setOnline(false);

    expect(await screen.findByText("This schedule is private")).toBeOnTheScreen();
    expect(screen.queryByText("Squats")).toBeNull();
  });

  test.each([
    ["Remove friend", "DELETE /friends/{userId}"],
    ["Block", "PUT /blocks/{userId}"],
  ] as const)("%s asks first, then returns to a list without them", async (option, route) => {
    const { backend, friends } = await renderFriends();
    backend.stubRoute(route, () => void friends.pop());
    await selectOption(option);
    expect(friends).toHaveLength(1);

    await pressButton(option);

    expect(await screen.findByText("Add your first friend")).toBeOnTheScreen();
  });

  test("a failed block keeps its sheet open with the reason", async () => {
    const { setOnline } = await renderFriends();
    await selectOption("Block");
    await setOnline(false);

    await pressButton("Block");

    expect(await screen.findByText(/Can’t reach Emberday/)).toBeOnTheScreen();
    expect(screen.getByText("Block Jun?")).toBeOnTheScreen();
  });

  test("sends a report with its reason and details", async () => {
    const { backend } = await renderFriends();
    const handleRequest = jest.fn();
    backend.stubRoute("POST /reports", handleRequest);
    await selectOption("Report");

    await pressControl("radio", "Spam");
    await enterText("Details (optional)", " Adverts in task titles ");
    await pressButton("Send report");

    expect(handleRequest.mock.calls[0][0].body).toEqual({
      userId: "jun",
      reason: "spam",
      details: "Adverts in task titles",
    });
  });

  test("a refused report keeps its details", async () => {
    const { backend } = await renderFriends();
    backend.stubRoute("POST /reports", () => createErrorResponse(429, "too_many_attempts"));
    await selectOption("Report");

    await enterText("Details (optional)", "Adverts");
    await pressButton("Send report");

    expect(await screen.findByText(/a lot of reports today/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Adverts")).toBeOnTheScreen();
  });

  test("says so when the person is not a friend", async () => {
    await renderApp(await createDeviceWithFriends(), { path: "/friends/unknown" });

    expect(await screen.findByText("Not in your friends")).toBeOnTheScreen();
  });
});

describe("Blocked people", () => {
  test("unblocking removes the person from the list", async () => {
    const device = await createSignedInDevice();
    const blockedUsers = [{ userId: "oskar", displayName: "Oskar" }];
    device.backend.stubRoute("GET /blocks", () => ({ blockedUsers }));
    device.backend.stubRoute("DELETE /blocks/{userId}", () => void blockedUsers.pop());
    await renderApp(device, { path: "/settings/blocked" });
    await pressButton("Unblock");
    expect(screen.getByText("Unblock Oskar?")).toBeOnTheScreen();

    await pressButton("Unblock");

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createDeviceWithFriends, renderFriends } from "@/tests/render-friends";
import { buildFriend, buildLeaderboard } from "@/tests/social-fixtures";
import { TODAY } from "@/tests/test-device";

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

test("shows a message when the person is not a friend", async () => {
  await renderApp(await createDeviceWithFriends(), { path: "/friends/unknown" });

  expect(await screen.findByText("Not in your friends")).toBeOnTheScreen();
});

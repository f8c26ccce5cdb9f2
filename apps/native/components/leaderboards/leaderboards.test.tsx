import { fireEvent, screen } from "@testing-library/react-native";

import type { Profile } from "@/domain/rows";
import { pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { buildFriend, buildLeaderboard } from "@/tests/social-fixtures";
import { createSignedInDevice } from "@/tests/test-device";

const PATH = "/social?section=leaderboards";

async function renderLeaderboards(profile: Partial<Profile> = {}) {
  const device = await createSignedInDevice({ profile });
  const { backend, userId } = device;
  backend.stubRoute("GET /friends", () => ({ friends: [buildFriend()] }));
  backend.stubRoute("GET /leaderboards/global", () =>
    buildLeaderboard(userId, { Imani: 486, Tomás: 486, Jun: 371, Maya: 356, Lea: 96 }),
  );
  backend.stubRoute("GET /leaderboards/friends", () =>
    buildLeaderboard(userId, { Jun: 371, Maya: 356 }),
  );
  const app = await renderApp(device, { path: PATH });
  await screen.findByText("Imani");
  return app;
}

async function renderGlobalRanking(xpByName: Record<string, number>) {
  const device = await createSignedInDevice();
  device.backend.stubRoute("GET /leaderboards/global", () =>
    buildLeaderboard(device.userId, xpByName),
  );
  await renderApp(device, { path: PATH });
  await screen.findByText("You");
}

test("shows each person's rank and XP, with a tie sharing its rank", async () => {
  await renderLeaderboards();

  expect(screen.getByLabelText("Rank 1, Imani, 486 XP")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rank 1, Tomás, 486 XP")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rank 5, Lea, 96 XP")).toBeOnTheScreen();
});

test("shows the gap to the person ahead", async () => {
  await renderLeaderboards();

  expect(screen.getByText("15 XP behind Jun")).toBeOnTheScreen();
});

test("lists the user in rank order", async () => {
  await renderGlobalRanking({ Imani: 60, Tomás: 50, Jun: 40, Priya: 30, Maya: 20, Lea: 10 });

  const names = screen.getAllByText(/^(Priya|You|Lea)$/).map((text) => text.props.children);

  expect(names).toEqual(["Priya", "You", "Lea"]);
});

test("shows a user on the podium once", async () => {
  await renderGlobalRanking({ Imani: 60, Maya: 20 });

  expect(screen.getAllByText("You", { includeHiddenElements: true })).toHaveLength(1);
});

test("shows no rank for a user without XP", async () => {
  await renderGlobalRanking({ Imani: 60, Maya: 0 });

  expect(screen.getByText("–")).toBeOnTheScreen();
});

test.each([
  { scrollOffset: 0, cardCount: 2, state: "pinned while it is below the viewport" },
  { scrollOffset: 500, cardCount: 1, state: "not pinned once it has scrolled into view" },
])("the user's card is $state", async ({ scrollOffset, cardCount }) => {
  await renderLeaderboards();
  const listText = screen.getByText(/^Weekly XP/);
  await fireEvent(listText, "layout", { nativeEvent: { layout: { height: 500 } } });
  await fireEvent(screen.getByText("You"), "layout", {
    nativeEvent: { layout: { y: 800, height: 60 } },
  });

  await fireEvent.scroll(listText, { nativeEvent: { contentOffset: { y: scrollOffset } } });

  expect(screen.getAllByText("You", { includeHiddenElements: true })).toHaveLength(cardCount);
});

test("switches to the Friends leaderboard", async () => {
  await renderLeaderboards();

  await pressControl("radio", "Friends");

  expect(await screen.findByLabelText("Rank 2, You, 356 XP")).toBeOnTheScreen();
  expect(screen.queryByText("Imani")).toBeNull();
});

test("shows the user's rank from outside the top 100", async () => {
  const device = await createSignedInDevice();
  const { entries, ownEntry, resetsAt } = buildLeaderboard(device.userId, { Imani: 486, Maya: 10 });
  device.backend.stubRoute("GET /leaderboards/global", () => ({
    entries: entries.slice(0, 1),
    ownEntry: { ...ownEntry, rank: 4_821 },
    resetsAt,
  }));

  await renderApp(device, { path: PATH });

  expect(await screen.findByText("4,821")).toBeOnTheScreen();
});

test("puts nobody on the podium before any XP is earned", async () => {
  const device = await createSignedInDevice();
  device.backend.stubRoute("GET /leaderboards/friends", () =>
    buildLeaderboard(device.userId, { Jun: 0, Maya: 0 }),
  );
  await renderApp(device, { path: PATH });

  await pressControl("radio", "Friends");

  expect(await screen.findByText("The podium is open")).toBeOnTheScreen();
  expect(screen.getByText("Jun")).toBeOnTheScreen();
});

test("states the reset in the profile's time zone", async () => {
  await renderLeaderboards({ timezone: "America/Los_Angeles" });

  expect(screen.getByText("Weekly XP · resets Sunday at 16:00")).toBeOnTheScreen();
});

test("counts down to the reset", async () => {
  await renderLeaderboards({ timezone: "America/Los_Angeles" });

  expect(screen.getByText("Resets in 2 days")).toBeOnTheScreen();
});

test("shows offline that a cached week has ended", async () => {
  const app = await renderLeaderboards();
  await app.setOnline(false);

  await app.resumeAt("2027-01-25T13:00:00Z");

  expect(await screen.findByText("Offline. Updated 3 days ago.")).toBeOnTheScreen();
  expect(screen.getByText("The week has ended")).toBeOnTheScreen();
});

test("tells a user who opted out that their rank is private", async () => {
  await renderLeaderboards({ showOnGlobalLeaderboard: false });

  expect(screen.getByText(/Only you can see your global rank/)).toBeOnTheScreen();
});

test("opens the profile of a friend", async () => {
  await renderLeaderboards();

  await pressButton(/Rank 3, Jun/);

  expect(screen.getByText("Friends since 2 Jan 2027")).toBeOnTheScreen();
});

test("offers to report or block anyone else", async () => {
  await renderLeaderboards();

  await pressButton(/Rank 5, Lea/);

  expect(screen.getByRole("button", { name: "Report" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Block" })).toBeOnTheScreen();
});

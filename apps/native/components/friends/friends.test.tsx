import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { unlockAchievement } from "@/tests/achievement-fixtures";
import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { renderFriends } from "@/tests/render-friends";
import { buildFriend } from "@/tests/social-fixtures";
import { createSignedInDevice, TODAY } from "@/tests/test-device";

const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
const CODE_FIELD = "Add a friend by code";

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

describe("adding a friend", () => {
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
    backend.stubRoute("POST /friends", ({ database }) => {
      unlockAchievement(database, "first_friend");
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

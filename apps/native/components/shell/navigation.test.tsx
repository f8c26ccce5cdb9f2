import { readdirSync } from "node:fs";
import path from "node:path";

import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import * as firstRoutinePrompt from "@/components/today/first-routine-prompt";
import { pressButton } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createDevice, createSignedInDevice } from "@/tests/test-device";

// A parameter such as `[id]` stays in the path, where it names a row that does not exist.
const ROUTE_PATHS = readdirSync(path.join(__dirname, "../../app/(main)"), {
  recursive: true,
  encoding: "utf8",
})
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replace(/\(\w+\)\/|\[|\]|(\/?index)?\.tsx$/g, "")}`);

afterEach(() => jest.restoreAllMocks());

test.each(ROUTE_PATHS)("%s renders offline with a navigation button", async (routePath) => {
  const device = await createSignedInDevice();
  device.network.isOnline = false;

  await renderApp(device, { path: routePath });

  expect(screen.getByRole("button", { name: /^(Open menu|Back)$/ })).toBeOnTheScreen();
});

test("a link opened while signed out navigates to Sign-in", async () => {
  await renderApp(createDevice(), { path: "/settings" });

  expect(screen.getByRole("button", { name: "Continue with Google" })).toBeOnTheScreen();
});

test("an unknown route has a button to Today", async () => {
  await renderApp(await createSignedInDevice(), { path: "/unknown" });

  await pressButton("Go to Today");

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("Today in the drawer leaves another tab", async () => {
  await renderApp(await createSignedInDevice(), { path: "/calendar" });
  await pressButton("Open menu");

  // The drawer stays hidden in Jest, which does not run its animated accessibility props.
  fireEvent.press(screen.getByLabelText("Today", { includeHiddenElements: true }));
  await advanceTimers();

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("a render error shows a screen from which the app recovers", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderPrompt = jest
    .spyOn(firstRoutinePrompt, "FirstRoutinePrompt")
    .mockImplementation(() => {
      throw new Error("Render failed");
    });
  await renderApp(await createSignedInDevice());
  renderPrompt.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByText("Create your first routine")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button closes an open sheet", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp(await createSignedInDevice());
    await pressButton("New routine");

    act(() => void addEventListener.mock.lastCall![1]());

    expect(screen.queryByLabelText("Routine name")).toBeNull();
  });
}

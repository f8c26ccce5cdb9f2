import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { buildChallenge } from "@/tests/social-fixtures";
import { createDevice, createSignedInDevice } from "@/tests/test-device";

// Jest has no app manifest, from which expo-linking reads the scheme.
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: { scheme: "emberday" } },
}));

test("a shared friend code comes with its link", async () => {
  const { services } = await renderApp(await createSignedInDevice(), { path: "/social" });

  await pressButton("Share your friend code");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "Add me on Emberday. My friend code is K7M4QX.\nemberday://social?section=friends&code=K7M4QX",
  );
});

test("a shared invite code comes with its link", async () => {
  const device = await createSignedInDevice();
  device.backend.stubRoute("GET /challenges", () => ({
    challenges: [buildChallenge(device.userId)],
  }));
  const { services } = await renderApp(device, { path: "/challenges/january" });

  await pressButton("Invite with code R9TW2B");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "Join “January 200” on Emberday. The invite code is R9TW2B.\nemberday://social?section=challenges&code=R9TW2B",
  );
});

test.each([
  ["friends", "Add a friend by code"],
  ["challenges", "Join with an invite code"],
  ["unknown", "Add a friend by code"],
])("a link to the section %j starts the app with its code in %j", async (section, label) => {
  await renderApp(await createSignedInDevice(), { path: `/social?section=${section}&code=ABC234` });

  expect(await screen.findByLabelText(label)).toHaveDisplayValue("ABC234");
});

test("a link fills in the code while the Social tab is already open", async () => {
  await renderApp(await createSignedInDevice(), { path: "/social" });

  act(() => router.navigate("/social?section=friends&code=ABC234"));

  expect(await screen.findByDisplayValue("ABC234")).toBeOnTheScreen();
});

test("a linked friend code is not carried into Challenges", async () => {
  await renderApp(await createSignedInDevice(), { path: "/social?section=friends&code=ABC234" });

  await pressControl("tab", "Challenges");

  expect(screen.getByLabelText("Join with an invite code")).toHaveDisplayValue("");
});

describe("a link opened while signed out", () => {
  const INVITE_URL = "emberday://social?section=challenges&code=ABC234";

  async function signInAfterLinks(urls: string[]) {
    const app = await renderApp(createDevice(await createSignedInDevice()));
    for (const url of urls) app.emitLink(url);
    await pressButton("Continue with Google");
  }

  test("opens after sign-in", async () => {
    await signInAfterLinks([INVITE_URL]);

    expect(await screen.findByLabelText("Join with an invite code")).toHaveDisplayValue("ABC234");
  });

  test("opens after onboarding", async () => {
    const app = await renderApp(createDevice());
    app.emitLink("emberday://social?section=friends&code=ABC234");

    await pressButton("Continue with Google");
    for (const name of ["Continue", "Continue", "Continue", "Get started"]) await pressButton(name);

    expect(await screen.findByLabelText("Add a friend by code")).toHaveDisplayValue("ABC234");
  });

  test("is not replaced by the identity provider's redirect", async () => {
    await signInAfterLinks([INVITE_URL, "app.emberday:/sign-in?code=XYZ789"]);

    expect(await screen.findByDisplayValue("ABC234")).toBeOnTheScreen();
  });

  test("does not open again at the next sign-in", async () => {
    await signInAfterLinks([INVITE_URL]);
    await screen.findByDisplayValue("ABC234");
    act(() => router.navigate("/settings"));
    await pressButton("Sign out");

    await pressButton("Continue with Google");

    expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });
});

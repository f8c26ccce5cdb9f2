import { screen } from "@testing-library/react-native";

import { enterText, pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createDevice, createSignedInDevice } from "@/tests/test-device";

describe("Sign-in", () => {
  test("navigates a new account to onboarding", async () => {
    await renderApp(createDevice());

    await pressButton("Continue with Google");

    expect(await screen.findByText("What should we call you?")).toBeOnTheScreen();
  });

  test("shows a message when the server is unreachable", async () => {
    const app = await renderApp(createDevice());
    await app.setOnline(false);

    await pressButton("Continue with Google");

    expect(screen.getByText(/We couldn’t sign you in/)).toBeOnTheScreen();
  });

  test("shows no error when the user leaves the provider's page", async () => {
    const identity = { providerName: "Google", requestIdToken: async () => null };
    await renderApp(createDevice(), { services: { identity } });

    await pressButton("Continue with Google");

    expect(screen.queryByText(/We couldn’t sign you in/)).toBeNull();
  });

  test("opens the server's privacy policy", async () => {
    const app = await renderApp(createDevice());

    await pressControl("link", "Privacy");

    expect(app.services.device.openWebPage).toHaveBeenCalledWith("http://localhost/legal/privacy");
  });

  test("returns with an explanation when the session expires", async () => {
    const device = await createSignedInDevice();
    const app = await renderApp(device);
    device.backend.expireSessions();

    await app.setOnline(true);

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe("onboarding", () => {
  async function renderOnboarding() {
    const device = await createSignedInDevice({ profile: { onboardedAt: null } });
    await renderApp(device, { timezone: "Europe/Lisbon" });
    return device;
  }

  test("requires a name", async () => {
    await renderOnboarding();
    await enterText("Your name", " ");

    await pressButton("Continue");

    expect(screen.getByText("This can’t be empty.")).toBeOnTheScreen();
  });

  test("preselects the device's time zone", async () => {
    await renderOnboarding();

    await pressButton("Continue");

    expect(screen.getByRole("radio", { name: "Lisbon" })).toBeChecked();
  });

  test("saves every answer to the profile", async () => {
    const device = await renderOnboarding();

    await enterText("Your name", " Noor ");
    await pressButton("Continue");
    await enterText("Search time zones", "são paulo");
    await pressControl("radio", "Sao Paulo");
    await pressButton("Continue");
    await pressControl("radio", "Tough love");
    await pressButton("Continue");
    await pressControl("switch", "Share my schedule");
    await pressControl("switch", "Global leaderboard");
    await pressButton("Get started");

    expect(device.database.listRows("profiles")).toMatchObject([
      {
        displayName: "Noor",
        timezone: "America/Sao_Paulo",
        coachPersonality: "tough",
        shareSchedule: true,
        showOnGlobalLeaderboard: false,
      },
    ]);
  });
});

import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { createFakeBilling } from "@/dev/fakes/fake-billing";
import { createUnavailableBilling, type Billing } from "@/services/billing";
import { pressButton, pressControl } from "@/tests/interactions";
import { advanceTimers, renderApp } from "@/tests/render-app";
import { createSignedInDevice } from "@/tests/test-device";

const PRO_UNTIL_BY_RECEIPT: Record<string, string> = {
  "dev:monthly": "2027-02-22T13:00:00Z",
  "dev:yearly": "2028-01-22T13:00:00Z",
  "dev:lapsed": "2027-01-21T13:00:00Z",
};

type Options = { billing?: Billing; proUntil?: string | null };

async function renderSubscription({
  billing = createFakeBilling(),
  proUntil = null,
}: Options = {}) {
  const device = await createSignedInDevice({ profile: { proUntil } });
  device.backend.stubRoute("POST /billing/purchases", ({ body, database }) => {
    const paidUntil = PRO_UNTIL_BY_RECEIPT[(body as { receipt: string }).receipt];
    if (!paidUntil) return createErrorResponse(422, "invalid_receipt");
    const profile = { ...database.listRows("profiles")[0], proUntil: paidUntil };
    database.putRow("profiles", profile);
    return profile;
  });
  const startApp = () =>
    renderApp(device, { path: "/settings/subscription", services: { billing } });
  return { ...(await startApp()), device, startApp };
}

async function renderPaywall(options?: Options) {
  const app = await renderSubscription(options);
  await pressButton(/See Pro plans|Renew Pro/);
  await advanceTimers();
  return app;
}

describe("Paywall", () => {
  test("shows a skeleton while the plans load", async () => {
    await renderPaywall({ billing: createFakeBilling("hang") });

    expect(screen.getByLabelText("Loading plans")).toBeOnTheScreen();
  });

  test("preselects the yearly plan", async () => {
    await renderPaywall();

    expect(screen.getByRole("radio", { name: "Yearly, US$39.99 a year" })).toBeChecked();
  });

  test("shows the yearly plan's saving", async () => {
    await renderPaywall();

    expect(screen.getByText("Save 33%")).toBeOnTheScreen();
  });

  test("states the renewal terms of the selected plan", async () => {
    await renderPaywall();

    await pressControl("radio", /^Monthly/);

    expect(screen.getByText("Renews at US$4.99 a month until cancelled.")).toBeOnTheScreen();
  });

  test("buys the selected plan and closes", async () => {
    const app = await renderPaywall();

    await pressControl("radio", /^Monthly/);
    await pressButton("Continue");

    expect(app.getState().profile.proUntil).toBe(PRO_UNTIL_BY_RECEIPT["dev:monthly"]);
    expect(screen.queryByRole("heading", { name: "Emberday Pro" })).toBeNull();
  });

  test("allows no second request during a purchase", async () => {
    const billing = createFakeBilling();
    await renderPaywall({ billing });
    billing.mode.setState("hang");

    await pressButton("Continue");

    expect(screen.getByRole("button", { name: "Continue", busy: true })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore" })).toBeDisabled();
  });

  test.each([
    ["Continue", "cancel", "Purchase cancelled. You weren’t charged."],
    ["Continue", "failure", "The purchase didn’t go through. Try again."],
    ["Restore", "grant", "This store account has nothing to restore."],
    ["Restore", "failure", "The store didn’t answer. Try again."],
  ] as const)("explains the outcome of %s in mode %s", async (label, mode, expected) => {
    await renderPaywall({ billing: createFakeBilling(mode) });

    await pressButton(label);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("shows a message when the server rejects the receipt", async () => {
    await renderPaywall({
      billing: { ...createFakeBilling(), purchasePlan: async () => "unknown" },
    });

    await pressButton("Continue");

    expect(screen.getByText(/We couldn’t verify that purchase/)).toBeOnTheScreen();
  });

  test("shows a message when purchases are unavailable", async () => {
    await renderPaywall({ billing: createUnavailableBilling() });

    expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
  });

  test("does not offer Restore when purchases are unavailable", async () => {
    await renderPaywall({ billing: createUnavailableBilling() });

    expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
  });

  test("closes with Continue with Free when purchases are unavailable", async () => {
    await renderPaywall({ billing: createUnavailableBilling() });

    await pressButton("Continue with Free");

    expect(screen.queryByText(/Purchases aren’t available/)).toBeNull();
  });

  test("reloads plans that failed to load", async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, "getPlans").mockRejectedValueOnce(new Error("The store is unreachable."));
    await renderPaywall({ billing });

    await pressButton("Try again");

    expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
  });

  test("sells nothing offline", async () => {
    const app = await renderPaywall();

    await app.setOnline(false);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
  });

  test("tells a lapsed account when Pro ended", async () => {
    await renderPaywall({ proUntil: PRO_UNTIL_BY_RECEIPT["dev:lapsed"] });

    expect(screen.getByText("Your Pro ended on 21 January 2027")).toBeOnTheScreen();
  });
});

describe("a receipt that cannot reach the server", () => {
  async function renderPendingReceipt() {
    const app = await renderPaywall();
    app.device.network.isOnline = false;
    await pressButton("Continue");
    app.device.network.isOnline = true;
    return app;
  }

  test("is sent by Activate Pro, without a second payment", async () => {
    const app = await renderPendingReceipt();
    const purchasePlan = jest.spyOn(app.services.billing, "purchasePlan");

    await pressButton("Activate Pro");

    expect(app.getState().isPro).toBe(true);
    expect(purchasePlan).not.toHaveBeenCalled();
  });

  test("is sent when the connection returns", async () => {
    const app = await renderPendingReceipt();

    await app.setOnline(true);

    expect(app.getState().isPro).toBe(true);
  });

  test("is sent after a restart", async () => {
    const { startApp } = await renderPendingReceipt();

    screen.unmount();
    const app = await startApp();

    expect(app.getState().isPro).toBe(true);
  });
});

describe("Subscription", () => {
  function createSubscribedBilling() {
    const billing = createFakeBilling();
    return { billing, proUntil: PRO_UNTIL_BY_RECEIPT[billing.startSubscription("monthly")] };
  }

  test("shows the plan and its renewal date", async () => {
    await renderSubscription(createSubscribedBilling());

    expect(await screen.findByText("Monthly · Renews on 22 February 2027")).toBeOnTheScreen();
  });

  test("stays Pro until the paid date after renewal is cancelled", async () => {
    const options = createSubscribedBilling();
    options.billing.cancelRenewal();

    await renderSubscription(options);

    expect(await screen.findByText("Monthly · Active until 22 February 2027")).toBeOnTheScreen();
  });

  test("opens the subscriptions page of this platform's store", async () => {
    const { services } = await renderSubscription(createSubscribedBilling());

    await pressButton(/^Manage subscription/);

    const expectedHost = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
    expect(services.device.openWebPage).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });

  test("restores an earlier purchase", async () => {
    const app = await renderSubscription({ billing: createSubscribedBilling().billing });

    await pressButton(/^Restore purchases/);

    expect(app.getState().isPro).toBe(true);
  });

  test("shows a message when the restored subscription has ended", async () => {
    const billing = createFakeBilling();
    billing.lapseSubscription();
    await renderSubscription({ billing });

    await pressButton(/^Restore purchases/);

    expect(screen.getByText("That subscription has ended.")).toBeOnTheScreen();
  });
});

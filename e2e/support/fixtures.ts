import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";

import { createOnboardedAccount, type AccountOptions, type TestAccount } from "./accounts";
import { startDevServer, type DevServer } from "./dev-server";

type TestFixtures = {
  createAccount: (options?: AccountOptions) => Promise<TestAccount>;
  /** Opens a second phone, with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  resetServer: void;
  prepareContext: (context: BrowserContext) => Promise<void>;
};

// The browser logs each failed request, which tests of offline and refused calls cause on purpose,
// and react-native-svg's web build passes React an invalid property.
const EXPECTED_ERROR_PATTERN = /^Failed to load resource|^Invalid DOM property.*transform-origin/;

export const test = base.extend<TestFixtures, { server: DevServer }>({
  server: [
    async ({}, use) => {
      const server = await startDevServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  resetServer: [
    async ({ server }, use) => {
      await server.setClock(null);
      await server.setCoachMode("default");
      await use();
    },
    { auto: true },
  ],

  async prepareContext({ server }, use) {
    const errors: string[] = [];
    await use(async (context) => {
      await context.addInitScript(`globalThis.emberdayDevApiUrl = "${server.url}"`);
      // Keeps Metro from reloading the page in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      context.on("weberror", (error) => errors.push(String(error.error())));
      context.on("console", (message) => {
        if (message.type() === "error" && !EXPECTED_ERROR_PATTERN.test(message.text()))
          errors.push(message.text());
      });
    });
    expect(errors, "console errors").toEqual([]);
  },

  async context({ context, prepareContext }, use) {
    await prepareContext(context);
    await use(context);
  },

  async openDevice({ browser, prepareContext }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async createAccount({ server }, use) {
    await use((options) => createOnboardedAccount(server.url, options));
  },
});

export { expect };

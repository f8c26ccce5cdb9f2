import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const PREVIEW_URL = "http://127.0.0.1:8090";
// Set this to Metro's address to test a running `npm run dev` without exporting the preview.
const runningAppUrl = process.env.E2E_APP_URL;

function findChromium(): string | undefined {
  return (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
}

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? "test-results",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: runningAppUrl ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: "tests", testDir: "e2e/tests" },
    { name: "screenshots", testDir: "e2e/screenshots", timeout: 300_000 },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command:
          "npm run export:preview -w @emberday/native && serve --single --listen tcp://127.0.0.1:8090 apps/native/dev/dist",
        env: { NO_UPDATE_CHECK: "1" },
        url: PREVIEW_URL,
        timeout: 600_000,
      },
});

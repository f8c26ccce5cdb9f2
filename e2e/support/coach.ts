import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";

import type { TestAccount } from "./accounts";
import { getButton, getTextbox, openTab, signIn } from "./actions";

export async function openCoach(page: Page, account: TestAccount): Promise<void> {
  await signIn(page, account.name);
  await openTab(page, "Coach");
  await expect(getComposer(page)).toBeVisible();
}

export function getComposer(page: Page): Locator {
  return getTextbox(page, "Message your coach");
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}

/** Sends each message from the account's headless device, and waits for its reply. */
export async function postMessages({ api }: TestAccount, texts: string[]): Promise<void> {
  for (const text of texts)
    await api.POST("/coach/messages", { body: { id: randomUUID(), text }, parseAs: "text" });
}

import type { Page } from "@playwright/test";

import { getButton } from "./actions";

export async function pressDevControl(page: Page, label: string): Promise<void> {
  const panel = page.getByRole("dialog", { name: "Dev panel" });
  await getButton(page, "Dev panel").click();
  await panel.getByText(label, { exact: true }).click();
  await getButton(panel, "Close").click();
}

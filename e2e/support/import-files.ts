import type { Page } from "@playwright/test";

import type { PickedFile } from "@/services/files";

import { getButton } from "./actions";

export async function chooseImportFile(page: Page, file: PickedFile): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a file to import").click();
  const buffer = Buffer.from(await file.readBytes());
  await (
    await fileChooser
  ).setFiles({ name: file.name, mimeType: "application/octet-stream", buffer });
}

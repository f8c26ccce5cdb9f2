import { yieldToEventLoop } from "@/services/event-loop";
import type { Files } from "@/services/files";
import type { SharedFile } from "@/services/sharing";
import type { Account } from "@/sync/account";

import { createBackup } from "./backup";
import type { ProgressListener } from "./batches";
import { createCsvFiles } from "./export-csv";
import { renderSummaryPage, type SummaryLocale } from "./export-summary";
import { createZip, type ZipEntry } from "./zip";

type ExportOptions = SummaryLocale & {
  renderPdf: Files["renderPdf"];
  onProgress: ProgressListener;
};
type ExportArchive = { file: SharedFile; hasSocialData: boolean };

// Compression takes the rest of the time.
const PROGRESS_AFTER_BACKUP = 0.05;
const PROGRESS_AFTER_FILES = 0.2;

export async function createExportArchive(
  { store, api }: Pick<Account, "store" | "api">,
  { renderPdf, onProgress, ...locale }: ExportOptions,
): Promise<ExportArchive> {
  const backup = await createBackup(store, api);
  const state = store.getState();
  onProgress(PROGRESS_AFTER_BACKUP);

  const summaryPage = await renderSummaryPage(state, backup.completions, locale);
  const entries: ZipEntry[] = [{ name: "summary.pdf", bytes: await renderPdf(summaryPage) }];
  const backupFile = { name: "emberday.json", text: JSON.stringify(backup) };
  for (const { name, text } of [backupFile, ...(await createCsvFiles(backup, state))]) {
    entries.push({ name, bytes: new TextEncoder().encode(text) });
    await yieldToEventLoop();
  }

  const bytes = await createZip(entries, (fraction) =>
    onProgress(PROGRESS_AFTER_FILES + fraction * (1 - PROGRESS_AFTER_FILES)),
  );
  return {
    file: { name: `emberday-${state.today}.zip`, mimeType: "application/zip", bytes },
    hasSocialData: backup.social !== null,
  };
}

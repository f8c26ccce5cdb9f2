// Runs the export and the importer without a screen, for tests and benchmarks.
import JSZip from "jszip";

import { createExportArchive } from "@/import-export/export-archive";
import { readImportFile } from "@/import-export/import-file";
import { applyImportPlan, planImport, type ImportPlan } from "@/import-export/import-plan";
import { createFormatters } from "@/locales/formatters";
import { createI18n } from "@/locales/i18n";
import type { PickedFile } from "@/services/files";
import type { AccountStore } from "@/stores/account-store";
import type { Account } from "@/sync/account";

export const HABITBULL_HEADER =
  "HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText";
export const LOOP_HEADER =
  "Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?";

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createHabitBullFile(rows: readonly string[]): PickedFile {
  return createPickedFile("habitbull.csv", [HABITBULL_HEADER, ...rows].join("\n"));
}

export async function createZipFile(
  contentByPath: Record<string, string | Uint8Array>,
  name = "export.zip",
): Promise<PickedFile> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentByPath)) zip.file(path, content);
  return createPickedFile(
    name,
    await zip.generateAsync({ type: "uint8array", compression: "DEFLATE" }),
  );
}

/** The archive's summary.pdf holds the HTML that a phone would print. */
export async function exportAccount(account: Pick<Account, "store" | "api">): Promise<PickedFile> {
  const { file } = await createExportArchive(account, {
    t: createI18n().getFixedT(null, "importExport"),
    formatDate: createFormatters({ languageTag: "en-GB", uses24HourClock: true }).formatDate,
    renderPdf: async (html) => new TextEncoder().encode(html),
    onProgress: () => {},
  });
  return createPickedFile(file.name, file.bytes);
}

export async function importFile(store: AccountStore, file: PickedFile): Promise<ImportPlan> {
  const data = await readImportFile(file, { today: store.getState().today });
  const plan = await planImport(store.getState(), data);
  await applyImportPlan(store, plan, () => {});
  return plan;
}

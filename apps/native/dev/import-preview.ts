// Runs the app's importer on a file, and prints what it would add to an empty account.
import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { getLocalDate } from "@/domain/time/dates";
import { describeImportError, ImportError } from "@/import-export/import-error";
import { readImportFile } from "@/import-export/import-file";
import { createI18n } from "@/locales/i18n";

async function printPreview(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error("Usage: npm run import:preview -- FILE");
  // npm runs a script in the package's directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileArgument);
  const file = {
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  };
  const today = getLocalDate(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  const { tasks, completions } = await readImportFile(file, { today });
  const completionCount = completions.filter(({ status }) => status === "done").length;
  console.log(JSON.stringify({ taskCount: tasks.length, completionCount }));
}

function describeFailure(error: Error): string {
  if (!(error instanceof ImportError)) return error.message;
  const { title, message } = describeImportError(
    error,
    createI18n().getFixedT(null, "importExport"),
  );
  return `${title}. ${message}`;
}

printPreview(process.argv[2]).catch((error: Error) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});

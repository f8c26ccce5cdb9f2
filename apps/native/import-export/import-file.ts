import type { PickedFile } from "@/services/files";

import { readBackup } from "./backup-reader";
import { convertExternalHabits } from "./external-habits";
import { isHabitBullFile, readHabitBullHabits } from "./habitbull-reader";
import { MAX_IMPORT_BYTES, type ImportData, type ReadOptions } from "./import-data";
import { ImportError } from "./import-error";
import { readLoopHabits } from "./loop-reader";
import { decodeTextFile } from "./text-file";
import { openZip } from "./zip";

const ZIP_SIGNATURE = "PK\x03\x04";
const SQLITE_SIGNATURE = "SQLite format 3";

/** Recognises `file` by its content and validates all of it. It writes nothing. */
export async function readImportFile(file: PickedFile, options: ReadOptions): Promise<ImportData> {
  if (file.byteCount > MAX_IMPORT_BYTES) throw new ImportError("tooLarge");
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new ImportError("empty");
  if (hasSignature(bytes, SQLITE_SIGNATURE)) throw new ImportError("database");

  const data = hasSignature(bytes, ZIP_SIGNATURE)
    ? await readZipImport(bytes, options)
    : await readTextImport(file.name, bytes, options);
  if (data.routines.length === 0 && data.goals.length === 0) throw new ImportError("empty");
  return data;
}

function hasSignature(bytes: Uint8Array, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(0, signature.length)) === signature;
}

async function readZipImport(bytes: Uint8Array, options: ReadOptions): Promise<ImportData> {
  const zip = await openZip(bytes);
  // An export that was unpacked and zipped again has its files in a directory.
  const [backupEntry] = zip.listEntries(/(^|[/\\])emberday\.json$/i);
  if (backupEntry) return readBackup(await backupEntry.readText(), options);

  const [habitsEntry] = zip.listEntries(/(^|[/\\])Habits\.csv$/i);
  if (habitsEntry) {
    const habits = await readLoopHabits(await habitsEntry.readText(), zip);
    return convertExternalHabits("loop", habits, options);
  }
  const isWorkbook = zip.listEntries(/^xl\/workbook\./).length > 0;
  throw new ImportError(isWorkbook ? "workbook" : "unsupported");
}

async function readTextImport(
  name: string,
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<ImportData> {
  const file = await decodeTextFile(name, bytes).catch((error: unknown) => {
    // Advice about encodings helps with a CSV, but not with a photo or a PDF.
    throw /\.(csv|tsv|txt)$/i.test(name) ? error : new ImportError("unsupported");
  });
  if (/^\s*\{/.test(file.text)) return readBackup(file, options);
  if (!isHabitBullFile(file)) throw new ImportError("unsupported");
  return convertExternalHabits("habitBull", await readHabitBullHabits(file), options);
}

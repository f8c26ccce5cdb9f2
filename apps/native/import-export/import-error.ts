import type { TFunction } from "i18next";

import { MAX_HABIT_COUNT, MAX_IMPORT_MEGABYTES } from "./import-data";

type ImportErrorCode =
  | "unreadable"
  | "empty"
  | "tooLarge"
  | "tooManyHabits"
  | "unsupported"
  | "database"
  | "workbook"
  | "corruptZip"
  | "corruptJson"
  | "invalidBackup"
  | "newerVersion"
  | "invalidEncoding"
  | "missingColumn"
  | "malformedRow"
  | "emptyCell"
  | "invalidDate"
  | "invalidNumber"
  | "ambiguousNumber"
  | "duplicatePosition"
  | "unmatchedHistory";

/** `rowNumber` starts at 1, as in a spreadsheet. */
export type RowLocation = { fileName: string; rowNumber: number };

type ErrorDetails = Partial<RowLocation> & { field?: string; value?: string };

const MAX_SHOWN_VALUE_LENGTH = 40;

/** The file cannot be imported. It is thrown before anything is written. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ImportErrorCode, details: ErrorDetails = {}) {
    super(`The import file was rejected with code ${code}: ${JSON.stringify(details)}.`);
    this.code = code;
    this.details = details;
  }
}

/** Returns user text. Any error but an `ImportError` counts as a failure to read the file. */
export function describeImportError(
  error: unknown,
  t: TFunction<"importExport">,
): { title: string; message: string } {
  const { code, details } = error instanceof ImportError ? error : new ImportError("unreadable");
  return {
    title: t(`errors.${code}.title`),
    message: t(`errors.${code}.message`, {
      ...details,
      value: details.value?.slice(0, MAX_SHOWN_VALUE_LENGTH),
      maxMegabytes: MAX_IMPORT_MEGABYTES,
      maxHabitCount: MAX_HABIT_COUNT,
    }),
  };
}

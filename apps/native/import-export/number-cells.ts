import { requireCell, type CsvRow } from "./csv-reader";
import { ImportError } from "./import-error";

// A spreadsheet writes a negative number as -1, 1- or (1).
const NEGATIVE_PATTERN = /^[-−](.+)$|^(.+)-$|^\((.+)\)$/;
const GROUPED_PATTERN = /^\d{1,3}(([ '’]\d{3})+|([.,]\d{3}){2,})$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a number in any spreadsheet locale. A single point or comma is the decimal separator. */
export function parseNumberCell<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
): number {
  const value = requireCell(row, column);
  const text = value.normalize("NFKC");
  const magnitude = text.replace(NEGATIVE_PATTERN, "$1$2$3");
  const sign = magnitude === text ? 1 : -1;
  if (DECIMAL_PATTERN.test(magnitude)) return sign * Number(magnitude.replace(",", "."));
  if (GROUPED_PATTERN.test(magnitude)) return sign * Number(magnitude.replace(/\D/g, ""));
  throw new ImportError("invalidNumber", { ...row.location, field: column, value });
}

/** Like `parseNumberCell`, but rejects a number such as 1,500, which is 1500 or 1.5 by locale. */
export function parseUnambiguousNumberCell<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
): number {
  const value = row.cells[column];
  if (AMBIGUOUS_PATTERN.test(value))
    throw new ImportError("ambiguousNumber", { ...row.location, value });
  return parseNumberCell(row, column);
}

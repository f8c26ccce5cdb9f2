import Papa from "papaparse";

import { yieldToEventLoop } from "@/services/event-loop";

import { forEachInBatches } from "./batches";
import { ImportError, type RowLocation } from "./import-error";
import type { TextFile } from "./text-file";

/** Cells are trimmed, and those of an absent column are empty. */
export type CsvRow<Column extends string> = {
  cells: Record<Column, string>;
  location: RowLocation;
};

type CsvLayout<Column extends string> = {
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** A file without a header has its columns in the order of this layout. */
  isHeaderOptional?: boolean;
};

const DELIMITER_PATTERN = /[,;\t]/;
const HEADER_SEARCH_LENGTH = 10_000;
const CHUNK_LENGTH = 128 * 1024;

export function hasCsvHeader(file: TextFile, layout: CsvLayout<string>): boolean {
  return findHeaderLine(file, layout) !== undefined;
}

/** Reads columns by name. Rows above the header, empty rows and unknown columns are ignored. */
export async function readCsvRows<Column extends string>(
  file: TextFile,
  layout: CsvLayout<Column>,
): Promise<CsvRow<Column>[]> {
  const headerLine = findHeaderLine(file, layout);
  const records = await parseRecords(
    file,
    DELIMITER_PATTERN.exec(headerLine ?? file.text)?.[0] ?? ",",
  );
  const headerIndex = headerLine ? records.findIndex((record) => isHeader(record, layout)) : -1;
  const header = records[headerIndex] ?? (layout.isHeaderOptional ? listColumns(layout) : []);
  const columnIndexes = listColumns(layout).map((column) => {
    const index = findColumnIndex(header, column);
    if (index === -1 && layout.requiredColumns.includes(column))
      throw new ImportError("missingColumn", { fileName: file.name, field: column });
    return { column, index };
  });

  const rows: CsvRow<Column>[] = [];
  await forEachInBatches(records, (record, recordIndex) => {
    if (recordIndex <= headerIndex || !hasContent(record)) return;
    const location = { fileName: file.name, rowNumber: recordIndex + 1 };
    if (hasContent(record.slice(header.length))) throw new ImportError("malformedRow", location);
    const cells = columnIndexes.map(({ column, index }) => [column, record[index]?.trim() ?? ""]);
    rows.push({ cells: Object.fromEntries(cells), location });
  });
  return rows;
}

export function requireCell<Column extends string>(row: CsvRow<Column>, column: Column): string {
  if (row.cells[column] === "")
    throw new ImportError("emptyCell", { ...row.location, field: column });
  return row.cells[column];
}

function hasContent(record: readonly string[]): boolean {
  return record.some((cell) => cell.trim() !== "");
}

function listColumns<Column extends string>(layout: CsvLayout<Column>): Column[] {
  return [...layout.requiredColumns, ...layout.optionalColumns];
}

function findColumnIndex(header: readonly string[], column: string): number {
  const normalizeName = (name: string): string => name.toLowerCase().replace(/[^a-z]/g, "");
  return header.map(normalizeName).indexOf(normalizeName(column));
}

/** One known name is not enough, because a title row may read "Date" or "Name". */
function isHeader(record: readonly string[], layout: CsvLayout<string>): boolean {
  return listColumns(layout).filter((column) => findColumnIndex(record, column) >= 0).length >= 2;
}

function findHeaderLine({ text }: TextFile, layout: CsvLayout<string>): string | undefined {
  return text
    .slice(0, HEADER_SEARCH_LENGTH)
    .split(/[\r\n]/)
    .find((line) => isHeader(line.split(DELIMITER_PATTERN), layout));
}

function parseRecords({ name, text }: TextFile, delimiter: string): Promise<string[][]> {
  // Papa Parse takes one kind of line end, and a quote only directly after the delimiter.
  const normalizedText = text
    .replace(/\r\n?/g, "\n")
    .replace(new RegExp(`${delimiter} +"(?!")`, "g"), `${delimiter}"`);
  const records: string[][] = [];

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(normalizedText, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        // An error past `data` is in a partial row, which the next chunk parses again.
        const errorIndex = errors[0]?.row ?? data.length;
        if (errorIndex < data.length) {
          reject(
            new ImportError("malformedRow", {
              fileName: name,
              rowNumber: records.length + errorIndex + 1,
            }),
          );
          return;
        }
        for (const record of data) records.push(record);
        void yieldToEventLoop().then(() => parser.resume());
      },
      complete: () => resolve(records),
    });
  });
}

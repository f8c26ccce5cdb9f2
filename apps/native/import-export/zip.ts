import JSZip from "jszip";

import { yieldToEventLoop } from "@/services/event-loop";

import type { ProgressListener } from "./batches";
import { MAX_IMPORT_BYTES } from "./import-data";
import { ImportError } from "./import-error";
import { decodeTextFile, type TextFile } from "./text-file";
import { readRecordedChecksums, updateCrc32 } from "./zip-checksums";

type ByteStream = JSZip.JSZipStreamHelper<Uint8Array>;

declare module "jszip" {
  // JSZip documents this method, but its type declarations omit it.
  interface JSZipObject {
    internalStream(type: "uint8array"): ByteStream;
  }
}

export type ZipEntry = { name: string; bytes: Uint8Array };

export type ZipReader = {
  listEntries: (pathPattern: RegExp) => { path: string; readText: () => Promise<TextFile> }[];
};

export function createZip(
  entries: readonly ZipEntry[],
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const { name, bytes } of entries) zip.file(name, bytes);
  const stream = zip.generateInternalStream({
    type: "uint8array",
    compression: "DEFLATE",
    compressionOptions: { level: 1 },
    // Otherwise JSZip emits no chunk, and so cannot be paused, until an entry is complete.
    streamFiles: true,
  });
  const totalByteCount = countProcessedBytes(entries, 100);
  return readStream(stream, (_, percent) =>
    onProgress(countProcessedBytes(entries, percent) / totalByteCount),
  );
}

/** JSZip's `percent` gives each entry the same weight, whatever its size. */
function countProcessedBytes(entries: readonly ZipEntry[], percent: number): number {
  const processedEntryCount = (percent / 100) * entries.length;
  return entries.reduce(
    (total, { bytes }, index) =>
      total + bytes.length * Math.min(1, Math.max(0, processedEntryCount - index)),
    0,
  );
}

/** The size limit counts bytes as they are unpacked, because a zip can declare false sizes. */
export async function openZip(zipBytes: Uint8Array): Promise<ZipReader> {
  const zip = await JSZip.loadAsync(zipBytes).catch(throwZipError);
  const recordedChecksums = readRecordedChecksums(zipBytes);
  let unpackedByteCount = 0;

  async function readText(entry: JSZip.JSZipObject): Promise<TextFile> {
    let checksum = 0;
    const bytes = await readStream(entry.internalStream("uint8array"), (chunk) => {
      unpackedByteCount += chunk.length;
      if (unpackedByteCount > MAX_IMPORT_BYTES) throw new ImportError("tooLarge");
      checksum = updateCrc32(checksum, chunk);
    }).catch(throwZipError);
    if (!recordedChecksums.has(checksum)) throw new ImportError("corruptZip");
    return decodeTextFile(entry.name, bytes);
  }

  return {
    listEntries: (pathPattern) =>
      zip.file(pathPattern).map((entry) => ({ path: entry.name, readText: () => readText(entry) })),
  };
}

function throwZipError(error: unknown): never {
  throw error instanceof ImportError ? error : new ImportError("corruptZip");
}

/** Collects `stream`, pausing it to yield. An exception in `onChunk` stops it and rejects. */
function readStream(
  stream: ByteStream,
  onChunk: (chunk: Uint8Array, percent: number) => void,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let state: "flowing" | "paused" | "failed" = "flowing";

  function resumeStream(): void {
    if (state === "failed") return;
    state = "flowing";
    stream.resume();
  }

  return new Promise((resolve, reject) => {
    stream.on("data", (chunk, { percent }) => {
      // A paused stream still emits the remaining chunks of its current block.
      if (state === "flowing") {
        state = "paused";
        stream.pause();
        void yieldToEventLoop().then(resumeStream);
      }
      try {
        onChunk(chunk, percent);
        chunks.push(chunk);
      } catch (error) {
        state = "failed";
        reject(error);
      }
    });
    stream.on("error", reject);
    stream.on("end", () => resolve(concatenateChunks(chunks)));
    stream.resume();
  });
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

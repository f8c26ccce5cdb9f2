import { yieldToEventLoop } from "@/services/event-loop";

import { ImportError } from "./import-error";

export type TextFile = { name: string; text: string };

// On a phone, TextDecoder is Expo's JavaScript polyfill: slow, and for UTF-8 only.
const CHUNK_BYTES = 128 * 1024;

/** Decodes UTF-8 and drops a byte order mark. */
export async function decodeTextFile(name: string, bytes: Uint8Array): Promise<TextFile> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts: string[] = [];
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const end = start + CHUNK_BYTES;
      parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
      await yieldToEventLoop();
    }
  } catch {
    throw new ImportError("invalidEncoding", { fileName: name });
  }
  return { name, text: parts.join("") };
}

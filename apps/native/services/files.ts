import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

export type Files = {
  /** Resolves with null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Renders `html` as it is, so the caller must escape all user text. */
  renderPdf: (html: string) => Promise<Uint8Array>;
};

// In points. iOS prints without margins unless given these; Android reads the page's `@page` rule.
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** The picker and the printer each leave a copy of the user's data in the cache. */
async function readAndDeleteFile(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export function createNativeFiles(): Files {
  return {
    async pickFile() {
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => readAndDeleteFile(file) };
    },
    async renderPdf(html) {
      const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
      return readAndDeleteFile(new File(uri));
    },
  };
}

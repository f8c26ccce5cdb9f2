import { getDocumentAsync } from "expo-document-picker";

import type { Files } from "@/services/files";
import type { Sharing } from "@/services/sharing";

export function createBrowserFiles(): Files {
  return {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return null;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
    // A page cannot print to a file, so the preview's "PDF" holds the HTML that a phone prints.
    renderPdf: async (html) => new TextEncoder().encode(html),
  };
}

export function createBrowserSharing({ copyText }: Sharing): Sharing {
  return {
    copyText,
    deleteSharedFiles() {},
    shareText: copyText,
    async shareFile({ name, bytes }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([bytes.slice()]));
      link.download = name.replace(/\.pdf$/, ".pdf.html");
      link.click();
    },
  };
}

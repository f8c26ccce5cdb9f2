import { setStringAsync } from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type Sharing = {
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFiles: () => void;
};

const SHARED_DIRECTORY = "shared";

function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY);
  if (directory.exists) directory.delete();
}

export function createNativeSharing(): Sharing {
  return {
    deleteSharedFiles,
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(message) {
      await Share.share({ message });
    },
    async shareFile({ name, mimeType, bytes }) {
      // The receiving app may read the file after the sheet closes, so the next share deletes it.
      deleteSharedFiles();
      const file = new File(new Directory(Paths.cache, SHARED_DIRECTORY), name);
      file.create({ intermediates: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
  };
}

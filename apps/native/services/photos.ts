import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

/** Photos are named by file name, because the iOS container's path changes with each update. */
export type Photos = {
  /** Copies a photo from the library and resolves with its name, or with null if cancelled. */
  pickPhoto: () => Promise<string | null>;
  getPhotoUri: (name: string) => string;
  deletePhoto: (name: string) => void;
};

export function createNativePhotos(): Photos {
  return {
    async pickPhoto() {
      const asset = (await launchImageLibraryAsync({ mediaTypes: "images", quality: 0.8 }))
        .assets?.[0];
      if (!asset) return null;
      // The picker's file is in the cache, which the system may clear.
      const cachedFile = new File(asset.uri);
      const name = `background-${randomUUID()}${cachedFile.extension}`;
      cachedFile.copy(new File(Paths.document, name));
      return name;
    },
    getPhotoUri: (name) => new File(Paths.document, name).uri,
    deletePhoto(name) {
      const file = new File(Paths.document, name);
      if (file.exists) file.delete();
    },
  };
}

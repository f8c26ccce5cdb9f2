import { launchImageLibraryAsync } from "expo-image-picker";

import type { Photos } from "@/services/photos";

// Small enough for the quota of localStorage.
const STORED_WIDTH = 800;

export function createBrowserPhotos(): Photos {
  return {
    async pickPhoto() {
      const file = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0]?.file;
      if (!file) return null;
      const bitmap = await createImageBitmap(file, { resizeWidth: STORED_WIDTH });
      const canvas = Object.assign(document.createElement("canvas"), {
        width: bitmap.width,
        height: bitmap.height,
      });
      canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
      const name = `photo-${Date.now()}`;
      localStorage.setItem(name, canvas.toDataURL("image/jpeg", 0.7));
      return name;
    },
    getPhotoUri: (name) => localStorage.getItem(name) ?? name,
    deletePhoto: (name) => localStorage.removeItem(name),
  };
}

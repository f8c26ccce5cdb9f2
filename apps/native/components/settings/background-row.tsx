import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list";
import { MenuItem, MenuSheet } from "@/components/ui/menu-sheet";
import { useOpenOverlay } from "@/contexts/overlay-context";
import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import { useDeviceValue } from "@/hooks/use-device-value";
import { BACKGROUND_PHOTO } from "@/stores/device-settings";

export function BackgroundRow(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "background" });
  const { photos } = useServices();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const [photoName, setPhotoName] = useDeviceValue(BACKGROUND_PHOTO);

  function replacePhoto(nextName: string | null): void {
    setPhotoName(nextName);
    if (photoName) photos.deletePhoto(photoName);
  }

  async function choosePhoto(): Promise<void> {
    try {
      const pickedName = await photos.pickPhoto();
      if (pickedName) replacePhoto(pickedName);
    } catch {
      showToast({ message: t("failed") });
    }
  }

  if (!photoName)
    return (
      <ListRow
        icon="image"
        iconColor="daily"
        title={t("title")}
        subtitle={t("choose")}
        onPress={choosePhoto}
      />
    );

  const thumbnail = (
    <Image
      aria-hidden
      source={{ uri: photos.getPhotoUri(photoName) }}
      style={{ width: 40, height: 40, borderRadius: 14 }}
    />
  );
  const menu = (
    <MenuSheet title={t("title")} subtitle={t("chosen")}>
      <MenuItem icon="images" iconColor="daily" title={t("replace")} onPress={choosePhoto} />
      <MenuItem
        icon="trash"
        iconColor="danger"
        title={t("remove")}
        onPress={() => replacePhoto(null)}
      />
    </MenuSheet>
  );
  return (
    <ListRow
      leading={thumbnail}
      title={t("title")}
      subtitle={t("chosen")}
      onPress={() => openOverlay(menu)}
    />
  );
}

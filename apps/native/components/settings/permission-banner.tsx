import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/contexts/palette-context";
import { useServices } from "@/contexts/services-context";
import { useNotificationPermission } from "@/hooks/use-notification-permission";

/** Its button prompts while the system allows that, and opens the system's settings afterwards. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "notifications" });
  const { warningFill } = usePalette();
  const { device } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") return null;

  return (
    <View
      className="flex-row items-center gap-3 rounded-card px-[18px] py-4"
      style={{ backgroundColor: warningFill }}
    >
      <Icon name="notifications-off" color="morning" size={24} />
      <View accessible role="status" className="flex-1">
        <Text variant="row">{t("off")}</Text>
        <Text variant="caption" color="muted">
          {t("offHint")}
        </Text>
      </View>
      <Button
        size="small"
        label={t("turnOn")}
        onPress={permission === "denied" ? device.openSystemSettings : requestPermission}
      />
    </View>
  );
}

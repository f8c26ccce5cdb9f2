import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = { icon: IconName; title: string; onDismiss?: () => void; children: ReactNode };

/** A tinted card in which the app or the coach addresses the user. */
export function NoticeCard({ icon, title, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="accent" className="gap-2 py-4">
      <View className="flex-row items-center gap-1.5 pr-8">
        <Icon name={icon} color="accent" size={15} />
        <Text role="heading" variant="overline" color="accent" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          label={t("actions.dismiss")}
          onPress={onDismiss}
          className="absolute top-0.5 right-1.5"
        />
      )}
    </Card>
  );
}

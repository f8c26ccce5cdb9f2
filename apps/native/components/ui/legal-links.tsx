import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useOpenLegalPage } from "@/hooks/use-open-legal-page";
import type { ColorName } from "@/theme/palette";

import { Text } from "./text";
import { Touchable } from "./touchable";

const PAGES = ["terms", "privacy"] as const;

export function LegalLinks({ color = "muted" }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <View className="flex-row justify-center">
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openLegalPage(page)}
          className="min-h-11 justify-center px-3"
        >
          <Text variant="caption" weight="semibold" color={color}>
            {t(`legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

import { router, type ErrorBoundaryProps } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScreenFrame } from "./screen";
import { EmptyView } from "./state-views";

function FallbackScreen(props: ComponentProps<typeof EmptyView>): ReactNode {
  return (
    <ScreenFrame>
      <View className="flex-1 justify-center p-5">
        <EmptyView {...props} />
      </View>
    </ScreenFrame>
  );
}

export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      icon="bandage"
      title={t("errors.crashTitle")}
      message={t("errors.crash")}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: retry }}
    />
  );
}

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FallbackScreen
      icon="compass"
      title={t("errors.notFoundTitle")}
      message={t("errors.notFound")}
      action={{ label: t("actions.goToToday"), onPress: () => router.replace("/") }}
    />
  );
}

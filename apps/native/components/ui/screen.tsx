import { DrawerActions } from "@react-navigation/native";
import { Image } from "expo-image";
import { useNavigation } from "expo-router";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackgroundUriContext, PaletteContext, usePalette } from "@/contexts/palette-context";
import { adaptPaletteToPhoto } from "@/theme/palette";

import { IconButton } from "./icon-button";
import { navigateBack } from "./navigate-back";
import { Text } from "./text";

/** The page colour or the user's photo, with content that starts below the status bar. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const palette = usePalette();
  const backgroundUri = use(BackgroundUriContext);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {backgroundUri && (
        <View aria-hidden className="absolute inset-0">
          <Image
            source={{ uri: backgroundUri }}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <View className="flex-1 bg-background/80" />
        </View>
      )}
      <PaletteContext value={backgroundUri ? adaptPaletteToPhoto(palette) : palette}>
        {children}
      </PaletteContext>
    </View>
  );
}

type Props = {
  title: string;
  overline?: string;
  /** A pushed screen has a back button in place of the menu button. */
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Usually one `ScrollBody`. */
  children: ReactNode;
};

export function Screen({ title, overline, hasBackButton, actions, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View className="min-h-[74px] flex-row items-center gap-3 px-5 py-3">
        {hasBackButton ? (
          <IconButton icon="chevron-back" label={t("actions.back")} onPress={navigateBack} />
        ) : (
          <IconButton
            icon="menu-outline"
            label={t("actions.openMenu")}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        <View className="flex-1">
          {overline ? (
            <Text variant="overline" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {actions && <View className="flex-row items-center gap-2">{actions}</View>}
      </View>
      {children}
    </ScreenFrame>
  );
}

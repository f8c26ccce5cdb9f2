import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { HasTabBarContext, TAB_BAR_HEIGHT } from "@/components/ui/scroll-body";
import { usePalette } from "@/contexts/palette-context";

const TABS = [
  { route: "index", name: "today", icon: "sunny" },
  { route: "calendar", name: "calendar", icon: "calendar-clear" },
  { route: "coach", name: "coach", icon: "sparkles" },
  { route: "progress", name: "progress", icon: "trophy" },
  { route: "social", name: "social", icon: "people" },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <HasTabBarContext value>
      <Tabs
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          tabBarInactiveTintColor: palette.muted,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: "Raleway_700Bold",
            fontWeight: "normal",
            fontSize: 11,
            lineHeight: 15,
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 3 },
        }}
      >
        {TABS.map(({ route, name, icon }) => (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: t(`navigation.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? "accent" : "muted"}
                  size={24}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </HasTabBarContext>
  );
}

import { Drawer } from "expo-router/drawer";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { DrawerMenu } from "./drawer-menu";

export function DrawerNavigator(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        freezeOnBlur: true,
        drawerStyle: {
          width: Math.min(316, width - 44),
          borderTopRightRadius: 32,
          borderBottomRightRadius: 32,
        },
      }}
    />
  );
}

import { DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { AccountContext } from "@/contexts/account-context";
import { usePalette } from "@/contexts/palette-context";
import { useOptionalAccount } from "@/contexts/session-context";
import { useAccountSync } from "@/hooks/use-account-sync";
import { useProfileField } from "@/hooks/use-profile-field";

import { useDeferredCodeLink } from "./use-deferred-code-link";

export function RootNavigator(): ReactNode {
  const account = useOptionalAccount();
  const isOnboarded = Boolean(useProfileField("onboardedAt"));
  const palette = usePalette();
  const colors = {
    primary: palette.accent,
    background: palette.background,
    card: palette.surface,
    text: palette.foreground,
    border: palette.border,
    notification: palette.danger,
  };
  useAccountSync(account);
  useDeferredCodeLink(isOnboarded);

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: palette.scheme === "dark", colors }}>
      <AccountContext value={account}>
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={account !== null && !isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={account === null}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </AccountContext>
    </ThemeProvider>
  );
}

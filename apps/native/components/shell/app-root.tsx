import "@/global.css";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { HeroUINativeProviderRaw } from "heroui-native/provider-raw";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "@/components/ui/toast-host";
import { FormattersContext, ServicesContext } from "@/contexts/services-context";
import { SessionContext } from "@/contexts/session-context";
import { createFormatters } from "@/locales/formatters";
import { createI18n } from "@/locales/i18n";
import type { Services } from "@/services/services";
import { createSession } from "@/sync/session";
import { FONTS } from "@/theme/fonts";

import { FileRoutes } from "./file-routes";
import { PaletteProvider } from "./palette-provider";

const HERO_UI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** The root that both entries render. `children` are drawn above every screen. */
export function AppRoot({
  services,
  children,
}: {
  services: Services;
  children?: ReactNode;
}): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServiceProviders services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <HeroUINativeProviderRaw config={HERO_UI_CONFIG}>
              <PaletteProvider>
                <ToastHost>
                  <FileRoutes />
                  {children}
                </ToastHost>
              </PaletteProvider>
            </HeroUINativeProviderRaw>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServiceProviders>
  );
}

function ServiceProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [session] = useState(() => createSession(services));
  const [formatters] = useState(() => createFormatters(services.device.getLocale()));
  const [i18n] = useState(createI18n);

  useEffect(() => {
    void session.revokeQueuedTokens();
    return services.device.subscribeToNetworkChange(session.revokeQueuedTokens);
  }, [services, session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <FormattersContext value={formatters}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </FormattersContext>
      </SessionContext>
    </ServicesContext>
  );
}

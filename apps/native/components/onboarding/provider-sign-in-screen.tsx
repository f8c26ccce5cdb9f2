import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DarkScope } from "@/components/ui/dark-scope";
import { DawnBackdrop } from "@/components/ui/dawn-backdrop";
import { Glow } from "@/components/ui/glow";
import type { IconName } from "@/components/ui/icon";
import { LegalLinks } from "@/components/ui/legal-links";
import { Logo } from "@/components/ui/logo";
import { ScreenFrame } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useShowToast } from "@/contexts/toast-context";

const PROVIDER_ICONS: Record<string, IconName> = {
  Google: "logo-google",
  Apple: "logo-apple",
  Microsoft: "logo-microsoft",
};

export function ProviderSignInScreen(): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const { identity } = useServices();
  const session = useSession();
  const showToast = useShowToast();
  const signOutReason = useStore(session, (state) => state.signOutReason);
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle");
  const notice = status === "failed" ? status : signOutReason;

  async function signIn(): Promise<void> {
    const idToken = await identity.requestIdToken();
    if (idToken === null) return;
    const { deletionCancelled } = await session.signIn(idToken);
    if (deletionCancelled) showToast({ message: t("signIn.deletionCancelled") });
  }

  function handlePress(): void {
    setStatus("pending");
    signIn().then(
      () => setStatus("idle"),
      () => setStatus("failed"),
    );
  }

  const footer = (
    <>
      {notice && <Banner icon="information-circle-outline" text={t(`signIn.${notice}`)} />}
      <Button
        icon={PROVIDER_ICONS[identity.providerName] ?? "log-in-outline"}
        label={t("signIn.continueWith", { provider: identity.providerName })}
        isLoading={status === "pending"}
        onPress={handlePress}
      />
      <LegalLinks color="white" />
    </>
  );
  return (
    <DarkScope>
      <ScreenFrame>
        <DawnBackdrop />
        <ScrollBody footer={footer}>
          <View className="flex-1 items-center justify-center gap-3 pb-16">
            <Glow size={280}>
              <Logo size={128} />
            </Glow>
            <Text role="heading" variant="display" className="pt-2">
              {t("common:appName")}
            </Text>
            <Text className="max-w-[290px] text-center text-[19px] leading-[28px] opacity-90">
              {t("signIn.tagline")}
            </Text>
          </View>
        </ScrollBody>
      </ScreenFrame>
    </DarkScope>
  );
}

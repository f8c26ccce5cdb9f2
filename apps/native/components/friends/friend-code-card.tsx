import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createCodeLink, useCopyCode } from "@/components/social/code-sharing";
import { HeroCard } from "@/components/ui/hero-card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAccountState } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";

export function FriendCodeCard(): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "friends" });
  const { sharing } = useServices();
  const copyCode = useCopyCode();
  const code = useAccountState((state) => state.profile.friendCode);

  function shareCode(): void {
    void sharing.shareText(t("shareMessage", { code, link: createCodeLink("friends", code) }));
  }

  return (
    <HeroCard className="flex-row items-center gap-2 py-[18px]">
      <View
        accessible
        aria-label={`${t("ownCode")}: ${code.split("").join(" ")}`}
        className="flex-1"
      >
        <Text variant="overline" color="white">
          {t("ownCode")}
        </Text>
        <Text
          variant="title"
          color="white"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-[22px] tracking-[2px] min-[360px]:text-[28px] min-[360px]:tracking-[4px]"
        >
          {code}
        </Text>
      </View>
      <IconButton
        variant="onHero"
        icon="copy-outline"
        label={t("copyCode")}
        onPress={() => copyCode(code)}
      />
      <IconButton
        variant="onHero"
        icon="share-outline"
        label={t("shareCode")}
        onPress={shareCode}
      />
    </HeroCard>
  );
}

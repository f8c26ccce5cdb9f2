import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OptionCard } from "@/components/ui/card";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Challenge } from "@/domain/social/challenges";

const SCOPES = ["all", "selected"] as const;

type Props = { value: Challenge["scope"]; onChange: (scope: Challenge["scope"]) => void };

export function ScopeField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "challengeEditor" });
  return (
    <TitledSection title={t("scope")}>
      <View role="radiogroup" aria-label={t("scope")} className="flex-row gap-2">
        {SCOPES.map((scope) => (
          <OptionCard
            key={scope}
            label={t(`scopes.${scope}.name`)}
            isSelected={scope === value}
            onSelect={() => onChange(scope)}
            className="flex-1 gap-0.5"
          >
            <Text variant="row">{t(`scopes.${scope}.name`)}</Text>
            <Text variant="caption" color="muted">
              {t(`scopes.${scope}.hint`)}
            </Text>
          </OptionCard>
        ))}
      </View>
    </TitledSection>
  );
}

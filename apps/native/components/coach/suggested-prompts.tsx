import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { ListCard, ListRow } from "@/components/ui/list";
import { GUTTER } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

const WELCOME_PROMPTS = [
  { key: "progress", icon: "trending-up", color: "success" },
  { key: "remaining", icon: "checkbox", color: "daily" },
  { key: "addTask", icon: "add-circle", color: "morning" },
] as const;

const CHIP_PROMPTS = [
  "remaining",
  "progress",
  "missed",
  "weekday",
  "streak",
  "goal",
  "motivation",
] as const;

type Props = { isDisabled: boolean; onSelect: (text: string) => void };

/** Replaces the message list until the first message. */
export function CoachWelcome({ isDisabled, onSelect }: Props): ReactNode {
  const { t } = useTranslation("coach");
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-5 px-5 pb-3"
    >
      <EmptyView
        icon="sparkles"
        sideIcons={["flame", "chatbubbles"]}
        title={t("welcome.title")}
        message={t("welcome.message")}
      />
      <ListCard>
        {WELCOME_PROMPTS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={color}
            title={t(`prompts.${key}`)}
            onPress={isDisabled ? undefined : () => onSelect(t(`prompts.${key}`))}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}

export function PromptChips({ isDisabled, onSelect }: Props): ReactNode {
  const { t } = useTranslation("coach", { keyPrefix: "prompts" });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER }}
      contentContainerClassName="gap-2 px-5"
    >
      {CHIP_PROMPTS.map((key) => (
        <Touchable
          key={key}
          disabled={isDisabled}
          onPress={() => onSelect(t(key))}
          className="min-h-11 justify-center rounded-input border border-border bg-surface px-3.5"
        >
          <Text variant="caption" weight="semibold" className="text-[14px]">
            {t(key)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { IconButton } from "@/components/ui/icon-button";
import { PlainTextInput } from "@/components/ui/text-field";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { useTextIssueFormatter } from "@/hooks/use-text-issue-formatter";

const messageSchema = createRequiredTextSchema(TEXT_LIMITS.chatMessage);

type Props = { isOffline: boolean; isDisabled: boolean; onSend: (text: string) => void };

/** `isDisabled` prevents sending but not typing. A draft is hidden while offline, and kept. */
export function MessageComposer({ isOffline, isDisabled, onSend }: Props): ReactNode {
  const { t } = useTranslation("coach");
  const formatIssue = useTextIssueFormatter(TEXT_LIMITS.chatMessage);
  const [draft, setDraft] = useState("");
  const issue = messageSchema.safeParse(draft).error?.issues[0]?.message;

  function sendDraft(): void {
    onSend(draft.trim());
    setDraft("");
  }

  return (
    <>
      {issue !== "required" && <FieldError message={formatIssue(issue)} />}
      <View className="flex-row items-end rounded-card border border-border bg-surface p-1">
        <PlainTextInput
          multiline
          label={t("composer.label")}
          placeholder={t(isOffline ? "offline" : "composer.label")}
          editable={!isOffline}
          aria-disabled={isOffline}
          value={isOffline ? "" : draft}
          onChangeText={setDraft}
          className="field-sizing-content max-h-[132px] min-h-11 flex-1 resize-none py-[11px] pr-1 pl-3.5"
        />
        <IconButton
          variant={isOffline ? "plain" : "accent"}
          icon={isOffline ? "cloud-offline" : "arrow-up"}
          label={t("composer.send")}
          isDisabled={isDisabled || issue !== undefined}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./button";
import { IconButton } from "./icon-button";

type Props = { onSave: () => void; deleteLabel: string; onDelete: (() => void) | undefined };

/** Save, and beside it Delete for a row that exists. */
export function EditorFooter({ onSave, deleteLabel, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      {onDelete && (
        <IconButton variant="danger" icon="trash-outline" label={deleteLabel} onPress={onDelete} />
      )}
      <Button label={t("actions.save")} onPress={onSave} className="flex-1" />
    </View>
  );
}

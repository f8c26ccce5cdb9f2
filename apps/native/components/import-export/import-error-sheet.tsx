import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { describeImportError } from "@/import-export/import-error";

type Props = { error: Error; fileName?: string; onChooseFile: () => void };

export function ImportErrorSheet({ error, fileName, onChooseFile }: Props): ReactNode {
  const { t } = useTranslation("importExport");
  const { closeOverlay } = useCurrentOverlay();
  const { title, message } = describeImportError(error, t);

  function handleChooseFile(): void {
    closeOverlay();
    onChooseFile();
  }

  return (
    <Sheet title={title} subtitle={fileName}>
      <Text role="alert">{message}</Text>
      <Banner icon="shield-checkmark-outline" text={t("refusal.unchanged")} />
      <Button label={t("refusal.chooseAnother")} onPress={handleChooseFile} />
    </Sheet>
  );
}

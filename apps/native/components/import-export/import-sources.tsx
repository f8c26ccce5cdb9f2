import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";

const SOURCES = [
  { format: "emberday", icon: "flame", iconColor: "streak" },
  { format: "loop", icon: "sync", iconColor: "daily" },
  { format: "habitBull", icon: "calendar", iconColor: "weekly" },
] as const;

export function ImportSources(): ReactNode {
  const { t } = useTranslation("importExport", { keyPrefix: "sources" });
  return (
    <TitledSection title={t("title")}>
      <ListCard>
        {SOURCES.map(({ format, ...iconProps }) => (
          <ListRow
            key={format}
            {...iconProps}
            title={t(`${format}.name`)}
            subtitle={t(`${format}.hint`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted" className="px-1">
        {t("note")}
      </Text>
    </TitledSection>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { useOpenLegalPage } from "@/hooks/use-open-legal-page";

const LEGAL_PAGES = [
  { page: "terms", icon: "document-text" },
  { page: "privacy", icon: "shield-checkmark" },
] as const;

export function AboutSection(): ReactNode {
  const { t } = useTranslation("settings");
  const openLegalPage = useOpenLegalPage();
  return (
    <TitledSection title={t("sections.about")}>
      <ListCard>
        {LEGAL_PAGES.map(({ page, icon }) => (
          <Touchable key={page} role="link" onPress={() => openLegalPage(page)}>
            <ListRow
              icon={icon}
              iconColor="night"
              title={t(`links.${page}`)}
              trailing={<Icon name="open-outline" color="muted" size={18} />}
            />
          </Touchable>
        ))}
      </ListCard>
    </TitledSection>
  );
}

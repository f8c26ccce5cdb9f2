import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoutineEditor } from "@/components/routines/routine-editor";
import { TemplateList } from "@/components/routines/template-list";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { useAccount } from "@/contexts/account-context";
import { useOpenOverlay } from "@/contexts/overlay-context";

export function FirstRoutinePrompt(): ReactNode {
  const { t } = useTranslation(["today", "editors"]);
  const { syncEngine } = useAccount();
  const openOverlay = useOpenOverlay();
  return (
    <ScrollBody hasFloatingButton onRefresh={syncEngine.syncNow}>
      <EmptyView
        sideIcons={["partly-sunny", "moon"]}
        title={t("empty.title")}
        message={t("empty.message")}
        action={{
          label: t("editors:routine.newTitle"),
          icon: "add",
          onPress: () => openOverlay(<RoutineEditor />),
        }}
      />
      <TemplateList onSelect={(template) => openOverlay(<RoutineEditor template={template} />)} />
    </ScrollBody>
  );
}

import { createURL } from "expo-linking";
import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";
import type { CodeLink } from "@/domain/social/codes";

/** Returns a link that opens `section` of the Social tab with `code` filled in. */
export function createCodeLink(section: CodeLink["section"], code: string): string {
  return createURL("social", { queryParams: { section, code } });
}

export function useCopyCode(): (code: string) => Promise<void> {
  const { t } = useTranslation("social");
  const { sharing, device } = useServices();
  const showToast = useShowToast();
  return async (code) => {
    await sharing.copyText(code);
    device.playHaptic("selection");
    showToast({ message: t("code.copied") });
  };
}

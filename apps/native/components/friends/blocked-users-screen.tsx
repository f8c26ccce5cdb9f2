import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryView } from "@/components/social/query-views";
import { RequestConfirmation } from "@/components/social/request-confirmation";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListCard } from "@/components/ui/list";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { useOpenOverlay } from "@/contexts/overlay-context";
import type { Schemas } from "@/domain/rows";
import { useBlockedUsers } from "@/hooks/use-social-data";

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const query = useBlockedUsers();
  return (
    <Screen title={t("blocked.title")} overline={t("common:navigation.settings")} hasBackButton>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>
          {({ blockedUsers }) => <BlockedUserList blockedUsers={blockedUsers} />}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function BlockedUserList({ blockedUsers }: Schemas["BlockedUserList"]): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "blocked" });
  const openOverlay = useOpenOverlay();

  function confirmUnblock({ userId, displayName: name }: Schemas["NamedUser"]): void {
    openOverlay(
      <RequestConfirmation
        title={t("unblockTitle", { name })}
        message={t("unblockMessage")}
        confirmLabel={t("unblock")}
        confirmVariant="primary"
        successMessage={t("unblocked", { name })}
        sendRequest={(api) => api.DELETE("/blocks/{userId}", { params: { path: { userId } } })}
      />,
    );
  }

  if (blockedUsers.length === 0) {
    return (
      <EmptyView
        isCentered
        icon="shield-checkmark"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
      />
    );
  }
  return (
    <>
      <ListCard>
        {blockedUsers.map((user) => (
          <View key={user.userId} className="flex-row items-center gap-3 py-2.5">
            <Avatar name={user.displayName} color="muted" />
            <Text variant="row" numberOfLines={1} className="flex-1">
              {user.displayName}
            </Text>
            <Button
              variant="secondary"
              size="small"
              label={t("unblock")}
              onPress={() => confirmUnblock(user)}
            />
          </View>
        ))}
      </ListCard>
      <Text variant="caption" color="muted" className="px-1">
        {t("explanation")}
      </Text>
    </>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { readResponseData } from "@/api/client";
import { CodeField } from "@/components/social/code-field";
import { QueryView } from "@/components/social/query-views";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListCard, ListRow } from "@/components/ui/list";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView } from "@/components/ui/state-views";
import { useShowToast } from "@/contexts/toast-context";
import type { Schemas } from "@/domain/rows";
import { usePagedItems } from "@/hooks/use-paged-items";
import { useFriends, useSocialMutation } from "@/hooks/use-social-data";

import { FriendCodeCard } from "./friend-code-card";

const PAGE_SIZE = 50;

export function FriendsSection({ initialCode }: { initialCode: string }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "friends" });
  const showToast = useShowToast();
  const query = useFriends();
  const addFriendMutation = useSocialMutation(
    (api, friendCode: string) => readResponseData(api.POST("/friends", { body: { friendCode } })),
    (friend) => {
      Keyboard.dismiss();
      showToast({ message: t("added", { name: friend.displayName }) });
    },
  );

  return (
    <ScrollBody onRefresh={query.refetch}>
      <FriendCodeCard />
      <CodeField kind="friend" initialCode={initialCode} mutation={addFriendMutation} />
      <QueryView query={query}>{({ friends }) => <FriendList friends={friends} />}</QueryView>
    </ScrollBody>
  );
}

function FriendList({ friends }: Schemas["FriendList"]): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const { visibleItems, hasNextPage, showNextPage } = usePagedItems(friends, PAGE_SIZE);
  if (friends.length === 0) {
    return (
      <EmptyView
        icon="people"
        sideIcons={["flame", "trophy"]}
        title={t("friends.emptyTitle")}
        message={t("friends.emptyMessage")}
      />
    );
  }

  return (
    <>
      <ListCard>
        {visibleItems.map((friend) => (
          <ListRow
            key={friend.userId}
            title={friend.displayName}
            subtitle={t("friends.summary", { level: friend.level, xp: friend.weeklyXp })}
            leading={<Avatar name={friend.displayName} />}
            onPress={() => router.push(`/friends/${friend.userId}`)}
          />
        ))}
      </ListCard>
      {hasNextPage && (
        <Button variant="secondary" label={t("common:actions.showMore")} onPress={showNextPage} />
      )}
    </>
  );
}

import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isConnectionError } from "@/api/errors";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { EmptyView, ErrorView, SkeletonView } from "@/components/ui/state-views";
import { useAccountState } from "@/contexts/account-context";
import { MINUTE_MS } from "@/domain/time/dates";
import { useDurationFormatters } from "@/hooks/use-duration-formatters";
import type { SocialQuery } from "@/hooks/use-social-data";

/** Shows the age of the data once a refetch has failed. */
export function StaleDataBanner({ query }: { query: SocialQuery<unknown> }): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "stale" });
  const { formatDuration } = useDurationFormatters();
  const now = useAccountState((state) => state.minuteTimestamp);
  if (!query.error || !query.data) return null;

  const ageMs = now - query.data.loadedAt;
  const age = ageMs < MINUTE_MS ? t("justNow") : t("age", { duration: formatDuration(ageMs) });
  const cause = t(isConnectionError(query.error) ? "offline" : "failed");
  return <Banner icon="cloud-offline-outline" text={`${cause} ${age}`} />;
}

type FallbackProps = { query: SocialQuery<unknown>; hasHero?: boolean };

function QueryFallback({ query, hasHero }: FallbackProps): ReactNode {
  return query.error && !query.isFetching ? (
    <ErrorView isCentered isOffline={isConnectionError(query.error)} onRetry={query.refetch} />
  ) : (
    <SkeletonView hasHero={hasHero} />
  );
}

type QueryViewProps<Body> = {
  query: SocialQuery<Body>;
  hasHero?: boolean;
  children: (body: Body) => ReactNode;
};

/** Shows the last loaded body, and a skeleton or the error while there is none. */
export function QueryView<Body>({ query, hasHero, children }: QueryViewProps<Body>): ReactNode {
  if (!query.data) return <QueryFallback query={query} hasHero={hasHero} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data.body)}
    </>
  );
}

type MissingItemProps = ComponentProps<typeof EmptyView> & {
  query: SocialQuery<unknown>;
  screenTitle: string;
};

/** Replaces the screen of an item that is not, or not yet, in the list that `query` loads. */
export function MissingItemScreen({
  query,
  screenTitle,
  ...emptyViewProps
}: MissingItemProps): ReactNode {
  const isListCurrent = query.isSuccess && !query.isFetching;
  return (
    <Screen title={screenTitle} hasBackButton>
      <ScrollBody onRefresh={query.refetch}>
        {isListCurrent ? (
          <EmptyView isCentered {...emptyViewProps} />
        ) : (
          <QueryFallback query={query} hasHero />
        )}
      </ScrollBody>
    </Screen>
  );
}

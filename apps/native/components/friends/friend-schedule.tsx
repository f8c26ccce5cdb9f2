import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProGate } from "@/components/paywall/use-pro-gate";
import { QueryView } from "@/components/social/query-views";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { SkeletonView } from "@/components/ui/state-views";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import type { Schemas } from "@/domain/rows";
import { ALL_WEEKDAYS } from "@/domain/time/dates";
import { useFriendSchedule } from "@/hooks/use-social-data";

const NOTICE_ICONS = {
  locked: "lock-closed",
  private: "eye-off",
  empty: "calendar-clear",
} as const;

type Props = { friend: Schemas["Friend"] };

export function FriendSchedule({ friend }: Props): ReactNode {
  const { t } = useTranslation("social");
  const { isPro, requirePro } = useProGate();
  if (!friend.sharesSchedule) return <ScheduleNotice kind="private" friend={friend} />;
  if (isPro) return <SharedSchedule friend={friend} />;
  return (
    <ScheduleNotice kind="locked" friend={friend}>
      <Button
        icon="sparkles"
        label={t("schedule.unlock")}
        onPress={() => requirePro("schedules")}
      />
    </ScheduleNotice>
  );
}

function SharedSchedule({ friend }: Props): ReactNode {
  const query = useFriendSchedule(friend.userId);
  // The friend may have stopped sharing, so a cached schedule waits for the request's outcome.
  if (!query.isFetchedAfterMount) return <SkeletonView />;
  return (
    <QueryView query={query}>
      {(schedule) => {
        if (schedule === null) return <ScheduleNotice kind="private" friend={friend} />;
        if (schedule.routines.length === 0) return <ScheduleNotice kind="empty" friend={friend} />;
        return (
          <View className="gap-3.5">
            {schedule.routines.map((routine, index) => (
              <FriendRoutineCard key={index} routine={routine} />
            ))}
          </View>
        );
      }}
    </QueryView>
  );
}

function FriendRoutineCard({ routine }: { routine: Schemas["FriendRoutine"] }): ReactNode {
  const { t } = useTranslation(["social", "common"]);
  const { formatTime, formatWeekdayList } = useFormatters();
  const weekdays =
    routine.weekdays.length === ALL_WEEKDAYS.length
      ? t("schedule.anyDay")
      : formatWeekdayList(routine.weekdays);
  return (
    <ListCard>
      <ListRow
        title={routine.name}
        subtitle={joinDetails([
          t(`common:routineKinds.${routine.kind}`),
          routine.kind === "weekly" && weekdays,
        ])}
        {...getRoutineIcon(routine.kind)}
      />
      {routine.tasks.map((task, index) => (
        <View key={index} accessible className="flex-row items-center gap-3 py-3">
          <Text className="flex-1">{task.title}</Text>
          {task.reminderTime && (
            <Text variant="caption" weight="bold" color="muted">
              {formatTime(task.reminderTime)}
            </Text>
          )}
        </View>
      ))}
    </ListCard>
  );
}

type NoticeProps = Props & { kind: keyof typeof NOTICE_ICONS; children?: ReactNode };

function ScheduleNotice({ kind, friend, children }: NoticeProps): ReactNode {
  const { t } = useTranslation("social", { keyPrefix: "schedule" });
  return (
    <Card className="gap-4">
      <View className="items-center gap-1 py-1">
        <IconTile
          name={NOTICE_ICONS[kind]}
          color={kind === "locked" ? "accent" : "muted"}
          size={56}
        />
        <Text variant="row" className="pt-2 text-center">
          {t(`${kind}Title`)}
        </Text>
        <Text color="muted" className="text-center">
          {t(`${kind}Message`, { name: friend.displayName })}
        </Text>
      </View>
      {children}
    </Card>
  );
}

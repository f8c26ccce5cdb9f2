import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/button";
import { joinDetails } from "@/components/ui/join-details";
import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useFormatters, useServices } from "@/contexts/services-context";
import { useOptionalAccount } from "@/contexts/session-context";
import type { LocalNotification } from "@/domain/notifications/notifications";
import { getLocalDate, getLocalTime } from "@/domain/time/dates";
import { useProfileField } from "@/hooks/use-profile-field";
import type { NotificationResponse } from "@/services/push";
import { measureClockOffset } from "@/stores/server-clock";

import type { DevControls } from "../dev-services";
import type { FakePush } from "../fakes/fake-push";

const PERMISSION_CHOICES = [
  { value: "undetermined", label: "Not asked" },
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
] as const;
const ACTION_LABELS = { open: "Tap", done: "Done", snooze: "Snooze" };
const MAX_VISIBLE_REMINDER_COUNT = 6;

export function PushControls({ controls }: { controls: DevControls }): ReactNode {
  return (
    controls.push && (
      <FakePushControls push={controls.push} onPermissionChange={controls.triggerSync} />
    )
  );
}

function FakePushControls({
  push,
  onPermissionChange,
}: {
  push: FakePush;
  onPermissionChange: () => void;
}): ReactNode {
  const { permission, pendingNotifications } = useStore(push.state);
  const visibleNotifications = [
    ...pendingNotifications.filter((item) => item.occurrence).slice(0, MAX_VISIBLE_REMINDER_COUNT),
    ...pendingNotifications.filter((item) => !item.occurrence),
  ];

  return (
    <TitledSection title={`Notifications · ${pendingNotifications.length} pending`}>
      <SegmentedControl
        label="Notification permission"
        choices={PERMISSION_CHOICES}
        value={permission}
        onChange={(value) => {
          push.setPermission(value);
          onPermissionChange();
        }}
      />
      {visibleNotifications.length > 0 && (
        <ListCard>
          {visibleNotifications.map((notification) => (
            <PendingNotificationRow
              // A new clock offset changes the timestamp, and the row then measures it again.
              key={`${notification.id}/${notification.timestamp}`}
              notification={notification}
              onFire={(action) => push.fireNotification(notification.id, action)}
            />
          ))}
        </ListCard>
      )}
    </TitledSection>
  );
}

function PendingNotificationRow({
  notification,
  onFire,
}: {
  notification: LocalNotification;
  onFire: (action: NotificationResponse["action"]) => void;
}): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { clock } = useServices();
  const appClock = useOptionalAccount()?.store.clock ?? clock;
  const timezone = useProfileField("timezone") ?? "UTC";
  const [clockOffset] = useState(() => measureClockOffset(appClock, clock));
  const timestamp = notification.timestamp + clockOffset;
  const actions = notification.occurrence
    ? (["open", "done", "snooze"] as const)
    : (["open"] as const);

  return (
    <View>
      <ListRow
        icon="notifications"
        title={notification.title}
        subtitle={joinDetails([
          formatDate(getLocalDate(timestamp, timezone), "shortDayAndMonth"),
          formatTime(getLocalTime(timestamp, timezone)),
          notification.body,
        ])}
      />
      <View style={{ flexDirection: "row", gap: 8, paddingBottom: 12 }}>
        {actions.map((action) => (
          <Button
            key={action}
            variant="secondary"
            size="small"
            label={ACTION_LABELS[action]}
            onPress={() => onFire(action)}
          />
        ))}
      </View>
    </View>
  );
}

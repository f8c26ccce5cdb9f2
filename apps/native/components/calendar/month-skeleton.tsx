import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { SkeletonBlock } from "@/components/ui/skeleton-block";
import { SkeletonView } from "@/components/ui/state-views";
import { ALL_WEEKDAYS } from "@/domain/time/dates";

const WEEK_COUNT = 5;

export function MonthSkeleton(): ReactNode {
  return (
    <>
      <Card aria-hidden className="gap-2 p-3.5">
        {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
          <View key={weekIndex} className="flex-row gap-2">
            {ALL_WEEKDAYS.map((weekday) => (
              <View key={weekday} className="flex-1">
                <SkeletonBlock className="h-10 rounded-tile" />
              </View>
            ))}
          </View>
        ))}
      </Card>
      <SkeletonView />
    </>
  );
}

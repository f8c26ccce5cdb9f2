import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SkeletonBlock } from "@/components/ui/skeleton-block";

const EXCHANGE_COUNT = 2;

export function ThreadSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t("loading")} className="grow justify-end gap-3.5">
      {Array.from({ length: EXCHANGE_COUNT }, (_, index) => (
        <View key={index} className="gap-3.5">
          <View className="w-1/2 self-end">
            <SkeletonBlock className="h-11 rounded-button rounded-br-lg" />
          </View>
          <SkeletonBlock className="h-24 w-4/5 rounded-button rounded-bl-lg" />
        </View>
      ))}
      <SkeletonBlock className="mt-2 h-14 rounded-full" />
    </View>
  );
}

import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";

import { GAP } from "@/components/ui/scroll-body";
import { usePalette } from "@/contexts/palette-context";

const SCROLL_THROTTLE_MS = 16;

type Props = {
  /** A copy of a row in `children`, pinned to the bottom until the original scrolls into view. */
  pinnedRow: ReactNode;
  /** The original row's bottom edge, measured from the top of the content. */
  rowBottom: number;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
};

export function PinnedRowScrollView({
  pinnedRow,
  rowBottom,
  onRefresh,
  children,
}: Props): ReactNode {
  const { accent } = usePalette();
  const refresh = useMutation({ mutationFn: () => onRefresh() });
  const [viewportHeight, setViewportHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isPinned = viewportHeight > 0 && rowBottom + GAP > scrollOffset + viewportHeight;

  return (
    <View className="flex-1">
      <ScrollView
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.y)}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            onRefresh={refresh.mutate}
            tintColor={accent}
            colors={[accent]}
          />
        }
        contentContainerClassName="grow gap-3.5 px-5 pb-5"
      >
        {children}
      </ScrollView>
      {isPinned && (
        <View aria-hidden className="absolute inset-x-5 bottom-3.5 rounded-card shadow-lg">
          {pinnedRow}
        </View>
      )}
    </View>
  );
}

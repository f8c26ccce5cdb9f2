import { clsx } from "clsx";
import { createContext, use, useState, type ReactNode, type Ref } from "react";
import { RefreshControl, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/contexts/palette-context";

export const GUTTER = 20;
export const GAP = 14;
export const TAB_BAR_HEIGHT = 60;
const FLOATING_BUTTON_CLEARANCE = 90;

/** True above the tab bar, which already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(HasTabBarContext) ? 0 : bottom;
}

export type ScrollBodyProps = {
  children: ReactNode;
  /** Stays at the bottom, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** Lets the last row scroll clear of a floating button. */
  hasFloatingButton?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
};

/** Scrolling content that keeps the focused field clear of the keyboard and the footer. */
export function ScrollBody({
  children,
  footer,
  hasFloatingButton,
  onRefresh,
  scrollRef,
}: ScrollBodyProps): ReactNode {
  const { accent } = usePalette();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={handleRefresh}
              tintColor={accent}
              colors={[accent]}
            />
          )
        }
        contentContainerStyle={{
          flexGrow: 1,
          gap: GAP,
          paddingHorizontal: GUTTER,
          paddingBottom:
            (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : GUTTER) + (footer ? 0 : bottomInset),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            collapsable={false}
            className={clsx("gap-2 px-5 pt-2.5", isKeyboardVisible && "bg-background")}
            style={{ paddingBottom: bottomInset + GAP }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

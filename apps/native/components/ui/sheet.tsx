import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OVERLAY_EXIT_MS, useCurrentOverlay } from "@/contexts/overlay-context";
import { useAndroidBack } from "@/hooks/use-android-back";

import { IconButton } from "./icon-button";
import { OverlayFade } from "./modal-screen";
import { GUTTER } from "./scroll-body";
import { Text } from "./text";

const ENTRANCE_MS = 280;

// The library's own background and handle are elements that a screen reader stops on.
function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-hero border-t border-border bg-background" />;
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-10 rounded-full bg-border" />
    </View>
  );
}

type FrameProps = Omit<BottomSheetProps, "children"> & {
  onRequestClose: () => void;
  children: ReactNode;
};

export function SheetFrame({ onRequestClose, children, ...props }: FrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { isClosing, closeOverlay } = useCurrentOverlay();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ENTRANCE_MS });

  useAndroidBack(onRequestClose, !isClosing);
  useEffect(() => {
    if (isClosing) sheetRef.current?.close({ duration: OVERLAY_EXIT_MS });
  }, [isClosing]);

  return (
    <View collapsable={false} onAccessibilityEscape={onRequestClose} className="flex-1">
      <OverlayFade>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          className="flex-1 bg-black/55"
        />
      </OverlayFade>
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its controls from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={top + GUTTER}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={closeOverlay}
        animationConfigs={animationConfigs}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        {...props}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

type HeaderProps = { title: string; subtitle?: string; accessory?: ReactNode };

export function SheetHeader({
  title,
  subtitle,
  accessory,
  onClose,
}: HeaderProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3.5">
      <View className="flex-1">
        <Text role="heading" variant="headline" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
      <IconButton icon="close" label={t("actions.close")} onPress={onClose} />
    </View>
  );
}

/** A sheet as high as its content, shown with `useOpenOverlay`. Text input needs `FormSheet`. */
export function Sheet({
  children,
  ...headerProps
}: HeaderProps & { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { closeOverlay } = useCurrentOverlay();
  return (
    <SheetFrame onRequestClose={closeOverlay}>
      <BottomSheetScrollView>
        <SheetHeader {...headerProps} onClose={closeOverlay} />
        <View className="gap-3.5 px-5" style={{ paddingBottom: bottom + GUTTER }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

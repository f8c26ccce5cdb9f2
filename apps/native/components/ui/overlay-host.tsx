import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import {
  CurrentOverlayContext,
  HasOpenOverlayContext,
  OpenOverlayContext,
  OVERLAY_EXIT_MS,
} from "@/contexts/overlay-context";

type Overlay = { id: number; element: ReactElement; isClosing: boolean };

/**
 * Stacks sheets and modals over `children`. Unlike native modals they can replace each other at
 * once, and toasts stay visible above them.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const lastId = useRef(0);
  const topId = overlays.filter((overlay) => !overlay.isClosing).at(-1)?.id;

  function openOverlay(element: ReactElement): void {
    Keyboard.dismiss();
    lastId.current += 1;
    const overlay = { id: lastId.current, element, isClosing: false };
    setOverlays((current) => [...current, overlay]);
  }

  function closeOverlay(id: number): void {
    Keyboard.dismiss();
    setOverlays((current) =>
      current.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
    );
    setTimeout(
      () => setOverlays((current) => current.filter((overlay) => overlay.id !== id)),
      OVERLAY_EXIT_MS,
    );
  }

  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={topId !== undefined} collapsable={false} className="flex-1">
        <HasOpenOverlayContext value={topId !== undefined}>{children}</HasOpenOverlayContext>
      </View>
      {overlays.map(({ id, element, isClosing }) => (
        <View
          key={id}
          role="dialog"
          aria-hidden={id !== topId}
          className="absolute inset-0 overflow-hidden"
        >
          <CurrentOverlayContext value={{ isClosing, closeOverlay: () => closeOverlay(id) }}>
            {element}
          </CurrentOverlayContext>
          {/* Intercepts a second tap during the exit, which would repeat the action. */}
          {isClosing && <View collapsable={false} className="absolute inset-0" />}
        </View>
      ))}
    </OpenOverlayContext>
  );
}

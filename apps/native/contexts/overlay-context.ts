import { createContext, use, type ReactElement } from "react";

import { useRequiredContext } from "./required-context";

type CurrentOverlay = { isClosing: boolean; closeOverlay: () => void };

export const OVERLAY_EXIT_MS = 200;

export const OpenOverlayContext = createContext<((overlay: ReactElement) => void) | null>(null);
export const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);
export const HasOpenOverlayContext = createContext(false);

/** Returns a function that shows a sheet or a full-screen modal above everything that is open. */
export function useOpenOverlay(): (overlay: ReactElement) => void {
  return useRequiredContext(OpenOverlayContext, "OpenOverlayContext");
}

export function useCurrentOverlay(): CurrentOverlay {
  return useRequiredContext(CurrentOverlayContext, "CurrentOverlayContext");
}

export function useHasOpenOverlay(): boolean {
  return use(HasOpenOverlayContext);
}

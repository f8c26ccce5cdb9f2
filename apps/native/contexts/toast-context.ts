import { createContext } from "react";

import { useRequiredContext } from "./required-context";

export type Toast = { message: string; onUndo?: () => void };

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "ToastContext");
}

import type { ReactNode } from "react";

export function useCoachNotice(): ReactNode {
  return null;
}

import type { ReactNode } from "react";

export function useExperimentNotice(): ReactNode {
  return null;
}

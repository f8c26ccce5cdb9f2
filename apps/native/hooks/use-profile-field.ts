import { useSyncExternalStore } from "react";

import { useOptionalAccount } from "@/contexts/session-context";
import type { Profile } from "@/domain/rows";

/** For components that also render while nobody is signed in. */
export function useProfileField<Field extends keyof Profile>(
  field: Field,
): Profile[Field] | undefined {
  const store = useOptionalAccount()?.store;
  return useSyncExternalStore(
    (listener) => store?.subscribe(listener) ?? (() => {}),
    () => store?.getState().profile[field],
  );
}

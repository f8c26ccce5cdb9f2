import type { CelebrationRecord } from "@/domain/progress/milestones";

import type { DeviceValue } from "./device-values";

/** Null until the first sync on this device is complete. */
export const CELEBRATION_RECORD: DeviceValue<CelebrationRecord | null> = {
  key: "celebrationRecord",
  initialValue: null,
};

import { useEffect, useEffectEvent } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useAccount, useAccountState } from "@/contexts/account-context";
import { useHasOpenOverlay, useOpenOverlay } from "@/contexts/overlay-context";
import {
  createCelebrationRecord,
  listNewMilestones,
  recordMilestone,
} from "@/domain/progress/milestones";
import { useAchievementCatalogue } from "@/hooks/use-achievement-catalogue";
import { useDeviceValue } from "@/hooks/use-device-value";
import { combineSubscriptions } from "@/services/emitter";
import { CELEBRATION_RECORD } from "@/stores/celebration-record";

import { CelebrationModal } from "./celebration-modal";

// Lets the checkbox finish its animation, and debounces consecutive completions.
const IDLE_DELAY_MS = 700;
// Gives a running sync time to deliver the achievements that the same completion unlocked.
const SYNC_TIMEOUT_MS = 4_000;

/** Shows one celebration for everything newly reached, once writes and syncs have settled. */
export function CelebrationObserver(): null {
  const { store, syncEngine, deviceValues } = useAccount();
  const openOverlay = useOpenOverlay();
  const hasOpenOverlay = useHasOpenOverlay();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const hasSynced = useAccountState((state) => state.hasSynced);
  const catalogue = useAchievementCatalogue().data?.achievements;
  const [storedRecord, setRecord] = useDeviceValue(CELEBRATION_RECORD);

  useEffect(() => {
    if (hasSynced && !storedRecord) {
      deviceValues.setValue(CELEBRATION_RECORD, createCelebrationRecord(store.getState()));
    }
  }, [deviceValues, hasSynced, storedRecord, store]);

  const celebrateNewMilestones = useEffectEvent(() => {
    const state = store.getState();
    const record = deviceValues.getValue(CELEBRATION_RECORD);
    if (!record || state.areStreaksSuspended) return;

    // Achievements wait for a complete sync, because an import unlocks them over several.
    const { isSyncing, failure } = syncEngine.status.getState();
    const isInSync = !isSyncing && !failure && state.pendingOperationCount === 0;
    const milestones = listNewMilestones(state, isInSync && catalogue ? catalogue : [], record);
    const [milestone, ...otherMilestones] = milestones;
    if (!milestone) return;
    setRecord(milestones.reduce(recordMilestone, record));
    openOverlay(<CelebrationModal milestone={milestone} otherMilestones={otherMilestones} />);
  });

  useEffect(() => {
    if (hasOpenOverlay || isTyping) return;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(): void {
      const delay = syncEngine.status.getState().isSyncing ? SYNC_TIMEOUT_MS : IDLE_DELAY_MS;
      clearTimeout(timer);
      timer = setTimeout(() => celebrateNewMilestones(), delay);
    }

    const unsubscribe = combineSubscriptions([
      store.subscribe(restartTimer),
      syncEngine.status.subscribe(restartTimer),
    ]);
    restartTimer();
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [catalogue, hasOpenOverlay, isTyping, store, syncEngine]);

  return null;
}

import type { FocusSession, FocusSound } from "@/domain/focus/focus-sessions";
import {
  getFocusStatus,
  getLastRunningTimestamp,
  setTimerPaused,
  type FocusDurations,
  type FocusTimer,
} from "@/domain/focus/focus-timer";
import { requireRow } from "@/domain/rows";
import { formatTimestamp } from "@/domain/time/dates";
import { getMonth } from "@/domain/time/months";

import type { AccountStore } from "./account-store";
import type { DeviceValue, DeviceValueStore } from "./device-values";
import { buildDeletion, buildUpdate, buildUpsert } from "./row-writes";

type FocusStores = { store: AccountStore; deviceValues: DeviceValueStore };
type FocusSettings = FocusDurations & { sound: FocusSound; volumePercent: number };

export const FOCUS_SETTINGS: DeviceValue<FocusSettings> = {
  key: "focusSettings",
  initialValue: { workMin: 25, breakMin: 5, sound: "rain", volumePercent: 80 },
};

export const FOCUS_TIMER: DeviceValue<FocusTimer | null> = {
  key: "focusTimer",
  initialValue: null,
};

/** Writes the timer's cycle to its session, once, if the cycle's work phase is over. */
export function logFocusCycle({ store, deviceValues }: FocusStores): void {
  const timer = deviceValues.getValue(FOCUS_TIMER);
  const now = store.clock.getNow();
  if (!timer || getFocusStatus(timer, now).phase === "work") return;

  const { sessionId, startedAt, workMin, breakMin, cycleNumber } = timer;
  const session = store.getState().focusSessions.readMonth(getMonth(startedAt))[sessionId];
  if (session?.completedCycles === cycleNumber) return;
  store.writeRows([
    buildUpsert("focusSessions", {
      id: sessionId,
      startedAt,
      workMin,
      breakMin,
      sound: deviceValues.getValue(FOCUS_SETTINGS).sound,
      completedCycles: cycleNumber,
      endedAt: formatTimestamp(getLastRunningTimestamp(timer, now)),
    }),
  ]);
}

/** Continues the current session, unless there is none or the durations have changed. */
export function startFocusCycle(stores: FocusStores): void {
  logFocusCycle(stores);
  const { store, deviceValues } = stores;
  const { workMin, breakMin } = deviceValues.getValue(FOCUS_SETTINGS);
  const timer = deviceValues.getValue(FOCUS_TIMER);
  const now = store.clock.getNow();
  const isSameSession = timer?.workMin === workMin && timer.breakMin === breakMin;
  deviceValues.setValue(FOCUS_TIMER, {
    sessionId: isSameSession ? timer.sessionId : store.generateId(),
    startedAt: isSameSession ? timer.startedAt : formatTimestamp(now),
    cycleNumber: isSameSession ? timer.cycleNumber + 1 : 1,
    workMin,
    breakMin,
    isPaused: false,
    elapsedMs: 0,
    measuredAt: now,
  });
}

export function setFocusPaused({ store, deviceValues }: FocusStores, isPaused: boolean): void {
  const timer = deviceValues.getValue(FOCUS_TIMER);
  if (!timer) return;
  deviceValues.setValue(FOCUS_TIMER, setTimerPaused(timer, isPaused, store.clock.getNow()));
}

export function endFocusSession(stores: FocusStores): void {
  logFocusCycle(stores);
  stores.deviceValues.setValue(FOCUS_TIMER, null);
}

export function deleteFocusSession(store: AccountStore, session: FocusSession): void {
  store.writeRows([buildDeletion("focusSessions", session, store.clock.getNow())]);
}

export function restoreFocusSession(store: AccountStore, { id, startedAt }: FocusSession): void {
  const session = requireRow(store.getState().focusSessions.readMonth(getMonth(startedAt)), id);
  store.writeRows([buildUpdate("focusSessions", session, { deletedAt: null })]);
}

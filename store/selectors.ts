import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { ClockSnapshot } from "@/lib/format-time";
import { deriveInsights, summarizeHistory } from "@/lib/insights";
import { getLocalDate } from "@/lib/local-time";
import { describeLock, describeManualLock } from "@/lib/lock-description";
import { getShieldStatus, getTodayRanges } from "@/lib/lock-state";
import {
  DEFAULT_RECORDS,
  type LockRecords,
  type LockSelection,
  type Schedule,
  type Settings,
} from "@/lib/records";

import type { StoreState } from "./create-store";

/** Memoize on this object, not on `nowMs`: a cache entry keyed by a number is not collected. */
export function selectClock(state: StoreState): ClockSnapshot {
  return state.status.clock;
}

export function selectSettings(state: StoreState): Settings {
  return state.records.settings;
}

export function selectSchedules(state: StoreState): Schedule[] {
  return state.records.schedules;
}

export function selectLockSelection(state: StoreState): LockSelection | null {
  return state.records.selection;
}

/** True when every key was read and none exists. */
export function selectIsFirstRun({ records, status }: StoreState): boolean {
  return (
    status.unreadNames.length === 0 && shallowEqual(records, DEFAULT_RECORDS)
  );
}

export function selectIsSitRunning(state: StoreState): boolean {
  return state.sit.state?.outcome === null;
}

const selectLockRecords = createSelector(
  [
    selectLockSelection,
    selectSchedules,
    selectSettings,
    (state: StoreState) => state.records.grant,
  ],
  (selection, schedules, settings, grant): LockRecords => ({
    selection,
    schedules,
    settings,
    grant,
  }),
);

export const selectShieldStatus = createSelector(
  [selectLockRecords, selectClock],
  (records, { nowMs }) => getShieldStatus(records, nowMs),
);

export const selectManualLockDescription = createSelector(
  [selectLockRecords, selectClock],
  describeManualLock,
);

export const selectLockDescription = createSelector(
  [selectLockRecords, selectClock],
  describeLock,
);

export const selectTodayRanges = createSelector(
  [selectLockRecords, selectClock],
  (records, { nowMs }) => getTodayRanges(records, nowMs),
);

/** Depends on the sits alone, so a clock tick does not traverse the history. */
export const selectHistorySummary = createSelector(
  [(state: StoreState) => state.records.sits],
  summarizeHistory,
);

const selectTodayDate = createSelector([selectClock], ({ nowMs }) =>
  getLocalDate(nowMs),
);

export const selectInsights = createSelector(
  [selectHistorySummary, selectTodayDate],
  deriveInsights,
);

/** The ended sit and its result, or null until both exist. */
export const selectSitSummary = createSelector(
  [
    (state: StoreState) => state.sit.state,
    (state: StoreState) => state.sit.result,
  ],
  (sit, result) => (sit && result ? { sit, result } : null),
);

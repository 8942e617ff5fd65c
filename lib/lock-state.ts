import { MANUAL_LOCK_MS } from "@/constants/limits";
import { MS_PER_MINUTE } from "@/constants/time";

import { getActiveGrant } from "./grant";
import { getMinuteOfWeek } from "./local-time";
import {
  findNextTransition,
  getDayRanges,
  isScheduledAt,
  mergeSchedules,
  type MinuteRange,
} from "./locked-week";
import type { LockRecords } from "./records";
import { getSelectionData } from "./selection";

/** `until` is in epoch milliseconds. A lock's end needs a search, which `findLockEndMs` does. */
export type LockState =
  | { status: "unlocked"; reason: "grant"; until: number }
  | { status: "locked"; reason: "manual" | "schedule" }
  | { status: "idle"; reason: "none" };

/** The lock status, preceded by the two conditions in which nothing can be shielded. */
export type ShieldStatus =
  "unauthorized" | "emptySelection" | LockState["status"];

/** Returns the end of the manual lock in epoch milliseconds, or null if none is in force. */
export function getManualLockEndMs(
  { settings }: LockRecords,
  nowMs: number,
): number | null {
  if (settings.manualLockUntil === null) return null;
  const endMs = Date.parse(settings.manualLockUntil);
  return nowMs < endMs ? endMs : null;
}

/** Applies the precedence: an active grant, then a manual lock or a schedule, then idle. */
export function deriveLockState(
  records: LockRecords,
  nowMs: number,
): LockState {
  const grant = getActiveGrant(records.grant, nowMs);
  if (grant)
    return {
      status: "unlocked",
      reason: "grant",
      until: Date.parse(grant.endsAt),
    };
  if (getManualLockEndMs(records, nowMs) !== null)
    return { status: "locked", reason: "manual" };
  if (isScheduledAt(mergeSchedules(records.schedules), nowMs))
    return { status: "locked", reason: "schedule" };
  return { status: "idle", reason: "none" };
}

/** Returns the end of the unbroken locked stretch that contains `nowMs`, or null if it has none. */
export function findLockEndMs(
  records: LockRecords,
  nowMs: number,
): number | null {
  const week = mergeSchedules(records.schedules);
  const fromMs = getManualLockEndMs(records, nowMs) ?? nowMs;
  return isScheduledAt(week, fromMs)
    ? findNextTransition(week, fromMs)
    : fromMs;
}

export function getShieldStatus(
  records: LockRecords,
  nowMs: number,
): ShieldStatus {
  if (records.settings.authStatus !== "approved") return "unauthorized";
  if (getSelectionData(records.selection) === null) return "emptySelection";
  return deriveLockState(records, nowMs).status;
}

/** Returns false if no lock can take effect in `status`. */
export function canShield(status: ShieldStatus): boolean {
  return status !== "unauthorized" && status !== "emptySelection";
}

/** Returns today's locked ranges, counted from midnight. A manual lock may overlap the others. */
export function getTodayRanges(
  records: LockRecords,
  nowMs: number,
): MinuteRange[] {
  const ranges = mergeSchedules(records.schedules);
  const manualEndMs = getManualLockEndMs(records, nowMs);
  if (manualEndMs !== null) {
    const endMinute =
      getMinuteOfWeek(nowMs) + countMinutesLeft(manualEndMs, nowMs);
    ranges.push({
      startMinute: endMinute - MANUAL_LOCK_MS / MS_PER_MINUTE,
      endMinute,
    });
  }
  return getDayRanges(ranges, nowMs);
}

/** Returns the minutes from `nowMs` to `endMs`, rounded up. */
export function countMinutesLeft(endMs: number, nowMs: number): number {
  return Math.ceil((endMs - nowMs) / MS_PER_MINUTE);
}

/**
 * Returns the next instant at which the lock state or its display can change: the
 * next whole minute on the wall clock, or on the countdown to a deadline.
 */
export function getNextRefreshMs(
  { grant, settings }: LockRecords,
  nowMs: number,
): number {
  const nextMinuteMs = nowMs - (nowMs % MS_PER_MINUTE) + MS_PER_MINUTE;
  const countdownStepsMs = [grant?.endsAt, settings.manualLockUntil]
    .flatMap((deadline) => (deadline ? Date.parse(deadline) : []))
    .filter((endMs) => endMs > nowMs)
    .map(
      (endMs) => endMs - (countMinutesLeft(endMs, nowMs) - 1) * MS_PER_MINUTE,
    );
  return Math.min(nextMinuteMs, ...countdownStepsMs);
}

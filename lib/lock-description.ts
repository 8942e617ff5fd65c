import {
  type ClockSnapshot,
  formatDeadline,
  formatUpcomingTime,
} from "./format-time";
import {
  countMinutesLeft,
  deriveLockState,
  findLockEndMs,
  getManualLockEndMs,
  getShieldStatus,
} from "./lock-state";
import {
  findNextTransition,
  isScheduledAt,
  mergeSchedules,
} from "./locked-week";
import type { LockRecords, Schedule } from "./records";
import { describeSelection } from "./selection";

/** The text of Home's status card. */
export interface LockDescription {
  label: string;
  heading: string;
  /** Completes `heading`, as in "Locked until" and "17:00". */
  value?: string;
  detail: string;
}

function describeNextLock(
  schedules: Schedule[],
  fromMs: number,
  clock: ClockSnapshot,
): string {
  const nextLockMs = findNextTransition(mergeSchedules(schedules), fromMs);
  if (nextLockMs !== null)
    return `Next lock ${formatUpcomingTime(nextLockMs, clock)}`;
  return schedules.length > 0
    ? "Your schedules are switched off."
    : "A schedule decides when your apps lock.";
}

function getActiveScheduleNames(schedules: Schedule[], nowMs: number): string {
  return schedules
    .filter((schedule) => isScheduledAt(mergeSchedules([schedule]), nowMs))
    .map((schedule) => schedule.name)
    .join(" · ");
}

function describeLockState(
  records: LockRecords,
  clock: ClockSnapshot,
): LockDescription {
  const { schedules, selection } = records;
  const state = deriveLockState(records, clock.nowMs);
  switch (state.status) {
    case "unlocked": {
      const { until } = state;
      return {
        label: "Open",
        heading: "Unlocked for",
        value: `${countMinutesLeft(until, clock.nowMs)} min`,
        detail:
          deriveLockState(records, until).status === "locked"
            ? `Locks again at ${formatDeadline(until, clock)}`
            : describeNextLock(schedules, until, clock),
      };
    }
    case "locked": {
      const until = findLockEndMs(records, clock.nowMs);
      return {
        label:
          state.reason === "manual"
            ? "Manual lock"
            : getActiveScheduleNames(schedules, clock.nowMs),
        heading: until === null ? "Locked" : "Locked until",
        value: until === null ? undefined : formatDeadline(until, clock),
        detail: describeSelection(selection),
      };
    }
    case "idle":
      return {
        label: describeSelection(selection),
        heading: "Not locked now",
        detail: describeNextLock(schedules, clock.nowMs, clock),
      };
  }
}

export function describeLock(
  records: LockRecords,
  clock: ClockSnapshot,
): LockDescription {
  switch (getShieldStatus(records, clock.nowMs)) {
    case "unauthorized":
      return {
        label: "Screen Time",
        heading: "Locking is off",
        detail:
          "Doorsill needs Screen Time access to lock apps. You can still sit.",
      };
    case "emptySelection":
      return {
        label: "Nothing chosen",
        heading: "Add apps to lock",
        detail: "Start with the ones you open without thinking.",
      };
    default:
      return describeLockState(records, clock);
  }
}

/** Says when the manual lock ends, or why it cannot start. */
export function describeManualLock(
  records: LockRecords,
  clock: ClockSnapshot,
): string {
  const status = getShieldStatus(records, clock.nowMs);
  if (status === "unauthorized") return "Locking is off. Re-enable it on Home.";
  if (status === "emptySelection") return "Add apps to your lock list first.";
  const endMs = getManualLockEndMs(records, clock.nowMs);
  return endMs === null
    ? "Whatever the schedule"
    : `On until ${formatDeadline(endMs, clock)}`;
}

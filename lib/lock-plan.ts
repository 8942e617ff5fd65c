import dayjs from "dayjs";

import { MAX_CLOCK_SKEW_MS, MIN_ACTIVITY_MINUTES } from "@/constants/limits";
import {
  MINUTES_PER_DAY,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from "@/constants/time";

import { countMinutesBetween, splitMinuteOfDay } from "./local-time";
import {
  listTransitionMinutes,
  mergeSchedules,
  type MinuteRange,
} from "./locked-week";
import type { Schedule } from "./records";

/** Gregorian date components. `year`, `month` and `day` are all present or all absent. */
export interface ActivityTime {
  year?: number;
  month?: number;
  day?: number;
  hour: number;
  minute: number;
  second: number;
}

/** A Device Activity interval. Its only purpose is to wake the monitor extension. */
export interface PlanActivity {
  name: string;
  start: ActivityTime;
  end: ActivityTime;
  repeats: boolean;
  /** Whether `start` and `end` are in UTC instead of the device's time zone. */
  isUtc: boolean;
}

/** Forces the lock state from `fromMs` until `untilMs`, in milliseconds since the Unix epoch. */
interface LockOverride {
  fromMs: number;
  untilMs: number;
  locked: boolean;
}

/** Everything the monitor extension needs to set the shields while the app is closed. */
export interface LockPlan {
  selectionData: string | null;
  lockedRanges: MinuteRange[];
  /** In order of precedence. The first override in force outranks `lockedRanges`. */
  overrides: LockOverride[];
  activities: PlanActivity[];
}

const FALLBACK_DELAY_MS = 2 * MS_PER_MINUTE;
/** A time-only interval wraps at 24 hours, which a deadline reaches if the clock is set back. */
const MAX_TIME_ONLY_DURATION_MS = 12 * MS_PER_HOUR;
/** Exceeds the longest override (one hour) plus one repeated hour. */
const OFFSET_CHANGE_MARGIN_MS = 3 * MS_PER_HOUR;

/** Covers the whole day, so the first device use after any transition fires a callback. */
function createDailyActivities(week: MinuteRange[]): PlanActivity[] {
  const times = [
    ...new Set(
      listTransitionMinutes(week).map((minute) => minute % MINUTES_PER_DAY),
    ),
  ];
  const oppositeTimes = times.map(
    (minute) => (minute + MINUTES_PER_DAY / 2) % MINUTES_PER_DAY,
  );
  const startMinutes =
    times.length === 1 ? [...times, ...oppositeTimes] : times;

  return startMinutes.map((startMinute, index) => {
    const gaps = startMinutes
      .filter((minute) => minute !== startMinute)
      .map((minute) => countMinutesBetween(startMinute, minute));
    const durationMinutes = Math.max(Math.min(...gaps), MIN_ACTIVITY_MINUTES);
    const endMinute = (startMinute + durationMinutes) % MINUTES_PER_DAY;
    return {
      name: `daily-${index}`,
      start: { ...splitMinuteOfDay(startMinute), second: 0 },
      end: { ...splitMinuteOfDay(endMinute), second: 0 },
      repeats: true,
      isUtc: false,
    };
  });
}

function getDateComponents(timeMs: number, isUtc: boolean): ActivityTime {
  const offsetMs = isUtc ? 0 : dayjs(timeMs).utcOffset() * MS_PER_MINUTE;
  const date = new Date(timeMs + offsetMs);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

function getTimeComponents(timeMs: number, isUtc: boolean): ActivityTime {
  const { hour, minute, second } = getDateComponents(timeMs, isUtc);
  return { hour, minute, second };
}

/** Creates one activity that ends at `deadlineMs`, and a fallback that starts after it. */
function createDeadlineActivities(
  name: string,
  deadlineMs: number,
  nowMs: number,
): PlanActivity[] {
  // Near a daylight saving change, a local time can denote two instants or none.
  const isUtc =
    dayjs(deadlineMs - OFFSET_CHANGE_MARGIN_MS).utcOffset() !==
    dayjs(deadlineMs + OFFSET_CHANGE_MARGIN_MS).utcOffset();
  // The interval must contain nowMs: iOS reports its end only if the device was used in it.
  const durationMs = Math.max(
    deadlineMs - nowMs,
    MIN_ACTIVITY_MINUTES * MS_PER_MINUTE,
  );
  const startMs = deadlineMs - Math.min(durationMs, MAX_TIME_ONLY_DURATION_MS);
  const fallbackStartMs = deadlineMs + FALLBACK_DELAY_MS;
  return [
    {
      name: `${name}-deadline`,
      start: getTimeComponents(startMs, isUtc),
      end: getTimeComponents(deadlineMs, isUtc),
      repeats: false,
      isUtc,
    },
    {
      name: `${name}-fallback`,
      start: getDateComponents(fallbackStartMs, isUtc),
      end: getDateComponents(fallbackStartMs + MS_PER_DAY, isUtc),
      repeats: false,
      isUtc,
    },
  ];
}

export interface LockPlanInput {
  schedules: Schedule[];
  grantEndsAt: string | null;
  manualLockUntil: string | null;
  selectionData: string | null;
}

/** Compiles the lock rules into a plan. Deadlines at or before `nowMs` are omitted. */
export function compileLockPlan(input: LockPlanInput, nowMs: number): LockPlan {
  const lockedRanges = mergeSchedules(input.schedules);
  const activities = createDailyActivities(lockedRanges);
  const overrides: LockOverride[] = [];

  for (const { name, fromMs, deadline, locked } of [
    // Setting the clock back ends a grant, but not a manual lock.
    {
      name: "grant",
      fromMs: nowMs - MAX_CLOCK_SKEW_MS,
      deadline: input.grantEndsAt,
      locked: false,
    },
    {
      name: "manual",
      fromMs: 0,
      deadline: input.manualLockUntil,
      locked: true,
    },
  ]) {
    const untilMs = deadline === null ? nowMs : Date.parse(deadline);
    if (untilMs <= nowMs) continue;
    overrides.push({ fromMs, untilMs, locked });
    activities.push(...createDeadlineActivities(name, untilMs, nowMs));
  }
  return {
    selectionData: input.selectionData,
    lockedRanges,
    overrides,
    activities,
  };
}

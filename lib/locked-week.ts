import {
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  MS_PER_MINUTE,
} from "@/constants/time";

import {
  countMinutesBetween,
  getMinuteOfDay,
  getMinuteOfWeek,
} from "./local-time";
import type { Schedule } from "./records";

/** A half-open range of wall-clock minutes: `startMinute <= minute < endMinute`. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** UTC offsets change only on a quarter hour. */
const OFFSET_STEP_MINUTES = 15;

function expandSchedule(schedule: Schedule): MinuteRange[] {
  const durationMinutes = countMinutesBetween(
    schedule.startMinute,
    schedule.endMinute,
  );
  return schedule.days.flatMap((day) => {
    const startMinute = (day - 1) * MINUTES_PER_DAY + schedule.startMinute;
    const endMinute = startMinute + durationMinutes;
    if (endMinute <= MINUTES_PER_WEEK) return [{ startMinute, endMinute }];
    return [
      { startMinute, endMinute: MINUTES_PER_WEEK },
      { startMinute: 0, endMinute: endMinute - MINUTES_PER_WEEK },
    ];
  });
}

/** Merges the enabled schedules into sorted, disjoint ranges counted from Monday 00:00. */
export function mergeSchedules(schedules: Schedule[]): MinuteRange[] {
  const ranges = schedules
    .filter((schedule) => schedule.enabled)
    .flatMap(expandSchedule)
    .sort((left, right) => left.startMinute - right.startMinute);

  const merged: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = merged.at(-1);
    if (previous && range.startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, range.endMinute);
    } else {
      merged.push(range);
    }
  }
  return merged;
}

function containsMinute(week: MinuteRange[], minute: number): boolean {
  return week.some(
    (range) => range.startMinute <= minute && minute < range.endMinute,
  );
}

export function isScheduledAt(week: MinuteRange[], timeMs: number): boolean {
  return containsMinute(week, getMinuteOfWeek(timeMs));
}

/** Lists the minutes of the week at which `week` changes between locked and open. */
export function listTransitionMinutes(week: MinuteRange[]): number[] {
  const boundaries = week.flatMap((range) => [
    range.startMinute,
    range.endMinute % MINUTES_PER_WEEK,
  ]);
  const wrapsAround =
    containsMinute(week, 0) && containsMinute(week, MINUTES_PER_WEEK - 1);
  return wrapsAround ? boundaries.filter((minute) => minute !== 0) : boundaries;
}

/**
 * Returns the first instant after `fromMs` at which `week` changes state, or null
 * if it never does. The search stops at each quarter hour as well as each
 * transition, so it follows the wall clock through daylight saving changes.
 */
export function findNextTransition(
  week: MinuteRange[],
  fromMs: number,
): number | null {
  const transitionMinutes = listTransitionMinutes(week);
  if (transitionMinutes.length === 0) return null;

  let timeMs = fromMs - (fromMs % MS_PER_MINUTE);
  let minute = getMinuteOfWeek(timeMs);
  const wasScheduled = containsMinute(week, minute);
  while (containsMinute(week, minute) === wasScheduled) {
    const nextQuarterHour =
      minute - (minute % OFFSET_STEP_MINUTES) + OFFSET_STEP_MINUTES;
    const nextTransition =
      transitionMinutes.find((candidate) => candidate > minute) ?? Infinity;
    timeMs +=
      (Math.min(nextQuarterHour, nextTransition) - minute) * MS_PER_MINUTE;
    minute = getMinuteOfWeek(timeMs);
  }
  return timeMs;
}

/** Returns the locked ranges of the local day containing `timeMs`, counted from midnight. */
export function getDayRanges(
  week: MinuteRange[],
  timeMs: number,
): MinuteRange[] {
  const dayStartMinute = getMinuteOfWeek(timeMs) - getMinuteOfDay(timeMs);
  return week
    .map((range) => ({
      startMinute: Math.max(range.startMinute - dayStartMinute, 0),
      endMinute: Math.min(range.endMinute - dayStartMinute, MINUTES_PER_DAY),
    }))
    .filter((range) => range.startMinute < range.endMinute);
}

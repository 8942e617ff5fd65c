import * as fc from "fast-check";

import type { Schedule } from "@/lib/records";

import { buildSchedule, EVERY_DAY } from "./records";

function isScheduleActive(
  { days, startMinute, endMinute }: Schedule,
  now: Date,
) {
  const minute = now.getHours() * 60 + now.getMinutes();
  const today = now.getDay() || 7;
  const yesterday = today - 1 || 7;
  if (startMinute < endMinute)
    return days.includes(today) && startMinute <= minute && minute < endMinute;
  return (
    (days.includes(today) && minute >= startMinute) ||
    (days.includes(yesterday) && minute < endMinute)
  );
}

/** The lock rules, written without the merged week or the lock plan. */
export function isLockExpected(
  schedules: Schedule[],
  grantEndsAt: string | null,
  manualLockUntil: string | null,
  nowMs: number,
) {
  if (grantEndsAt !== null && nowMs < Date.parse(grantEndsAt)) return false;
  if (manualLockUntil !== null && nowMs < Date.parse(manualLockUntil))
    return true;
  return schedules.some(
    (schedule) =>
      schedule.enabled && isScheduleActive(schedule, new Date(nowMs)),
  );
}

/** Includes one-minute, short, whole-hour (and so touching) and overnight schedules. */
export const scheduleArbitrary = fc
  .record({
    days: fc.subarray(EVERY_DAY, { minLength: 1 }),
    startMinute: fc.oneof(
      fc.nat(1439),
      fc.nat(23).map((hour) => hour * 60),
    ),
    durationMinutes: fc.oneof(
      fc.constantFrom(1, 14, 15, 60, 720, 1439),
      fc.integer({ min: 1, max: 1439 }),
    ),
    enabled: fc.constantFrom(true, true, true, false),
  })
  .map(({ durationMinutes, ...fields }) => ({
    ...buildSchedule(),
    ...fields,
    endMinute: (fields.startMinute + durationMinutes) % 1440,
  }));

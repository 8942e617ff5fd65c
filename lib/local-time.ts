import dayjs from "dayjs";

import {
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from "@/constants/time";

/** Formats `timeMs` as ISO 8601 with the local UTC offset, truncated to seconds. */
export function formatTimestamp(timeMs: number): string {
  return dayjs(timeMs).format("YYYY-MM-DDTHH:mm:ssZ");
}

/** Returns the local date of `timeMs` as YYYY-MM-DD. */
export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format("YYYY-MM-DD");
}

/** Returns the wall-clock minutes from Monday 00:00 to `timeMs`. */
export function getMinuteOfWeek(timeMs: number): number {
  const time = dayjs(timeMs);
  const daysSinceMonday = (time.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return (
    daysSinceMonday * MINUTES_PER_DAY +
    time.hour() * MINUTES_PER_HOUR +
    time.minute()
  );
}

/** Returns the wall-clock minutes from midnight to `timeMs`. */
export function getMinuteOfDay(timeMs: number): number {
  return getMinuteOfWeek(timeMs) % MINUTES_PER_DAY;
}

/** Returns the minutes from `startMinute` to the next `endMinute`, wrapping at midnight. */
export function countMinutesBetween(
  startMinute: number,
  endMinute: number,
): number {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function splitMinuteOfDay(minuteOfDay: number): {
  hour: number;
  minute: number;
} {
  return {
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}

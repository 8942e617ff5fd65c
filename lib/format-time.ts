import dayjs from "dayjs";

import { DAYS_PER_WEEK, MS_PER_DAY } from "@/constants/time";

import { getMinuteOfDay, splitMinuteOfDay } from "./local-time";
import type { Schedule } from "./records";

/** The current time and the device's 12- or 24-hour setting. */
export interface ClockSnapshot {
  nowMs: number;
  uses24HourClock: boolean;
}

export const ISO_WEEKDAYS = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
].map((name, index) => ({ day: index + 1, name, shortName: name.slice(0, 3) }));

/** For example "17:00" or "5:00 PM". */
export function formatMinuteOfDay(
  minuteOfDay: number,
  uses24HourClock: boolean,
): string {
  const { hour, minute } = splitMinuteOfDay(minuteOfDay);
  const minuteText = String(minute).padStart(2, "0");
  if (uses24HourClock) return `${String(hour).padStart(2, "0")}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? "AM" : "PM"}`;
}

/** For example "17:00", or "Wed 17:00" when `timeMs` is 24 hours or more away. */
export function formatDeadline(timeMs: number, clock: ClockSnapshot): string {
  const time = formatMinuteOfDay(getMinuteOfDay(timeMs), clock.uses24HourClock);
  return timeMs - clock.nowMs < MS_PER_DAY
    ? time
    : `${dayjs(timeMs).format("ddd")} ${time}`;
}

/** For example "at 22:00", "tomorrow at 09:00" or "Monday at 09:00". */
export function formatUpcomingTime(
  timeMs: number,
  clock: ClockSnapshot,
): string {
  const time = `at ${formatMinuteOfDay(getMinuteOfDay(timeMs), clock.uses24HourClock)}`;
  const today = dayjs(clock.nowMs);
  if (today.isSame(timeMs, "day")) return time;
  if (today.add(1, "day").isSame(timeMs, "day")) return `tomorrow ${time}`;
  return `${dayjs(timeMs).format("dddd")} ${time}`;
}

/** For example "Every day", "Mon–Fri" or "Mon, Wed–Fri". */
export function formatDays(days: number[]): string {
  if (new Set(days).size === DAYS_PER_WEEK) return "Every day";
  const runs: string[][] = [];
  for (const { day, shortName } of ISO_WEEKDAYS) {
    if (!days.includes(day)) continue;
    if (days.includes(day - 1)) runs.at(-1)?.push(shortName);
    else runs.push([shortName]);
  }
  return runs
    .flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run))
    .join(", ");
}

/** For example "Mon–Fri · 09:00–17:00". */
export function describeSchedule(
  schedule: Schedule,
  uses24HourClock: boolean,
): string {
  const start = formatMinuteOfDay(schedule.startMinute, uses24HourClock);
  const end = formatMinuteOfDay(schedule.endMinute, uses24HourClock);
  return `${formatDays(schedule.days)} · ${start}–${end}`;
}

import * as v from "valibot";

import { MAX_SCHEDULE_TIMES } from "@/constants/limits";
import { MINUTES_PER_HOUR } from "@/constants/time";

import { LimitError } from "./errors";
import { formatTimestamp } from "./local-time";
import { type Schedule, scheduleSchema } from "./records";

export type ScheduleErrors = Partial<Record<keyof Schedule, string>>;

/** Creates the editor's initial value: unnamed, Monday to Friday, 09:00 to 17:00. */
export function createScheduleDraft(id: string, nowMs: number): Schedule {
  return {
    id,
    name: "",
    days: [1, 2, 3, 4, 5],
    startMinute: 9 * MINUTES_PER_HOUR,
    endMinute: 17 * MINUTES_PER_HOUR,
    enabled: true,
    createdAt: formatTimestamp(nowMs),
    updatedAt: formatTimestamp(nowMs),
  };
}

/** Returns one message for each invalid field of `draft`. */
export function validateSchedule(draft: Schedule): ScheduleErrors {
  const { issues = [] } = v.safeParse(scheduleSchema, draft);
  return Object.fromEntries(
    issues.map((issue) => [v.getDotPath(issue), issue.message]),
  );
}

/** Counts disabled schedules too, so that enabling one later can never exceed the limit. */
export function assertSchedulesWithinLimit(schedules: Schedule[]): void {
  const times = new Set(
    schedules.flatMap(({ startMinute, endMinute }) => [startMinute, endMinute]),
  );
  if (times.size > MAX_SCHEDULE_TIMES) {
    throw new LimitError(
      `Screen Time allows ${MAX_SCHEDULE_TIMES} different start and end times across all schedules, and this would make ${times.size}. Reuse a time from another schedule, or delete one.`,
    );
  }
}

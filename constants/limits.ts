import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./time";

/** Inclusive bounds of an integer value. */
export interface IntegerRange {
  min: number;
  max: number;
}

export const SIT_MINUTES_RANGE = { min: 1, max: 30 } as const;
export const BREATH_TARGET_RANGE = { min: 5, max: 50 } as const;
export const UNLOCK_MINUTES_RANGE = { min: 5, max: 60 } as const;
export const MAX_SCHEDULE_NAME_LENGTH = 30;

/** iOS shields nothing once one kind of token exceeds this count. */
export const MAX_TOKENS_PER_KIND = 50;
/** iOS allows 20 activities. A grant and a manual lock reserve two each. */
export const MAX_SCHEDULE_TIMES = 16;
/** iOS rejects a shorter activity. */
export const MIN_ACTIVITY_MINUTES = 15;

/** A grant that starts further in the future than this implies that the clock was set back. */
export const MAX_CLOCK_SKEW_MS = MS_PER_MINUTE;
export const MANUAL_LOCK_MS = MS_PER_HOUR;
export const MIN_BREATH_SIT_MS = 30 * MS_PER_SECOND;
export const MAX_ABSENCE_MS = 10 * MS_PER_SECOND;
export const BREATH_TIMEOUT_MS = 5 * MS_PER_MINUTE;
export const MAX_UNLOCK_REQUEST_AGE_MS = 2 * MS_PER_MINUTE;
export const CHART_DAY_COUNT = 14;
export const BOWL_DURATION_SECONDS = 13;

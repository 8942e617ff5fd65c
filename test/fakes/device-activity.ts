/** A model of Apple's documented rules for Device Activity intervals. */
import { MS_PER_DAY, MS_PER_MINUTE } from "@/constants/time";
import { CodedError } from "@/lib/errors";
import type { ActivityTime, PlanActivity } from "@/lib/lock-plan";

/** Times are wall-clock readings in the activity's zone, encoded as UTC milliseconds. */
export interface MonitoredActivity {
  name: string;
  isUtc: boolean;
  repeats: boolean;
  firstStartMs: number;
  durationMs: number;
  /** The start of the interval in which the device was last used, if any. */
  runningStartMs: number | null;
}

const MIN_DURATION_MS = 15 * MS_PER_MINUTE;
const MAX_DURATION_MS = 7 * MS_PER_DAY;

function readWallClock(nowMs: number, isUtc: boolean): number {
  return isUtc
    ? nowMs
    : nowMs - new Date(nowMs).getTimezoneOffset() * MS_PER_MINUTE;
}

function encodeTime({
  year = 1970,
  month = 1,
  day = 1,
  hour,
  minute,
  second,
}: ActivityTime): number {
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

/** Resolves `activity` to its current or next interval. Throws where iOS would. */
export function startActivity(
  { name, start, end, repeats, isUtc }: PlanActivity,
  nowMs: number,
): MonitoredActivity {
  let firstStartMs = encodeTime(start);
  let durationMs = encodeTime(end) - firstStartMs;
  if (start.year === undefined && end.year === undefined) {
    durationMs = (durationMs + MS_PER_DAY) % MS_PER_DAY;
    const endedCount =
      Math.floor(
        (readWallClock(nowMs, isUtc) - firstStartMs - durationMs) / MS_PER_DAY,
      ) + 1;
    firstStartMs += endedCount * MS_PER_DAY;
  }
  if (durationMs < MIN_DURATION_MS || durationMs > MAX_DURATION_MS) {
    throw new CodedError(
      "ERR_MONITORING_FAILED",
      `Activity ${name} has durationMs ${durationMs}.`,
    );
  }
  return {
    name,
    isUtc,
    repeats,
    firstStartMs,
    durationMs,
    runningStartMs: null,
  };
}

/** Returns the start of the interval of `activity` that contains `nowMs`, or null. */
export function findRunningInterval(
  activity: MonitoredActivity,
  nowMs: number,
): number | null {
  const wallMs = readWallClock(nowMs, activity.isUtc);
  const dayCount = activity.repeats
    ? Math.floor((wallMs - activity.firstStartMs) / MS_PER_DAY)
    : 0;
  const startMs = activity.firstStartMs + dayCount * MS_PER_DAY;
  return startMs <= wallMs && wallMs < startMs + activity.durationMs
    ? startMs
    : null;
}

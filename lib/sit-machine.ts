import {
  BREATH_TIMEOUT_MS,
  MAX_ABSENCE_MS,
  MIN_BREATH_SIT_MS,
} from "@/constants/limits";
import {
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from "@/constants/time";

import { formatTimestamp } from "./local-time";
import type { PracticeMode, Sit, SitPurpose } from "./records";

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export interface SitOptions {
  purpose: SitPurpose;
  mode: PracticeMode;
  /** Minutes in timed mode, breaths in breath mode. */
  target: number;
}

type AbsenceCause = "background" | "interruption";

type SitOutcome = "completed" | "endedEarly" | "breathTimeout" | AbsenceCause;

export type SitEvent =
  | { type: "tick" | "breath" | "endEarly" }
  | { type: "leave" | "return"; cause: AbsenceCause };

interface Absence {
  start: ClockReading;
  /** The absence ends when this list becomes empty. */
  causes: AbsenceCause[];
}

export interface SitState extends SitOptions {
  id: string;
  startedAt: string;
  /** Monotonic time counted so far. Excludes absences. */
  elapsedMs: number;
  /** The reading up to which `elapsedMs` is counted. */
  lastReading: ClockReading;
  breathsCounted: number;
  /** The value of `elapsedMs` at the latest breath. */
  lastBreathMs: number;
  absence: Absence | null;
  /** Null while the sit is running. */
  outcome: SitOutcome | null;
}

export function createSitState(
  id: string,
  options: SitOptions,
  reading: ClockReading,
): SitState {
  return {
    ...options,
    id,
    startedAt: formatTimestamp(reading.wallMs),
    elapsedMs: 0,
    lastReading: reading,
    breathsCounted: 0,
    lastBreathMs: 0,
    absence: null,
    outcome: null,
  };
}

/** Returns the `elapsedMs` at which `sit` ends without further input, and with what outcome. */
function getDeadline(sit: SitState): {
  elapsedMs: number;
  outcome: SitOutcome;
} {
  if (sit.mode === "timed")
    return { elapsedMs: sit.target * MS_PER_MINUTE, outcome: "completed" };
  if (sit.breathsCounted < sit.target) {
    return {
      elapsedMs: sit.lastBreathMs + BREATH_TIMEOUT_MS,
      outcome: "breathTimeout",
    };
  }
  return {
    elapsedMs: Math.max(sit.lastBreathMs, MIN_BREATH_SIT_MS),
    outcome: "completed",
  };
}

function applyDeadline(sit: SitState): SitState {
  const deadline = getDeadline(sit);
  return sit.elapsedMs >= deadline.elapsedMs ? { ...sit, ...deadline } : sit;
}

function applyReading(sit: SitState, reading: ClockReading): SitState {
  if (sit.absence === null) {
    const elapsedMs =
      sit.elapsedMs + reading.monotonicMs - sit.lastReading.monotonicMs;
    return applyDeadline({ ...sit, elapsedMs, lastReading: reading });
  }
  // The monotonic clock may pause in device sleep, so use the longer of the two gaps.
  const { start, causes } = sit.absence;
  const absenceMs = Math.max(
    reading.wallMs - start.wallMs,
    reading.monotonicMs - start.monotonicMs,
  );
  if (absenceMs <= MAX_ABSENCE_MS) return { ...sit, lastReading: reading };
  const outcome = causes.includes("interruption")
    ? "interruption"
    : "background";
  return { ...sit, lastReading: start, outcome };
}

function applyEvent(sit: SitState, event: SitEvent): SitState {
  const { start, causes } = sit.absence ?? {
    start: sit.lastReading,
    causes: [],
  };
  switch (event.type) {
    case "tick":
      return sit;
    case "breath":
      if (sit.absence || sit.breathsCounted === sit.target) return sit;
      return applyDeadline({
        ...sit,
        breathsCounted: sit.breathsCounted + 1,
        lastBreathMs: sit.elapsedMs,
      });
    case "endEarly":
      return { ...sit, outcome: "endedEarly" };
    case "leave":
      return { ...sit, absence: { start, causes: [...causes, event.cause] } };
    case "return": {
      const remainingCauses = causes.filter((cause) => cause !== event.cause);
      return {
        ...sit,
        absence:
          remainingCauses.length > 0
            ? { start, causes: remainingCauses }
            : null,
      };
    }
  }
}

/** Advances `sit` to `reading`, then applies `event`. An ended sit never changes. */
export function reduceSit(
  sit: SitState,
  event: SitEvent,
  reading: ClockReading,
): SitState {
  if (sit.outcome) return sit;
  const advanced = applyReading(sit, reading);
  return advanced.outcome ? advanced : applyEvent(advanced, event);
}

/** Returns the seconds left in timed mode, rounded up, or the breaths left in breath mode. */
export function getRemainingCount(sit: SitState): number {
  if (sit.mode === "breath") return sit.target - sit.breathsCounted;
  return Math.ceil(
    (getDeadline(sit).elapsedMs - sit.elapsedMs) / MS_PER_SECOND,
  );
}

export function createSitRecord(sit: SitState): Sit {
  return {
    id: sit.id,
    purpose: sit.purpose,
    mode: sit.mode,
    startedAt: sit.startedAt,
    endedAt: formatTimestamp(sit.lastReading.wallMs),
    plannedSeconds:
      sit.mode === "timed" ? sit.target * SECONDS_PER_MINUTE : null,
    breathTarget: sit.mode === "breath" ? sit.target : null,
    breathsCounted: sit.breathsCounted,
    completedSeconds: Math.floor(sit.elapsedMs / MS_PER_SECOND),
    completed: sit.outcome === "completed",
  };
}

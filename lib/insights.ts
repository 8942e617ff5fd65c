import { CHART_DAY_COUNT } from "@/constants/limits";
import { MS_PER_DAY } from "@/constants/time";

import { countWholeMinutes } from "./format-quantity";
import type { Sit } from "./records";

const DATE_LENGTH = "YYYY-MM-DD".length;

export interface DayTotal {
  /** YYYY-MM-DD. */
  date: string;
  sitCount: number;
  seconds: number;
}

/** Consecutive days with a completed sit. `firstDay` counts days since the Unix epoch. */
interface Streak {
  firstDay: number;
  dayCount: number;
}

/** The part of the insights that does not depend on today's date. */
export interface HistorySummary {
  totalsByDate: Map<string, DayTotal>;
  /** Oldest first. */
  streaks: Streak[];
  totalSits: number;
  totalSeconds: number;
}

export interface Insights {
  currentStreak: number;
  longestStreak: number;
  totalSits: number;
  totalMinutes: number;
  today: DayTotal;
  /** Oldest first, ending with today. */
  chartDays: DayTotal[];
}

/** A bare date parses as UTC, so day arithmetic is unaffected by daylight saving. */
function parseEpochDay(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

function formatEpochDay(epochDay: number): string {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, DATE_LENGTH);
}

function findStreaks(dates: string[]): Streak[] {
  const streaks: Streak[] = [];
  let streak: Streak | undefined;
  for (const day of new Int32Array(dates.map(parseEpochDay)).sort()) {
    if (streak && day === streak.firstDay + streak.dayCount) {
      streak.dayCount += 1;
    } else {
      streak = { firstDay: day, dayCount: 1 };
      streaks.push(streak);
    }
  }
  return streaks;
}

/**
 * Totals the completed sits in one pass. `startedAt` keeps its UTC offset, so its
 * first ten characters are the local date where the sit took place.
 */
export function summarizeHistory(sits: Sit[]): HistorySummary {
  const totalsByDate = new Map<string, DayTotal>();
  let totalSits = 0;
  let totalSeconds = 0;
  for (const { completed, completedSeconds, startedAt } of sits) {
    if (!completed) continue;
    const date = startedAt.slice(0, DATE_LENGTH);
    const total = totalsByDate.get(date);
    if (total) {
      total.sitCount += 1;
      total.seconds += completedSeconds;
    } else {
      totalsByDate.set(date, { date, sitCount: 1, seconds: completedSeconds });
    }
    totalSits += 1;
    totalSeconds += completedSeconds;
  }
  return {
    totalsByDate,
    streaks: findStreaks([...totalsByDate.keys()]),
    totalSits,
    totalSeconds,
  };
}

/** Counts the streak that reaches `today` or the day before. Later days are not counted yet. */
function countCurrentStreak(streaks: Streak[], today: number): number {
  const streak = streaks.findLast(({ firstDay }) => firstDay <= today);
  if (!streak) return 0;
  const lastDay = Math.min(streak.firstDay + streak.dayCount - 1, today);
  return lastDay >= today - 1 ? lastDay - streak.firstDay + 1 : 0;
}

export function deriveInsights(
  summary: HistorySummary,
  todayDate: string,
): Insights {
  const today = parseEpochDay(todayDate);

  function getDayTotal(daysAgo: number): DayTotal {
    const date = formatEpochDay(today - daysAgo);
    return summary.totalsByDate.get(date) ?? { date, sitCount: 0, seconds: 0 };
  }

  return {
    currentStreak: countCurrentStreak(summary.streaks, today),
    longestStreak: summary.streaks.reduce(
      (max, { dayCount }) => Math.max(max, dayCount),
      0,
    ),
    totalSits: summary.totalSits,
    totalMinutes: countWholeMinutes(summary.totalSeconds),
    today: getDayTotal(0),
    chartDays: Array.from({ length: CHART_DAY_COUNT }, (_, daysAgo) =>
      getDayTotal(daysAgo),
    ).reverse(),
  };
}

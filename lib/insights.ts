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

/** The total of adjacent sits with one date. An unsorted history has several for a date. */
interface Subtotal extends DayTotal {
  epochDay: number;
}

/** Consecutive days with a completed sit, in days since the Unix epoch. */
interface Streak {
  firstDay: number;
  lastDay: number;
}

/** The part of the insights that does not depend on today's date. */
export interface HistorySummary {
  /** Oldest first. */
  subtotals: Subtotal[];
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

function findStreaks(subtotals: Subtotal[]): Streak[] {
  const streaks: Streak[] = [];
  let streak: Streak | undefined;
  for (const { epochDay } of subtotals) {
    if (streak && epochDay <= streak.lastDay + 1) {
      streak.lastDay = epochDay;
    } else {
      streak = { firstDay: epochDay, lastDay: epochDay };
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
  const subtotals: Subtotal[] = [];
  let subtotal: Subtotal | undefined;
  let totalSits = 0;
  let totalSeconds = 0;
  for (const { completed, completedSeconds, startedAt } of sits) {
    if (!completed) continue;
    if (!subtotal || !startedAt.startsWith(subtotal.date)) {
      const date = startedAt.slice(0, DATE_LENGTH);
      subtotal = {
        date,
        epochDay: parseEpochDay(date),
        sitCount: 0,
        seconds: 0,
      };
      subtotals.push(subtotal);
    }
    subtotal.sitCount += 1;
    subtotal.seconds += completedSeconds;
    totalSits += 1;
    totalSeconds += completedSeconds;
  }
  subtotals.sort((left, right) => left.epochDay - right.epochDay);
  return {
    subtotals,
    streaks: findStreaks(subtotals),
    totalSits,
    totalSeconds,
  };
}

/** Counts the streak that reaches `today` or the day before. Later days are not counted yet. */
function countCurrentStreak(streaks: Streak[], today: number): number {
  const streak = streaks.findLast(({ firstDay }) => firstDay <= today);
  if (!streak) return 0;
  const lastDay = Math.min(streak.lastDay, today);
  return lastDay >= today - 1 ? lastDay - streak.firstDay + 1 : 0;
}

export function deriveInsights(
  summary: HistorySummary,
  todayDate: string,
): Insights {
  const today = parseEpochDay(todayDate);
  const firstChartDay = today - CHART_DAY_COUNT + 1;
  const lastOlderIndex = summary.subtotals.findLastIndex(
    ({ epochDay }) => epochDay < firstChartDay,
  );
  const recentSubtotals = summary.subtotals.slice(lastOlderIndex + 1);

  function getDayTotal(daysAgo: number): DayTotal {
    const total = {
      date: formatEpochDay(today - daysAgo),
      sitCount: 0,
      seconds: 0,
    };
    for (const { date, sitCount, seconds } of recentSubtotals) {
      if (date !== total.date) continue;
      total.sitCount += sitCount;
      total.seconds += seconds;
    }
    return total;
  }

  return {
    currentStreak: countCurrentStreak(summary.streaks, today),
    longestStreak: summary.streaks.reduce(
      (max, { firstDay, lastDay }) => Math.max(max, lastDay - firstDay + 1),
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

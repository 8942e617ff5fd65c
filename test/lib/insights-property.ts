/** Compares the insights with a naive calculation around the time in argv, then prints that time in the local zone. */
import * as fc from "fast-check";
import { deepStrictEqual } from "node:assert";

import { deriveInsights, summarizeHistory } from "@/lib/insights";
import { formatTimestamp, getLocalDate } from "@/lib/local-time";
import { buildSit } from "@/test/support/records";

const dateFormat = new Intl.DateTimeFormat("sv-SE");
const centerMs = Date.parse(process.argv[2]);
const WINDOW_DAYS = 40;

const timeArbitrary = fc
  .oneof(
    fc.integer({ min: -180, max: 180 }),
    fc.noBias(fc.integer({ min: -12_000, max: 12_000 })),
  )
  .map((minutes) => centerMs + minutes * 60_000);
const entriesArbitrary = fc.array(
  fc.record({
    timeMs: timeArbitrary,
    seconds: fc.integer({ min: 30, max: 1800 }),
    completed: fc.boolean(),
  }),
  {
    maxLength: 100,
    size: "max",
  },
);

function sumSeconds(entries) {
  return entries.reduce((sum, entry) => sum + entry.seconds, 0);
}

/** Lists WINDOW_DAYS local dates, newest first, starting at `fromMs`. */
function listDatesBefore(fromMs: number) {
  const from = new Date(fromMs);
  return Array.from({ length: WINDOW_DAYS }, (_, daysAgo) =>
    dateFormat.format(
      new Date(
        from.getFullYear(),
        from.getMonth(),
        from.getDate() - daysAgo,
        12,
      ),
    ),
  );
}

function computeExpectedInsights(entries, nowMs: number) {
  const completed = entries
    .filter((entry) => entry.completed)
    .map((entry) => ({ ...entry, date: dateFormat.format(entry.timeMs) }));
  const getDayTotal = (date: string) => {
    const dayEntries = completed.filter((entry) => entry.date === date);
    return {
      date,
      sitCount: dayEntries.length,
      seconds: sumSeconds(dayEntries),
    };
  };
  const countLeadingDays = (days) =>
    days.findIndex((day) => day.sitCount === 0);
  const pastDays = listDatesBefore(nowMs).map(getDayTotal);
  const allDays = listDatesBefore(
    centerMs + (WINDOW_DAYS / 2) * 86_400_000,
  ).map(getDayTotal);
  return {
    currentStreak:
      countLeadingDays(pastDays) || countLeadingDays(pastDays.slice(1)),
    longestStreak: Math.max(
      ...allDays.map((_, index) => countLeadingDays(allDays.slice(index))),
    ),
    totalSits: completed.length,
    totalMinutes: Math.floor(sumSeconds(completed) / 60),
    today: pastDays[0],
    chartDays: pastDays.slice(0, 14).reverse(),
  };
}

fc.assert(
  fc.property(entriesArbitrary, timeArbitrary, (entries, nowMs) => {
    const sits = entries.map(({ timeMs, seconds, completed }) =>
      buildSit(formatTimestamp(timeMs), seconds, { completed }),
    );
    deepStrictEqual(
      deriveInsights(summarizeHistory(sits), getLocalDate(nowMs)),
      computeExpectedInsights(entries, nowMs),
    );
  }),
  { seed: 20270111, numRuns: 300 },
);
process.stdout.write(formatTimestamp(centerMs));

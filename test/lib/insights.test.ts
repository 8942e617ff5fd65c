import { execFileSync } from "node:child_process";

import { scaleBarHeights } from "@/lib/chart-scale";
import { deriveInsights, summarizeHistory } from "@/lib/insights";
import { buildSit, getTimestamp } from "@/test/support/records";

function getInsights(sits, todayDate: string) {
  return deriveInsights(summarizeHistory(sits), todayDate);
}

describe("one sit on Monday", () => {
  const sits = [buildSit(getTimestamp("07:00"))];

  test("is a streak of 1 through Tuesday", () => {
    expect(getInsights(sits, "2027-01-12").currentStreak).toBe(1);
  });

  test("is only the longest streak on Wednesday", () => {
    expect(getInsights(sits, "2027-01-13")).toMatchObject({
      currentStreak: 0,
      longestStreak: 1,
    });
  });
});

test("a sit across midnight belongs to the day on which it started", () => {
  const sits = [
    buildSit(getTimestamp("09:00", 10)),
    buildSit(getTimestamp("23:58"), 180, {
      endedAt: getTimestamp("00:01", 12),
    }),
  ];
  expect(getInsights(sits, "2027-01-12")).toMatchObject({
    currentStreak: 2,
    today: { sitCount: 0 },
  });
});

test("seconds are summed before they are rounded down", () => {
  const sits = ["07:00", "08:00", "09:00"].map((time) =>
    buildSit(getTimestamp(time), 50, { mode: "breath" }),
  );
  expect(getInsights(sits, "2027-01-11")).toMatchObject({
    totalSits: 3,
    totalMinutes: 2,
  });
});

test("sits from Los Angeles keep their streak in Tokyo", () => {
  const sits = ["11T06", "12T20", "13T20"].map((dayAndHour) =>
    buildSit(`2027-01-${dayAndHour}:00:00-08:00`),
  );
  expect(getInsights(sits, "2027-01-14").currentStreak).toBe(3);
});

describe("a sit from Tokyo that is dated after today in Honolulu", () => {
  const sits = [
    buildSit("2027-01-11T09:00:00+09:00"),
    buildSit("2027-01-12T09:00:00+09:00"),
  ];

  test("counts in the totals but not yet in the streak", () => {
    expect(getInsights(sits, "2027-01-11")).toMatchObject({
      totalSits: 2,
      currentStreak: 1,
    });
  });

  test("joins the streak after midnight", () => {
    expect(getInsights(sits, "2027-01-12").currentStreak).toBe(2);
  });
});

// Each time is that of a daylight saving change. The printed offset proves that the zone applied.
test.each([
  ["America/New_York", "2027-11-07T01:00:00-05:00"],
  ["America/Havana", "2027-03-14T01:00:00-04:00"],
  ["America/Santiago", "2027-04-03T23:00:00-04:00"],
  ["Australia/Adelaide", "2027-10-03T03:00:00+10:30"],
  ["Australia/Lord_Howe", "2027-04-04T01:30:00+10:30"],
])(
  "the insights equal a naive calculation on random histories in %s",
  (timeZone, centerTime) => {
    const output = execFileSync(
      process.execPath,
      ["--import", "tsx", "test/lib/insights-property.ts", centerTime],
      {
        env: { ...process.env, TZ: timeZone },
        encoding: "utf8",
      },
    );
    expect(output).toBe(centerTime);
  },
);

describe("bar heights", () => {
  test("are linear for ordinary days", () => {
    expect(scaleBarHeights([0, 300, 600, 1200])).toEqual([0, 0.25, 0.5, 1]);
  });

  test("show a single 30-second sit at a fifth of the chart", () => {
    expect(scaleBarHeights([0, 30])).toEqual([0, expect.closeTo(0.2)]);
  });

  test("keep 3-minute days readable beside a 300-minute day", () => {
    expect(scaleBarHeights([180, 18_000, 180])).toEqual([
      expect.closeTo(0.2),
      1,
      expect.closeTo(0.2),
    ]);
  });
});

import * as fc from "fast-check";

import { formatTimestamp } from "@/lib/local-time";
import { compileLockPlan } from "@/lib/lock-plan";
import { FakeScreenTime } from "@/test/fakes/fake-screen-time";
import { isLockExpected, scheduleArbitrary } from "@/test/support/lock-oracle";
import { buildSchedule, getTimeMs, getTimestamp } from "@/test/support/records";

const DAY_SECONDS = 86_400;
const NO_LOCKS = {
  schedules: [],
  grantEndsAt: null,
  manualLockUntil: null,
  selectionData: null,
};

const scenarioArbitrary = fc.record({
  schedules: fc.array(scheduleArbitrary, { maxLength: 8 }),
  // An ordinary week, and the hours before each daylight saving change.
  baseTime: fc.constantFrom(
    getTimestamp("00:00"),
    "2027-03-14T01:00:00-05:00",
    "2027-11-07T01:00:00-04:00",
  ),
  offsetSeconds: fc.oneof(fc.nat(7200), fc.nat(7 * DAY_SECONDS)),
  grantSeconds: fc.option(fc.integer({ min: 1, max: 3600 }), { freq: 2 }),
  manualLockSeconds: fc.option(fc.integer({ min: 1, max: 3600 }), { freq: 2 }),
  secondsBetweenUses: fc.array(
    fc.oneof(
      fc.nat(90),
      fc.nat(1200),
      fc.nat(6 * 3600),
      fc.nat(9 * DAY_SECONDS),
    ),
    { minLength: 60, maxLength: 60 },
  ),
});

// The fake rejects a plan with more than 20 activities, or with one under 15 minutes.
test("with the app closed, the shields equal the lock state at every device use", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    let nowMs = Date.parse(scenario.baseTime) + scenario.offsetSeconds * 1000;
    const [grantEndsAt, manualLockUntil] = [
      scenario.grantSeconds,
      scenario.manualLockSeconds,
    ].map((seconds) =>
      seconds === null ? null : formatTimestamp(nowMs + seconds * 1000),
    );
    const screenTime = new FakeScreenTime(() => nowMs);
    await screenTime.requestAuthorization();
    await screenTime.registerMonitors(
      scenario.schedules,
      grantEndsAt,
      manualLockUntil,
      '["Feed"]',
    );

    const mismatchTimes = [];
    for (const seconds of scenario.secondsBetweenUses) {
      nowMs += seconds * 1000;
      screenTime.simulateDeviceUse();
      const isShielded = screenTime.state.shieldedNames.includes("Feed");
      if (
        isShielded !==
        isLockExpected(scenario.schedules, grantEndsAt, manualLockUntil, nowMs)
      ) {
        mismatchTimes.push(formatTimestamp(nowMs));
      }
    }
    expect(mismatchTimes).toEqual([]);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 1500 });
});

test("16 schedule times, a grant and a manual lock use exactly 20 activity names", () => {
  const schedules = [1, 2, 3, 4, 5, 6, 7, 8].map((hour) =>
    buildSchedule(`0${hour}:00`, `0${hour}:01`),
  );
  const input = {
    ...NO_LOCKS,
    schedules,
    grantEndsAt: getTimestamp("10:05"),
    manualLockUntil: getTimestamp("11:00"),
  };
  const { activities } = compileLockPlan(input, getTimeMs("10:00"));
  expect(new Set(activities.map(({ name }) => name)).size).toBe(20);
});

test("a single transition time gets a second activity 12 hours later", () => {
  const schedules = [
    buildSchedule("09:00", "21:00", { days: [1] }),
    buildSchedule("21:00", "09:00", { days: [1] }),
  ];
  const { activities } = compileLockPlan(
    { ...NO_LOCKS, schedules },
    getTimeMs("10:00"),
  );
  expect(
    activities.map(({ start, end }) => `${start.hour}-${end.hour}`),
  ).toEqual(["9-21", "21-9"]);
});

test("a 5-minute grant gets a back-dated activity and a full-date fallback", () => {
  const { activities } = compileLockPlan(
    { ...NO_LOCKS, grantEndsAt: getTimestamp("10:08") },
    getTimeMs("10:03"),
  );
  expect(activities).toMatchObject([
    {
      start: { hour: 9, minute: 53 },
      end: { hour: 10, minute: 8 },
      isUtc: false,
    },
    {
      start: { day: 11, hour: 10, minute: 10 },
      end: { day: 12, hour: 10, minute: 10 },
      isUtc: false,
    },
  ]);
});

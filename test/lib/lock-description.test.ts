import { describeLock, describeManualLock } from "@/lib/lock-description";
import { getTodayRanges } from "@/lib/lock-state";
import {
  buildGrant,
  buildRecords,
  buildSchedule,
  buildSelection,
  buildSettings,
  EVERY_DAY,
  getTimeMs,
  getTimestamp,
} from "@/test/support/records";

const WORK = buildSchedule();
const DENIED = {
  settings: buildSettings({ authStatus: "denied" }),
  selection: null,
};

function buildClock(time: string, day = 11) {
  return { nowMs: getTimeMs(time, day), uses24HourClock: true };
}

function buildManualLock(until: string) {
  return { settings: buildSettings({ manualLockUntil: getTimestamp(until) }) };
}

function getStatusText(fields, clock) {
  const { heading, value } = describeLock(buildRecords(fields), clock);
  return value ? `${heading} ${value}` : heading;
}

test.each([
  ["the first minute of a schedule", {}, "09:00", "Locked until 17:00"],
  ["the end minute of a schedule", {}, "17:00", "Not locked now"],
  [
    "a nested schedule that has ended",
    { schedules: [WORK, buildSchedule("12:00", "13:00")] },
    "13:01",
    "Locked until 17:00",
  ],
  [
    "overlapping schedules",
    { schedules: [WORK, buildSchedule("16:00", "19:00")] },
    "10:00",
    "Locked until 19:00",
  ],
  [
    "touching schedules",
    { schedules: [WORK, buildSchedule("17:00", "18:00")] },
    "10:00",
    "Locked until 18:00",
  ],
  [
    "Sunday night's schedule on Monday",
    { schedules: [buildSchedule("22:00", "06:00", { days: [7] })] },
    "02:00",
    "Locked until 06:00",
  ],
  [
    "a lock of several days",
    { schedules: [WORK, buildSchedule("17:00", "09:00")] },
    "10:00",
    "Locked until Sat 09:00",
  ],
  [
    "a lock of exactly 24 hours",
    { schedules: [WORK, buildSchedule("17:00", "09:00", { days: [1] })] },
    "17:00",
    "Locked until Tue 17:00",
  ],
  [
    "a lock without an end",
    {
      schedules: [
        { ...WORK, days: EVERY_DAY },
        buildSchedule("17:00", "09:00", { days: EVERY_DAY }),
      ],
    },
    "10:00",
    "Locked",
  ],
  [
    "a disabled schedule",
    { schedules: [{ ...WORK, enabled: false }] },
    "10:00",
    "Not locked now",
  ],
  [
    "a manual lock that reaches a schedule",
    buildManualLock("09:00"),
    "08:00",
    "Locked until 17:00",
  ],
  [
    "a manual lock that outlasts a schedule",
    buildManualLock("17:30"),
    "16:30",
    "Locked until 17:30",
  ],
  [
    "a grant during a manual lock",
    { ...buildManualLock("11:00"), grant: buildGrant("10:03", "10:18") },
    "10:06",
    "Unlocked for 12 min",
  ],
  [
    "the last second of a grant",
    { grant: buildGrant("10:03", "10:18") },
    "10:17:59",
    "Unlocked for 1 min",
  ],
  [
    "a grant that starts in 60 s",
    { grant: buildGrant("10:03", "10:18") },
    "10:02",
    "Unlocked for 16 min",
  ],
  [
    "a grant that starts in 61 s",
    { grant: buildGrant("10:03", "10:18") },
    "10:01:59",
    "Locked until 17:00",
  ],
  [
    "an empty list",
    { selection: buildSelection([]) },
    "10:00",
    "Add apps to lock",
  ],
  [
    "a list with only a category",
    { selection: buildSelection(["Social"]) },
    "10:00",
    "Locked until 17:00",
  ],
  [
    "a list with only a website",
    { selection: buildSelection(["scroll.example"]) },
    "10:00",
    "Locked until 17:00",
  ],
  ["denied access", DENIED, "10:00", "Locking is off"],
])("the status for %s", (_title, fields, time, expected) => {
  expect(getStatusText(fields, buildClock(time))).toBe(expected);
});

test("the status follows the 12-hour setting", () => {
  expect(
    getStatusText({}, { ...buildClock("10:00"), uses24HourClock: false }),
  ).toBe("Locked until 5:00 PM");
});

test("an end in the skipped hour reads as 03:00", () => {
  const clock = {
    nowMs: Date.parse("2027-03-14T01:10:00-05:00"),
    uses24HourClock: true,
  };
  expect(
    getStatusText(
      { schedules: [buildSchedule("01:00", "02:30", { days: [7] })] },
      clock,
    ),
  ).toBe("Locked until 03:00");
});

test.each([
  ["Next lock at 09:00", {}, buildClock("08:00")],
  ["Next lock tomorrow at 09:00", {}, buildClock("18:00")],
  ["Next lock Monday at 09:00", {}, buildClock("18:00", 15)],
  [
    "Locks again at 10:18",
    { grant: buildGrant("10:03", "10:18") },
    buildClock("10:06"),
  ],
  [
    "Next lock tomorrow at 09:00",
    { grant: buildGrant("16:55", "17:10") },
    buildClock("16:56"),
  ],
])("the detail reads %p", (expected, fields, clock) => {
  expect(describeLock(buildRecords(fields), clock).detail).toBe(expected);
});

test.each([
  ["On until 19:00", buildManualLock("19:00")],
  ["Add apps to your lock list first.", { selection: null }],
  ["Locking is off. Re-enable it on Home.", DENIED],
])("the manual lock's description reads %p", (expected, fields) => {
  expect(describeManualLock(buildRecords(fields), buildClock("18:00"))).toBe(
    expected,
  );
});

test("today's ranges clip an overnight schedule at both midnights", () => {
  const records = buildRecords({
    schedules: [buildSchedule("22:00", "06:00")],
  });
  expect(getTodayRanges(records, getTimeMs("10:00", 12))).toEqual([
    { startMinute: 0, endMinute: 360 },
    { startMinute: 1320, endMinute: 1440 },
  ]);
});

test("today's ranges include the manual lock", () => {
  const records = buildRecords({ ...buildManualLock("19:00"), schedules: [] });
  expect(getTodayRanges(records, getTimeMs("18:20"))).toEqual([
    { startMinute: 1080, endMinute: 1140 },
  ]);
});

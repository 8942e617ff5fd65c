import { buildSchedule } from "@/test/support/records";
import { TestDevice } from "@/test/support/test-device";

function buildPlan(activityCount: number, durationMinutes: number) {
  const activities = Array.from({ length: activityCount }, (_, hour) => ({
    name: `activity-${hour}`,
    start: { hour, minute: 0, second: 0 },
    end: { hour, minute: durationMinutes, second: 0 },
    repeats: true,
    isUtc: false,
  }));
  return { selectionData: null, lockedRanges: [], overrides: [], activities };
}

test("accepts 20 activities of 15 minutes", () => {
  const { screenTime } = new TestDevice();
  screenTime.applyPlan(buildPlan(20, 15));
  expect(screenTime.state.activities).toHaveLength(20);
});

test("rejects a 21st activity", () => {
  expect(() =>
    new TestDevice().screenTime.applyPlan(buildPlan(21, 15)),
  ).toThrow("21 activities");
});

test("rejects an activity under 15 minutes", () => {
  expect(() => new TestDevice().screenTime.applyPlan(buildPlan(1, 14))).toThrow(
    "durationMs 840000",
  );
});

test("rejects a plan while unauthorized", () => {
  const { screenTime } = new TestDevice();
  screenTime.simulateRevocation();
  expect(() => screenTime.applyPlan(buildPlan(1, 15))).toThrow("denied");
});

test("leaves the shields unchanged when time passes and no monitor fires", async () => {
  const device = new TestDevice();
  await device.screenTime.registerMonitors(
    [buildSchedule()],
    null,
    null,
    '["Feed"]',
  );
  device.screenTime.state.activities = [];
  await device.advanceTo("18:00");
  expect(device.isShielded).toBe(true);
});

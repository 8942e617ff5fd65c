import { formatDays, formatMinuteOfDay } from "@/lib/format-time";
import { validateSchedule } from "@/lib/schedules";
import { buildSchedule, EVERY_DAY } from "@/test/support/records";

const CHARACTERS = ["a", "𠮷", "e\u0301", "कि", "👩‍👩‍👧"];

test.each(CHARACTERS)("a name of 30 × %s is valid", (character) => {
  expect(
    validateSchedule({ ...buildSchedule(), name: ` ${character.repeat(30)} ` }),
  ).toEqual({});
});

test.each(CHARACTERS)("a name of 31 × %s is too long", (character) => {
  expect(
    validateSchedule({ ...buildSchedule(), name: character.repeat(31) }),
  ).toEqual({ name: "Keep the name to 30 characters or fewer." });
});

test("each invalid field gets its own message", () => {
  expect(
    validateSchedule(buildSchedule("09:00", "09:00", { name: "  ", days: [] })),
  ).toEqual({
    name: "Give this schedule a name.",
    days: "Choose at least one day.",
    endMinute: "Start and end must be different times.",
  });
});

test.each([
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [EVERY_DAY, "Every day"],
  [[7, 6], "Sat, Sun"],
  [[1, 3, 4, 5, 7], "Mon, Wed–Fri, Sun"],
])("days %j read as %p", (days, expected) => {
  expect(formatDays(days)).toBe(expected);
});

test.each([
  [5, "12:05 AM"],
  [720, "12:00 PM"],
  [1439, "11:59 PM"],
])("minute %i reads as %p on a 12-hour clock", (minuteOfDay, expected) => {
  expect(formatMinuteOfDay(minuteOfDay, false)).toBe(expected);
});

/** Builders for the examples' setting: New York, Monday 11 January 2027. */
import { createPickerResult } from "@/dev/phone/catalog";
import {
  DEFAULT_RECORDS,
  type Records,
  type Schedule,
  type Settings,
  type Sit,
  type UnlockGrant,
} from "@/lib/records";

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

/** Returns the timestamp of `time` ("HH:mm" or "HH:mm:ss") on `day` January 2027 in New York. */
export function getTimestamp(time: string, day = 11) {
  return `2027-01-${String(day).padStart(2, "0")}T${time.padEnd(8, ":00")}-05:00`;
}

export function getTimeMs(time: string, day = 11) {
  return Date.parse(getTimestamp(time, day));
}

function parseMinuteOfDay(time: string) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function buildSchedule(
  start = "09:00",
  end = "17:00",
  fields: Partial<Schedule> = {},
): Schedule {
  return {
    id: createTestId(),
    name: "Work",
    days: [1, 2, 3, 4, 5],
    startMinute: parseMinuteOfDay(start),
    endMinute: parseMinuteOfDay(end),
    enabled: true,
    createdAt: getTimestamp("08:00", 1),
    updatedAt: getTimestamp("08:00", 1),
    ...fields,
  };
}

export function buildSit(
  startedAt: string,
  completedSeconds = 180,
  fields: Partial<Sit> = {},
): Sit {
  return {
    id: createTestId(),
    purpose: "practice",
    mode: "timed",
    startedAt,
    endedAt: startedAt,
    plannedSeconds: completedSeconds,
    breathTarget: null,
    breathsCounted: 0,
    completedSeconds,
    completed: true,
    ...fields,
  };
}

/** Builds `sitCount` sits, oldest first, at `sitsPerDay` a day up to `lastDate`. */
export function buildHistory(
  sitCount: number,
  sitsPerDay = 1,
  lastDate = "2027-01-11",
) {
  return Array.from({ length: sitCount }, (_, index) => {
    const date = new Date(
      Date.parse(lastDate) - Math.floor(index / sitsPerDay) * 86_400_000,
    );
    return buildSit(`${date.toISOString().slice(0, 10)}T07:00:00-05:00`);
  }).reverse();
}

export function buildGrant(start: string, end: string): UnlockGrant {
  return {
    id: createTestId(),
    sitId: createTestId(),
    startsAt: getTimestamp(start),
    endsAt: getTimestamp(end),
    state: "active",
  };
}

export function buildSelection(names = ["Feed", "Clips"]) {
  return { ...createPickerResult(names), updatedAt: getTimestamp("08:00", 1) };
}

export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_RECORDS.settings, authStatus: "approved", ...fields };
}

/** Builds the records of a user who has approved access, two apps and the Work schedule. */
export function buildRecords(fields: Partial<Records> = {}): Records {
  return {
    selection: buildSelection(),
    schedules: [buildSchedule()],
    settings: buildSettings(),
    sits: [],
    grant: null,
    ...fields,
  };
}

/** Encodes `records` in format version 1, independently of the app's encoder. */
export function buildStorageEntries(records: Records) {
  return Object.fromEntries(
    Object.entries(records).map(([name, data]) => [
      `doorsill.${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  );
}

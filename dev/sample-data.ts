import { MINUTES_PER_HOUR, SECONDS_PER_MINUTE } from "@/constants/time";
import { formatTimestamp } from "@/lib/local-time";
import {
  DEFAULT_RECORDS,
  RECORD_NAMES,
  type Records,
  type Schedule,
  type Sit,
} from "@/lib/records";
import { createScheduleDraft } from "@/lib/schedules";
import { encodeRecord } from "@/lib/stored-format";
import { KEY_PREFIX } from "@/store/record-storage";
import dayjs from "dayjs";
import { randomUUID } from "expo-crypto";

import { createPickerResult } from "./phone/catalog";
import { updateDevice } from "./phone/phone-state";

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** The minutes of each sit, by day, starting with today and going back. */
// prettier-ignore
const SIT_MINUTES_BY_DAY = [
  [5], [10, 3], [5, 5], [3, 3], [10, 5], [5, 3], [3],
  [], [3, 3, 3], [12], [5], [], [3, 3], [3],
  [5], [5, 3], [10], [3], [3, 3], [5], [20],
  [3], [5], [], [3], [3], [], [1],
];

function createSits(nowMs: number): Sit[] {
  const sits = SIT_MINUTES_BY_DAY.flatMap((sitMinutes, daysAgo) =>
    sitMinutes.map((minutes, index): Sit => {
      const midnight = dayjs(nowMs).subtract(daysAgo, "day").startOf("day");
      const startHour =
        daysAgo === 0 ? Math.floor(dayjs(nowMs).hour() / 2) : 8 + index * 4;
      const start = midnight.hour(startHour);
      return {
        id: randomUUID(),
        purpose: "practice",
        mode: "timed",
        startedAt: formatTimestamp(start.valueOf()),
        endedAt: formatTimestamp(start.add(minutes, "minute").valueOf()),
        plannedSeconds: minutes * SECONDS_PER_MINUTE,
        breathTarget: null,
        breathsCounted: 0,
        completedSeconds: minutes * SECONDS_PER_MINUTE,
        completed: true,
      };
    }),
  );
  return sits.sort((left, right) =>
    left.startedAt.localeCompare(right.startedAt),
  );
}

function createSchedules(nowMs: number): Schedule[] {
  const hour = dayjs(nowMs).hour();
  return [
    {
      name: "Deep work",
      days: EVERY_DAY,
      startHour: (hour + 23) % 24,
      endHour: (hour + 7) % 24,
      enabled: true,
    },
    {
      name: "Wind down",
      days: EVERY_DAY,
      startHour: 22,
      endHour: 6,
      enabled: true,
    },
    {
      name: "Slow Sunday",
      days: [7],
      startHour: 8,
      endHour: 12,
      enabled: false,
    },
  ].map(({ startHour, endHour, ...fields }) => ({
    ...createScheduleDraft(randomUUID(), nowMs),
    ...fields,
    startMinute: startHour * MINUTES_PER_HOUR,
    endMinute: endHour * MINUTES_PER_HOUR,
  }));
}

/** Stores four weeks of sits, a lock list and a schedule that covers the current time. */
export function writeSampleData(): void {
  const nowMs = Date.now();
  const records: Records = {
    selection: {
      ...createPickerResult(["Feed", "Clips", "Chatter", "scroll.example"]),
      updatedAt: formatTimestamp(nowMs),
    },
    schedules: createSchedules(nowMs),
    settings: { ...DEFAULT_RECORDS.settings, authStatus: "approved" },
    sits: createSits(nowMs),
    grant: null,
  };
  for (const name of RECORD_NAMES)
    localStorage.setItem(KEY_PREFIX + name, encodeRecord(records[name]));
  updateDevice({ authorization: "approved", notifications: "granted" });
}

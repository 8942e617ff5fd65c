import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

import {
  BREATH_TARGET_RANGE,
  type IntegerRange,
  MAX_SCHEDULE_NAME_LENGTH,
  MAX_TOKENS_PER_KIND,
  SIT_MINUTES_RANGE,
  UNLOCK_MINUTES_RANGE,
} from "@/constants/limits";
import {
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  SECONDS_PER_MINUTE,
} from "@/constants/time";

function createIntegerSchema({
  min,
  max,
}: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const idSchema = v.string();
const timestampSchema = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?(?:Z|[+-][01]\d:[0-5]\d)$/,
  ),
);
const tokenCountSchema = createIntegerSchema({
  min: 0,
  max: MAX_TOKENS_PER_KIND,
});
const minuteOfDaySchema = createIntegerSchema({
  min: 0,
  max: MINUTES_PER_DAY - 1,
});
const sitCounterSchema = createIntegerSchema({
  min: 0,
  max: MINUTES_PER_DAY * SECONDS_PER_MINUTE,
});

export const selectionSchema = v.object({
  selectionData: v.string(),
  appCount: tokenCountSchema,
  categoryCount: tokenCountSchema,
  domainCount: tokenCountSchema,
  updatedAt: timestampSchema,
});

/** Validates stored schedules and the editor's form, which shows these messages. */
export const scheduleSchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty("Give this schedule a name."),
      v.check(
        (name) => countGraphemes(name) <= MAX_SCHEDULE_NAME_LENGTH,
        `Keep the name to ${MAX_SCHEDULE_NAME_LENGTH} characters or fewer.`,
      ),
    ),
    days: v.pipe(
      v.array(createIntegerSchema({ min: 1, max: DAYS_PER_WEEK })),
      v.nonEmpty("Choose at least one day."),
    ),
    startMinute: minuteOfDaySchema,
    endMinute: minuteOfDaySchema,
    enabled: v.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.forward(
    v.check(
      ({ startMinute, endMinute }) => startMinute !== endMinute,
      "Start and end must be different times.",
    ),
    ["endMinute"],
  ),
);

export const settingsSchema = v.object({
  practiceMode: v.picklist(["timed", "breath"]),
  sitMinutes: createIntegerSchema(SIT_MINUTES_RANGE),
  breathTarget: createIntegerSchema(BREATH_TARGET_RANGE),
  unlockMinutes: createIntegerSchema(UNLOCK_MINUTES_RANGE),
  bowlSound: v.boolean(),
  authStatus: v.picklist(["notDetermined", "approved", "denied"]),
  manualLockUntil: v.nullable(timestampSchema),
});

export const sitSchema = v.object({
  id: idSchema,
  purpose: v.picklist(["practice", "unlock"]),
  mode: settingsSchema.entries.practiceMode,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  plannedSeconds: v.nullable(sitCounterSchema),
  breathTarget: v.nullable(sitCounterSchema),
  breathsCounted: sitCounterSchema,
  completedSeconds: sitCounterSchema,
  completed: v.boolean(),
});

export const grantSchema = v.object({
  id: idSchema,
  sitId: idSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  state: v.picklist(["active", "expired"]),
});

export type LockSelection = v.InferOutput<typeof selectionSchema>;
export type Schedule = v.InferOutput<typeof scheduleSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Sit = v.InferOutput<typeof sitSchema>;
export type UnlockGrant = v.InferOutput<typeof grantSchema>;
export type AuthStatus = Settings["authStatus"];
/** The settings that do not affect the lock plan. */
export type Preferences = Omit<Settings, "authStatus" | "manualLockUntil">;
export type PracticeMode = Sit["mode"];
export type SitPurpose = Sit["purpose"];

/** The records that determine the lock state. */
export interface LockRecords {
  selection: LockSelection | null;
  schedules: Schedule[];
  settings: Settings;
  grant: UnlockGrant | null;
}

/** Everything the app stores. Each property has its own storage key. */
export interface Records extends LockRecords {
  sits: Sit[];
}

export type RecordName = keyof Records;

/** In write order: a grant refers to a sit, so the sit is stored first. */
export const RECORD_NAMES: RecordName[] = [
  "sits",
  "settings",
  "selection",
  "schedules",
  "grant",
];

export const DEFAULT_RECORDS: Records = {
  selection: null,
  schedules: [],
  settings: {
    practiceMode: "timed",
    sitMinutes: 3,
    breathTarget: 10,
    unlockMinutes: 15,
    bowlSound: true,
    authStatus: "notDetermined",
    manualLockUntil: null,
  },
  sits: [],
  grant: null,
};

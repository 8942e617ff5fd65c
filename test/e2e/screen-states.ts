/** Steps that reach each screen and state. The accessibility tests and the screenshots share them. */
import {
  buildGrant,
  buildHistory,
  buildSchedule,
  buildSelection,
  buildSettings,
  buildSit,
  EVERY_DAY,
  getTimestamp,
} from "@/test/support/records";

import type { LaunchOptions, Preview } from "./preview";

type Step = string | RegExp | ((preview: Preview) => Promise<void>);

const DAILY_MINUTES = [3, 6, 0, 5, 12, 9, 0, 3, 8, 15, 6, 10, 13, 5];

const TYPICAL_USER: LaunchOptions = {
  selection: buildSelection(["Feed", "Clips", "Chatter", "scroll.example"]),
  schedules: [
    buildSchedule("09:00", "17:00", { name: "Deep work" }),
    buildSchedule("22:00", "06:00", { name: "Wind down", days: EVERY_DAY }),
    buildSchedule("08:00", "12:00", {
      name: "Slow Sunday",
      days: [7],
      enabled: false,
    }),
  ],
  sits: [
    ...buildHistory(126, 6, "2026-12-20"),
    ...buildHistory(14).flatMap(({ startedAt }, index) => {
      const minutes = DAILY_MINUTES[index];
      return minutes ? buildSit(startedAt, minutes * 60) : [];
    }),
  ],
};
const BREATH_MODE = { settings: buildSettings({ practiceMode: "breath" }) };
const REVOKED: LaunchOptions = { device: { authorization: "denied" } };

async function runSteps(preview: Preview, steps: Step[]) {
  for (const step of steps)
    await (typeof step === "function"
      ? step(preview)
      : preview.tapButtons(step));
}

function defineState(options: LaunchOptions, ...steps: Step[]) {
  return async (preview: Preview) => {
    await preview.launchApp({ ...TYPICAL_USER, ...options });
    await runSteps(preview, steps);
  };
}

function defineFirstRunState(...steps: Step[]) {
  return async (preview: Preview) => {
    await preview.launchFirstRun();
    await preview.expectText("Doorsill");
    await runSteps(preview, steps);
  };
}

const completeSit: Step = (preview) => preview.completeTimedSit();
const failNextRegistration: Step = (preview) =>
  preview.pressControls("Fail next registration");

async function clearScheduleFields(preview: Preview) {
  await preview.toggleCheckboxes(
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
  );
  await preview.getLabeled("End").fill("09:00");
}

export const SCREEN_STATES = {
  welcome: defineFirstRunState(),
  "welcome-denied": defineFirstRunState("Continue", "Don't Allow"),
  "welcome-notifications": defineFirstRunState("Continue", "Allow"),
  "lock-list-empty": defineFirstRunState(
    "Continue",
    "Allow",
    "Continue",
    "Allow",
  ),
  "lock-list": defineState({}, "Menu", "Lock list"),
  "lock-list-revoked": defineState(REVOKED, "Menu", "Lock list"),
  "home-locked": defineState({}),
  "home-unlocked": defineState({
    time: getTimestamp("10:06"),
    grant: buildGrant("10:03", "10:18"),
  }),
  "home-idle": defineState({ time: getTimestamp("18:00") }),
  "home-no-schedule": defineState({ schedules: [], sits: [] }),
  "home-no-apps": defineState({
    selection: null,
    sits: [buildSit(getTimestamp("07:00"), 30)],
  }),
  "home-revoked": defineState(REVOKED),
  "home-long-lock": defineState({
    device: { uses24HourClock: false },
    schedules: [
      buildSchedule("09:00", "22:30", {
        name: "Writing the dissertation again",
      }),
      buildSchedule("22:30", "09:00", { days: [1, 2] }),
    ],
  }),
  "home-corrupt-data": defineState({ entries: { "doorsill.grant": "{" } }),
  "home-menu": defineState({}, "Menu"),
  "timer-setup": defineState({}, "Sit to unlock"),
  "timer-setup-breath": defineState(BREATH_MODE, "Sit"),
  "timer-timed": defineState({}, "Sit", "Begin"),
  "timer-breath": defineState(BREATH_MODE, "Sit", "Begin", (preview) =>
    preview.tapBreaths(4),
  ),
  "timer-breath-floor": defineState(BREATH_MODE, "Sit", "Begin", (preview) =>
    preview.tapBreaths(10),
  ),
  "timer-summary": defineState({}, "Sit to unlock", completeSit),
  "timer-ended-early": defineState({}, "Sit to unlock", "Begin", "End early"),
  "timer-unlock-failed": defineState(
    {},
    "Sit to unlock",
    failNextRegistration,
    completeSit,
  ),
  insights: defineState({}, "Menu", "Insights"),
  "insights-empty": defineState({ sits: [] }, "Menu", "Insights"),
  "insights-first-sit": defineState(
    { sits: [buildSit(getTimestamp("07:00"), 30)] },
    "Menu",
    "Insights",
  ),
  "insights-not-yet-today": defineState(
    { time: getTimestamp("10:00", 12) },
    "Menu",
    "Insights",
  ),
  "insights-months-later": defineState(
    { time: "2027-06-10T10:00:00-04:00" },
    "Menu",
    "Insights",
  ),
  "insights-outlier": defineState(
    {
      sits: [...buildHistory(14), buildSit(getTimestamp("09:00", 6), 297 * 60)],
    },
    "Menu",
    "Insights",
  ),
  "insights-large-totals": defineState(
    { sits: buildHistory(10_240, 9) },
    "Menu",
    "Insights",
  ),
  schedules: defineState({}, "Menu", "Schedules"),
  "schedules-empty": defineState({ schedules: [] }, "Menu", "Schedules"),
  "editor-overnight": defineState({}, "Menu", "Schedules", /Wind down/),
  "editor-invalid": defineState(
    {},
    "Menu",
    "Schedules",
    "New schedule",
    clearScheduleFields,
    "Save",
  ),
  "editor-save-failed": defineState(
    {},
    "Menu",
    "Schedules",
    /Deep work/,
    failNextRegistration,
    "Save",
  ),
  settings: defineState({}, "Menu", "Settings"),
  "settings-revoked": defineState(REVOKED, "Menu", "Settings"),
};

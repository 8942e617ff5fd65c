import { expect } from "@playwright/test";

import { RECORD_NAMES } from "@/lib/records";
import { getTimestamp } from "@/test/support/records";

import { type Preview, test } from "./preview";

const SAVE_CASES = {
  "a list": {
    async prepareSave(preview: Preview) {
      await preview.tapButtons("Menu", "Lock list");
    },
    async submitSave(preview: Preview) {
      await preview.tapButtons("Edit");
      await preview.toggleCheckboxes("Clips");
      await preview.tapButtons("Done");
    },
    expectedShields: ["Feed"],
  },
  "a schedule": {
    async prepareSave(preview: Preview) {
      await preview.tapButtons("Menu", "Schedules", /Work/);
      await preview.getLabeled("Name").fill("Afternoon");
      await preview.getLabeled("Start").fill("13:00");
    },
    submitSave: (preview: Preview) => preview.tapButtons("Save"),
    expectedShields: [],
  },
  "a toggle": {
    prepareSave: (preview: Preview) => preview.tapButtons("Menu", "Schedules"),
    submitSave: (preview: Preview) => preview.phone.getByRole("switch").click(),
    expectedShields: [],
  },
  "a deletion": {
    prepareSave: (preview: Preview) =>
      preview.tapButtons("Menu", "Schedules", /Work/),
    submitSave: (preview: Preview) => preview.tapButtons("Delete", "Delete"),
    expectedShields: [],
  },
  "a manual lock": {
    time: getTimestamp("18:00"),
    prepareSave: (preview: Preview) => preview.tapButtons("Menu", "Settings"),
    submitSave: (preview: Preview) => preview.tapButtons("Lock now"),
    expectedShields: ["Feed", "Clips"],
  },
};

/** Captures the screen without its notice, the stored records and the Screen Time state. */
async function captureState(preview: Preview) {
  const screenLines = (
    await preview.phone.locator(".app").ariaSnapshot()
  ).split("\n");
  return {
    screenLines: screenLines.filter((line) => !/- alert|Try again/.test(line)),
    records: await Promise.all(
      RECORD_NAMES.map((name) => preview.readRecord(name)),
    ),
    device: await preview.readDevice(),
  };
}

for (const [
  name,
  { time, prepareSave, submitSave, expectedShields },
] of Object.entries(SAVE_CASES)) {
  test.describe(`when registering ${name} fails`, () => {
    let initialState;

    test.beforeEach(async ({ preview }) => {
      await preview.launchApp({ time });
      await prepareSave(preview);
      initialState = await captureState(preview);
      await preview.pressControls("Fail next registration");
      await submitSave(preview);
      await preview.expectText(
        "Screen Time did not accept the change. Nothing has changed.",
      );
    });

    test("nothing changes", async ({ preview }) => {
      expect(await captureState(preview)).toEqual(initialState);
    });

    test("Try again applies the change", async ({ preview }) => {
      await preview.tapButtons("Try again");
      await expect
        .poll(() => preview.readDevice())
        .toMatchObject({ shieldedNames: expectedShields });
    });
  });
}

import { expect } from "@playwright/test";

import {
  buildSchedule,
  buildSelection,
  buildSettings,
  getTimestamp,
} from "@/test/support/records";

import { test } from "./preview";

test("Try again after a denial continues the set-up", async ({ preview }) => {
  await preview.launchFirstRun();
  await preview.tapButtons(
    "Continue",
    "Don't Allow",
    "Try again",
    "Allow",
    "Continue",
    "Allow",
  );
  await preview.expectText("No apps locked yet");
});

test.describe("after the set-up", () => {
  test.beforeEach(({ preview }) => preview.launchApp());

  test("Re-enable leads through the picker to working locks", async ({
    preview,
  }) => {
    await preview.pressControls("Revoke access");
    await preview.tapButtons("Re-enable", "Allow");
    await preview.toggleCheckboxes("Headlines");
    await preview.tapButtons("Done", "Continue");
    await preview.expectShielded("Headlines");
  });

  test("cancelling the picker changes nothing", async ({ preview }) => {
    await preview.tapButtons("Menu", "Lock list", "Edit");
    await preview.toggleCheckboxes("Maps");
    await preview.tapButtons("Cancel");
    expect(await preview.readRecord("selection")).toEqual(buildSelection());
  });

  test("a double tap on Save creates one schedule", async ({ preview }) => {
    await preview.tapButtons("Menu", "Schedules", "New schedule");
    await preview.getLabeled("Name").fill("Evening");
    await preview.getButton("Save").dblclick();
    await expect(
      preview.phone.getByRole("switch", { name: "Evening" }),
    ).toHaveCount(1);
  });

  test("a name is trimmed and otherwise stored as typed", async ({
    preview,
  }) => {
    await preview.tapButtons("Menu", "Schedules", /Work/);
    await preview.getLabeled("Name").fill("  <b>深夜</b> 007 🌙 ");
    await preview.tapButtons("Save");
    expect(await preview.readRecord("schedules")).toMatchObject([
      { name: "<b>深夜</b> 007 🌙" },
    ]);
  });

  test("an overnight end is marked", async ({ preview }) => {
    await preview.tapButtons("Menu", "Schedules", /Work/);
    await preview.getLabeled("End").fill("06:00");
    await preview.expectText("next day");
  });

  test("leaving the editor asks before it discards changes", async ({
    preview,
  }) => {
    await preview.tapButtons("Menu", "Schedules", /Work/);
    await preview.getLabeled("Name").fill("Unsaved");
    await preview.tapButtons("Back", "Cancel");
    await expect(preview.getLabeled("Name")).toHaveValue("Unsaved");
    await preview.tapButtons("Back", "Discard");
    await preview.expectText("Mon–Fri · 09:00–17:00");
  });

  test("cancelling a deletion keeps the schedule", async ({ preview }) => {
    await preview.tapButtons("Menu", "Schedules", /Work/, "Delete", "Cancel");
    expect(await preview.readRecord("schedules")).toHaveLength(1);
  });

  test("deleting the last schedule shows the empty state", async ({
    preview,
  }) => {
    await preview.tapButtons("Menu", "Schedules", /Work/, "Delete", "Delete");
    await preview.expectText("No schedule — apps stay unlocked.");
  });

  test("the Timer is prefilled from Settings after a relaunch", async ({
    preview,
    page,
  }) => {
    await preview.tapButtons("Menu", "Settings", "Increase breath target");
    await preview.phone.getByRole("radio", { name: "Breath" }).click();
    await page.reload();
    await preview.tapButtons("Menu", "Timer", "Begin");
    await expect(preview.getButton("11 breaths left")).toBeVisible();
  });

  test("Erase all data returns the phone to its first run", async ({
    preview,
    page,
  }) => {
    await preview.tapButtons("Menu", "Settings", "Erase all data", "Erase");
    await preview.expectText(/A short pause on the way in/);
    await preview.openApp("Doorsill");
    expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([
      "preview.phone",
    ]);
    expect(await preview.readDevice()).toMatchObject({
      shieldedNames: [],
      activities: [],
      plan: null,
    });
  });
});

test("Lock now shows when it ends", async ({ preview }) => {
  await preview.launchApp({ time: getTimestamp("18:00") });
  await preview.tapButtons("Menu", "Settings", "Lock now");
  await preview.expectText("On until 19:00");
});

test("a save over the time limit names it and keeps the draft", async ({
  preview,
}) => {
  await preview.launchApp({
    schedules: [1, 2, 3, 4, 5, 6, 7, 8].map((hour) =>
      buildSchedule(`0${hour}:00`, `0${hour}:30`),
    ),
  });
  await preview.tapButtons("Menu", "Schedules", "New schedule");
  await preview.getLabeled("Name").fill("Ninth");
  await preview.tapButtons("Save");
  await preview.expectText(/allows 16 different start and end times/);
  await expect(preview.getLabeled("Name")).toHaveValue("Ninth");
});

for (const [direction, initialValues, expectedValues] of [
  [
    "Decrease",
    { sitMinutes: 2, breathTarget: 6, unlockMinutes: 7 },
    { sitMinutes: 1, breathTarget: 5, unlockMinutes: 5 },
  ],
  [
    "Increase",
    { sitMinutes: 29, breathTarget: 49, unlockMinutes: 58 },
    { sitMinutes: 30, breathTarget: 50, unlockMinutes: 60 },
  ],
] as const) {
  test(`${direction} stops at the end of each setting's range`, async ({
    preview,
  }) => {
    await preview.launchApp({ settings: buildSettings(initialValues) });
    await preview.tapButtons("Menu", "Settings");
    for (const name of [
      "default sit length",
      "breath target",
      "unlock window",
    ]) {
      await preview.tapButtons(`${direction} ${name}`);
      await expect(preview.getButton(`${direction} ${name}`)).toBeDisabled();
    }
    expect(await preview.readRecord("settings")).toMatchObject(expectedValues);
  });
}

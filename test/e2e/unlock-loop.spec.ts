import { expect } from "@playwright/test";

import {
  buildGrant,
  buildSettings,
  getTimestamp,
} from "@/test/support/records";

import { test } from "./preview";

const UNLOCK_SETUP_TEXT = "Afterwards your apps open for 15 min.";

test("a new user completes the loop with notifications denied", async ({
  preview,
}) => {
  await preview.launchFirstRun();
  await preview.tapButtons(
    "Continue",
    "Allow",
    "Continue",
    "Don't Allow",
    "Add apps",
  );
  await preview.toggleCheckboxes("Social");
  await preview.tapButtons("Done", "Continue", "Add a schedule");
  await preview.getLabeled("Name").fill("Work");
  await preview.tapButtons("Save");
  await preview.pressShieldButton();
  await preview.tapButtons("Doorsill");
  await preview.completeTimedSit();
  await preview.expectNotShielded("Feed");
  await preview.pressControls("Force quit", "+15 min");
  await preview.expectShielded("Feed");
});

for (const time of ["00:10", "13:00", "23:50"]) {
  test(`the sample data is locked at ${time}`, async ({ preview }) => {
    await preview.launchFirstRun(getTimestamp(time, 10));
    await preview.pressControls("Load sample data");
    await preview.expectShielded("Feed");
  });
}

test.describe("while locked", () => {
  test.beforeEach(({ preview }) => preview.launchApp());

  test("the loop completes from a cold start by the notification", async ({
    preview,
  }) => {
    await preview.pressControls("Force quit");
    await preview.pressShieldButton();
    await preview.pressControls("+15 min");
    await preview.tapNotification();
    await preview.completeTimedSit();
    await preview.expectNotShielded("Feed");
  });

  test("a notification tap reuses an open Timer", async ({ preview }) => {
    await preview.tapButtons("Sit");
    await preview.pressShieldButton();
    await preview.tapNotification();
    await preview.expectText(UNLOCK_SETUP_TEXT);
    await preview.tapButtons("Not now");
    await preview.expectText("Locked until 17:00");
  });

  test("a notification tap does not restart a running sit", async ({
    preview,
  }) => {
    await preview.tapButtons("Sit to unlock", "Begin");
    await preview.pressControls("+1 min");
    await preview.pauseClock();
    await preview.pressShieldButton();
    await preview.tapNotification();
    await expect(preview.getLabeled("About 2 minutes left")).toBeVisible();
  });

  test("an unlock from another screen ends on Home", async ({ preview }) => {
    await preview.tapButtons("Menu", "Settings");
    await preview.pressShieldButton();
    await preview.tapNotification();
    await preview.completeTimedSit();
    await preview.tapButtons("Done");
    await preview.expectText("Unlocked for 15 min");
  });

  test("an unlock from the editor returns to its unsaved draft", async ({
    preview,
  }) => {
    await preview.tapButtons("Menu", "Schedules", "New schedule");
    await preview.getLabeled("Name").fill("Unsaved");
    await preview.pressShieldButton();
    await preview.tapNotification();
    await preview.completeTimedSit();
    await preview.tapButtons("Done");
    await expect(preview.getLabeled("Name")).toHaveValue("Unsaved");
  });

  test("the unlock summary returns Home after 8 s", async ({
    preview,
    page,
  }) => {
    await preview.tapButtons("Sit to unlock");
    await preview.completeTimedSit();
    await preview.pauseClock();
    await page.clock.runFor(6000);
    await preview.expectText("Unlocked for 15 min");
  });

  test("Keep them locked ends the grant", async ({ preview }) => {
    await preview.tapButtons("Sit to unlock");
    await preview.completeTimedSit();
    await preview.tapButtons("Keep them locked");
    await preview.expectShielded("Feed");
  });

  test("Try again unlocks without another sit", async ({ preview }) => {
    await preview.tapButtons("Sit to unlock");
    await preview.pressControls("Fail next registration");
    await preview.completeTimedSit();
    await preview.pressControls("+1 min");
    await preview.tapButtons("Try again");
    await preview.expectNotShielded("Feed");
  });

  test("an absence ends the sit and says why", async ({ preview }) => {
    await preview.tapButtons("Sit to unlock", "Begin");
    await preview.pressControls("Home screen", "+15 min");
    await preview.tapButtons("Doorsill");
    await preview.expectText(/away for more than 10 seconds/);
  });

  test("a call ends the sit and says why", async ({ preview }) => {
    await preview.tapButtons("Sit to unlock", "Begin");
    await preview.pressControls("Phone call", "+1 min");
    await preview.expectText(/A call or another sound interrupted the sit/);
  });

  test("Home follows the 12-hour setting", async ({ preview }) => {
    await preview.pressControls("12-hour clock");
    await preview.expectText("Locked until 5:00 PM");
  });
});

test.describe("during a grant", () => {
  test.beforeEach(({ preview }) =>
    preview.launchApp({ grant: buildGrant("09:55", "10:10") }),
  );

  test("Home shows the lock when the grant ends", async ({ preview }) => {
    await preview.expectText("Unlocked for 10 min");
    await preview.pressControls("+15 min");
    await preview.expectText("Locked until 17:00");
  });

  test("Lock again shields the apps", async ({ preview }) => {
    await preview.tapButtons("Lock again");
    await preview.expectShielded("Feed");
  });

  test("Sit to extend restarts the window", async ({ preview }) => {
    await preview.tapButtons("Sit to extend");
    await preview.completeTimedSit();
    await preview.expectText("Apps open for 15 min");
  });
});

test("the set-up says so if the lock ended before the notification tap", async ({
  preview,
}) => {
  await preview.launchApp({ time: getTimestamp("16:50") });
  await preview.pressShieldButton();
  await preview.pressControls("+15 min");
  await preview.tapNotification();
  await preview.expectText("Nothing is locked right now. You can still sit.");
});

test("a breath sit counts taps in the corners but not beside End early", async ({
  preview,
  page,
}) => {
  await preview.launchApp({
    settings: buildSettings({ practiceMode: "breath" }),
  });
  await preview.tapButtons("Sit", "Begin");
  const buttonBox = await preview.getButton("End early").boundingBox();
  await page.mouse.click(buttonBox.x - 12, buttonBox.y - 12);
  await preview.phone.click({ position: { x: 30, y: 30 } });
  await preview.phone.click({ position: { x: 360, y: 800 } });
  await expect(preview.getButton("8 breaths left")).toBeVisible();
});

import { expect } from "@playwright/test";

import {
  buildSchedule,
  buildSelection,
  buildSettings,
  buildSit,
  getTimestamp,
} from "@/test/support/records";

import { test } from "./preview";

test("1. First-run permission", async ({ preview }) => {
  await preview.launchFirstRun();
  await preview.tapButtons(
    "Continue",
    "Allow",
    "Continue",
    "Allow",
    "Add apps",
  );
  await preview.toggleCheckboxes("Feed", "Clips");
  await preview.tapButtons("Done");
  await preview.expectText("2 apps");
  await preview.tapButtons("Continue");
  await preview.expectText("Not locked now");
});

test("2. Lock outside schedule", async ({ preview }) => {
  await preview.launchApp();
  await preview.expectShielded("Feed");
  await preview.expectNotShielded("Maps");
});

test("3. Unlock by sitting", async ({ preview }) => {
  await preview.launchApp();
  await preview.pressShieldButton();
  await preview.tapNotification();
  await preview.completeTimedSit();
  await preview.expectText("Apps open for 15 min");
  await preview.tapButtons("Done");
  await preview.expectText("Unlocked for 15 min");
  await preview.expectNotShielded("Feed");
});

test("4. Relock after the window", async ({ preview }) => {
  await preview.launchApp();
  await preview.tapButtons("Sit to unlock");
  await preview.completeTimedSit();
  await preview.pressControls("Force quit");
  await preview.expectNotShielded("Feed");
  await preview.pressControls("+15 min");
  await preview.expectShielded("Feed");
});

test("5. Early end grants nothing", async ({ preview }) => {
  await preview.launchApp({ sits: [buildSit(getTimestamp("07:00", 10))] });
  const figures = preview.phone
    .getByRole("group")
    .or(preview.phone.getByRole("img"));
  const readFigureLabels = () =>
    figures.evaluateAll((elements) =>
      elements.map((element) => element.ariaLabel),
    );
  await preview.tapButtons("Menu", "Insights");
  await expect(figures).toHaveCount(18);
  const initialLabels = await readFigureLabels();

  await preview.tapButtons("Back", "Sit to unlock", "Begin");
  await preview.pressControls("+1 min");
  await preview.tapButtons("End early", "Done", "Menu", "Insights");

  await expect.poll(readFigureLabels).toEqual(initialLabels);
  expect(await preview.readRecord("sits")).toMatchObject([
    { completed: true },
    { completed: false, purpose: "unlock" },
  ]);
  await preview.expectShielded("Feed");
});

test("6. Overnight schedule", async ({ preview }) => {
  await preview.launchApp({
    time: getTimestamp("02:00", 12),
    schedules: [buildSchedule("22:00", "06:00", { days: [1] })],
  });
  await preview.expectText("Locked until 06:00");
  await preview.expectShielded("Feed");
  await preview.pressControls(...Array(5).fill("+1 hour"));
  await preview.expectNotShielded("Feed");
  await preview.openApp("Doorsill");
  await preview.expectText("Not locked now");
});

test.describe("7. Schedule validation", () => {
  const schedules = [buildSchedule("09:00", "17:00", { days: [1] })];

  test.beforeEach(async ({ preview }) => {
    await preview.launchApp({ schedules });
    await preview.tapButtons("Menu", "Schedules", /Work/);
  });

  test("no days selected", async ({ preview }) => {
    await preview.toggleCheckboxes("Monday");
    await preview.tapButtons("Save");
    await preview.expectText("Choose at least one day.");
    expect(await preview.readRecord("schedules")).toEqual(schedules);
  });

  test("start equal to end", async ({ preview }) => {
    await preview.getLabeled("End").fill("09:00");
    await preview.tapButtons("Save");
    await preview.expectText("Start and end must be different times.");
    expect(await preview.readRecord("schedules")).toEqual(schedules);
  });
});

test("8. Streak", async ({ preview }) => {
  await preview.launchApp({ sits: [buildSit(getTimestamp("07:00", 10), 300)] });
  await preview.tapButtons("Sit");
  await preview.completeTimedSit();
  await preview.tapButtons("Done", "Menu", "Insights");
  await expect(preview.getLabeled("Current streak: 2 days")).toBeVisible();
  await expect(preview.getLabeled("Total minutes: 8")).toBeVisible();
});

test("9. Breath mode", async ({ preview, page }) => {
  const playedUrls = [];
  await page.exposeFunction("reportPlayback", (url) => playedUrls.push(url));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => window.reportPlayback(this.src));
    };
  });
  await preview.launchApp({
    settings: buildSettings({ practiceMode: "breath" }),
  });
  await preview.tapButtons("Sit", "Begin");
  await page.clock.fastForward(40_000);
  await preview.tapBreaths(10);
  await preview.expectText(/^[45]\d sec sat$/);
  await expect
    .poll(() => playedUrls)
    .toEqual([
      expect.stringContaining("bowl"),
      expect.stringContaining("bowl"),
    ]);
});

test("10. Lock list edit persists", async ({ preview, page }) => {
  await preview.launchApp({
    selection: buildSelection(["Feed", "Clips", "Chatter"]),
  });
  await preview.tapButtons("Menu", "Lock list", "Edit");
  await preview.toggleCheckboxes("Clips");
  await preview.tapButtons("Done");
  await page.reload();
  await preview.tapButtons("Menu", "Lock list");
  await preview.expectText("2 apps");
  await preview.expectNotShielded("Clips");
  await preview.expectShielded("Chatter");
});

test("11. Denied permission", async ({ preview }) => {
  await preview.launchFirstRun();
  await preview.tapButtons(
    "Continue",
    "Don't Allow",
    "Continue without locking",
  );
  await preview.expectText("Locking is off");
  await preview.tapButtons("Sit");
  await preview.completeTimedSit();
});

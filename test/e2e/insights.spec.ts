import { expect } from "@playwright/test";

import { buildSit, getTimestamp } from "@/test/support/records";

import { test } from "./preview";

const sits = [
  buildSit(getTimestamp("07:00", 7), 210),
  buildSit(getTimestamp("19:00", 7), 270),
  buildSit(getTimestamp("07:00", 9), 30),
  buildSit(getTimestamp("07:00")),
];

test("only incomplete sits show the empty state", async ({ preview }) => {
  await preview.launchApp({
    sits: [buildSit(getTimestamp("07:00"), 60, { completed: false })],
  });
  await preview.tapButtons("Menu", "Insights");
  await preview.expectText("Your first sit will appear here.");
});

test("Home rolls over at midnight", async ({ preview, page }) => {
  await preview.launchApp({ sits, time: getTimestamp("23:59") });
  await expect(preview.getLabeled("Today: 1 sit")).toBeVisible();
  await page.clock.runFor(60_000);
  await expect(preview.getLabeled("Today: 0 sits")).toBeVisible();
});

test.describe("the chart", () => {
  test.beforeEach(async ({ preview }) => {
    await preview.launchApp({ sits, time: getTimestamp("23:59") });
    await preview.tapButtons("Menu", "Insights");
  });

  test("rolls over at midnight", async ({ preview, page }) => {
    await page.clock.runFor(60_000);
    await expect(preview.phone.getByRole("img").last()).toHaveAccessibleName(
      "Tuesday 12 January: no sits",
    );
  });

  test("shows a touched day", async ({ preview }) => {
    await preview.getLabeled("Thursday 7 January: 8 min, 2 sits").click();
    await preview.expectText("Thu 7 Jan · 2 sits");
  });

  test("follows a slide", async ({ preview }) => {
    await preview
      .getLabeled("Tuesday 29 December: no sits")
      .dragTo(preview.getLabeled("Saturday 9 January: under 1 min, 1 sit"));
    await preview.expectText("Sat 9 Jan · 1 sit");
  });
});

test.describe("in Honolulu", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("a sit dated tomorrow joins the streak at midnight", async ({
    preview,
  }) => {
    await preview.launchApp({
      time: "2027-01-11T23:30:00-10:00",
      sits: [
        buildSit("2027-01-11T09:00:00+09:00"),
        buildSit("2027-01-12T09:00:00+09:00"),
      ],
    });
    await expect(preview.getLabeled("Current streak: 1 day")).toBeVisible();
    await preview.pressControls("+1 hour");
    await expect(preview.getLabeled("Current streak: 2 days")).toBeVisible();
  });
});

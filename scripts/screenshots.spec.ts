/** Writes every screen state to `screenshots/`, and the README's images to `docs/images/`. */
import { test } from "@/test/e2e/preview";
import { SCREEN_STATES } from "@/test/e2e/screen-states";
import { doubleTextSize } from "@/test/e2e/text-scale";

const README_STATES = [
  "home-locked",
  "timer-breath",
  "timer-summary",
  "insights",
];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 430, height: 932 },
  { width: 375, height: 667 },
];

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(name, async ({ preview, page }) => {
    await openState(preview);
    await preview.pauseClock();
    await page.addStyleTag({
      content: ".controls-toggle { visibility: hidden }",
    });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.screenshot({
        path: `screenshots/${viewport.width}/${name}.png`,
      });
      if (viewport.width === 390 && README_STATES.includes(name)) {
        await page.screenshot({ path: `docs/images/${name}.jpg`, quality: 90 });
      }
    }
    await doubleTextSize(preview.phone);
    await page.screenshot({ path: `screenshots/375-large-text/${name}.png` });
  });
}

test("preview", async ({ preview, page }) => {
  await preview.launchFirstRun();
  await preview.tapButtons("Continue");
  await preview.phone.screenshot({ path: "screenshots/preview/prompt.png" });
  await preview.pressControls("Load sample data");
  await preview.expectText("Locked until 17:00");
  await page.screenshot({ path: "screenshots/preview/page.png" });
  await preview.tapButtons("Menu", "Lock list", "Edit");
  await preview.phone.screenshot({ path: "screenshots/preview/picker.png" });
  await preview.openApp("Feed");
  await preview.phone.screenshot({ path: "screenshots/preview/shield.png" });
  await preview.tapButtons("Sit to unlock");
  await preview.phone.screenshot({
    path: "screenshots/preview/notification.png",
  });
});

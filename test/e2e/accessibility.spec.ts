import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator } from "@playwright/test";

import { test } from "./preview";
import { SCREEN_STATES } from "./screen-states";
import { doubleTextSize } from "./text-scale";

const CONTROL_SELECTOR =
  "button, input, [role=button], [role=switch], [role=radio], [role=checkbox]";

function listSmallControls(app: Locator) {
  return app
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        )
        .map((control) => control.outerHTML),
    );
}

/** Lists text and controls that an ancestor still cuts off after scrolling vertically to them. */
function listClippedElements(app: Locator) {
  return app
    .locator(`[dir], ${CONTROL_SELECTOR}`)
    .filter({ visible: true })
    .evaluateAll((elements) => {
      function isClipped(element: Element) {
        const box = element.getBoundingClientRect();
        let canScroll = false;
        for (
          let ancestor = element.parentElement;
          ancestor;
          ancestor = ancestor.parentElement
        ) {
          const { overflowX, overflowY } = getComputedStyle(ancestor);
          if (overflowX === "visible") continue;
          const bounds = ancestor.getBoundingClientRect();
          canScroll ||= overflowY === "auto";
          if (
            box.left < bounds.left - 1 ||
            box.left + Math.max(box.width, element.scrollWidth) >
              bounds.right + 1
          )
            return true;
          if (
            !canScroll &&
            (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1)
          )
            return true;
        }
        return false;
      }
      return elements
        .filter(isClipped)
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}

test.use({ viewport: { width: 375, height: 667 } });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`${name} is accessible on a small phone`, async ({ preview, page }) => {
    await openState(preview);
    const app = preview.phone.locator(".app");

    const { violations } = await new AxeBuilder({ page })
      .include(".app")
      .analyze();
    expect
      .soft(
        violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        ),
        "axe violations",
      )
      .toEqual([]);
    expect
      .soft(await listSmallControls(app), "controls under 44 points")
      .toEqual([]);
    expect.soft(await listClippedElements(app), "clipped elements").toEqual([]);
    await doubleTextSize(app);
    expect
      .soft(
        await listClippedElements(app),
        "clipped elements at double text size",
      )
      .toEqual([]);
  });
}

for (const [reducedMotion, expectedWidthCount] of [
  ["reduce", 1],
  ["no-preference", 3],
] as const) {
  test(`with the motion setting ${reducedMotion}, the ring has ${expectedWidthCount} of 3 sampled sizes`, async ({
    preview,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await SCREEN_STATES["timer-breath"](preview);
    const widths = new Set();
    for (const durationMs of [300, 700, 1100]) {
      await page.clock.runFor(durationMs);
      widths.add((await page.getByTestId("breath-ring").boundingBox()).width);
    }
    expect(widths.size).toBe(expectedWidthCount);
  });
}

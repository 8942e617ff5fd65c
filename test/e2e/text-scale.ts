import type { Locator } from "@playwright/test";

import { MAX_AXIS_FONT_SCALE, MAX_SCALED_FONT_SIZE } from "@/constants/theme";

/** Doubles the text in `root` as Dynamic Type would, within the app's `maxFontSizeMultiplier` limits. */
export async function doubleTextSize(root: Locator) {
  await root.evaluate(
    (rootElement, limits) => {
      const measurements = [
        ...rootElement.querySelectorAll<HTMLElement>("[dir], input"),
      ].map((element) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        return {
          element,
          fontFamily,
          fontSize: parseFloat(fontSize),
          lineHeight: parseFloat(lineHeight),
        };
      });
      for (const {
        element,
        fontFamily,
        fontSize,
        lineHeight,
      } of measurements) {
        if (fontFamily === "feather") continue;
        const maxScale = element.closest("[role=img]")
          ? limits.MAX_AXIS_FONT_SCALE
          : Math.max(1, limits.MAX_SCALED_FONT_SIZE / fontSize);
        const scale = Math.min(2, maxScale);
        element.style.fontSize = `${fontSize * scale}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      }
    },
    { MAX_AXIS_FONT_SCALE, MAX_SCALED_FONT_SIZE },
  );
}

/** Renders the app icon, the splash image and the shield icon from the bowl mark. */
import renderImage from "sharp";

import { bowlMark } from "@/constants/bowl-mark";
import { gradients, palette } from "@/constants/theme";

const waveMarkup = bowlMark.waves.map(
  ({ path, opacity }) =>
    `<path d="${path}" opacity="${opacity}" fill="none" stroke="${palette.bowl}"
      stroke-width="${bowlMark.waveWidth}" stroke-linecap="round"/>`,
);
const markMarkup = `<path d="${bowlMark.bodyPath}" fill="${palette.bowl}"/>${waveMarkup.join("")}`;
const iconMarkup = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${gradients.sit[0]}"/><stop offset="1" stop-color="${gradients.sit[1]}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>
  <svg x="12%" y="11%" width="76%" height="76%" viewBox="${bowlMark.viewBox}">${markMarkup}</svg>`;

function createSvg(markup: string, size: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${bowlMark.viewBox}">${markup}</svg>`,
  );
}

// The App Store rejects an icon that has an alpha channel.
void renderImage(createSvg(iconMarkup, 1024))
  .removeAlpha()
  .toFile("assets/images/icon.png");
void renderImage(createSvg(markMarkup, 512)).toFile("assets/images/splash.png");
void renderImage(createSvg(markMarkup, 288)).toFile(
  "targets/shield-configuration/ShieldIcon@3x.png",
);

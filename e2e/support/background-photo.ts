import type { Page } from "@playwright/test";

import { getButton } from "./actions";

const TOWER_ROWS = [
  { color: "#5a3f78", roofY: 430, towerWidth: 50 },
  { color: "#28204a", roofY: 760, towerWidth: 80 },
  { color: "#05050c", roofY: 1080, towerWidth: 115 },
];

function drawTowerRow({ color, roofY, towerWidth }: (typeof TOWER_ROWS)[number]): string {
  return Array.from({ length: 16 }, (_, index) => {
    const y = roofY + 260 * Math.sin(index * index + towerWidth);
    const bounds = `x="${index * towerWidth}" y="${y}" width="${towerWidth - 6}" height="1700"`;
    return `<rect ${bounds} fill="${color}"/><rect ${bounds} fill="url(#windows)"/>`;
  }).join("");
}

/** A city at sunset: fine detail, and both near-black and near-white areas. */
const SKYLINE_SVG = `<svg viewBox="0 0 800 1700" style="position:fixed;inset:0">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#06103d"/><stop offset=".14" stop-color="#b8337a"/>
    <stop offset=".26" stop-color="#ff8a2b"/><stop offset=".4" stop-color="#ffe9a8"/>
  </linearGradient>
  <filter id="clouds">
    <feTurbulence type="fractalNoise" baseFrequency=".003 .016" numOctaves="5" seed="4"/>
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 .8  0 0 0 0 .7  0 0 0 5 -2.6"/>
  </filter>
  <pattern id="windows" width="57" height="83" patternUnits="userSpaceOnUse">
    <path d="M5 6h9v13H5zM43 6h9v13h-9zM24 34h9v13h-9zM5 62h9v13H5z" fill="#ffd36b"/>
    <path d="M43 34h9v13h-9z" fill="#e8fbff"/>
  </pattern>
  <rect width="800" height="1700" fill="url(#sky)"/>
  <circle cx="560" cy="400" r="110" fill="#fffdf2"/>
  <rect width="800" height="700" filter="url(#clouds)"/>
  ${TOWER_ROWS.map(drawTowerRow).join("")}
</svg>`;

/** Picks a busy picture as the background. `page` must show Settings. */
export async function chooseBackgroundPhoto(page: Page): Promise<void> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setViewportSize({ width: 400, height: 850 });
  await drawingPage.setContent(SKYLINE_SVG);
  const buffer = await drawingPage.screenshot({ type: "jpeg" });
  await drawingPage.close();

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /Choose a photo/).click();
  await (await fileChooser).setFiles({ name: "skyline.jpg", mimeType: "image/jpeg", buffer });
  await getButton(page, /Your photo/).waitFor();
}

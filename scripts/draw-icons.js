// Draws the phone app's icons and splash into mobile/assets. Run it after changing the mark.
import { fileURLToPath } from "node:url";
import { launchChromium } from "../e2e/support/chromium.js";
import { colors } from "../mobile/src/theme.js";

// A bound logbook with a tick on its cover, in a box of 100 by 100.
const MARK = `
  <mask id="cut">
    <rect x="16" y="6" width="68" height="88" rx="11" fill="white"/>
    <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">
      <path d="M28 0V100" stroke-width="3"/>
      <path d="M42 52L52 63L71 38" stroke-width="7"/>
    </g>
  </mask>
  <rect width="100" height="100" fill="white" mask="url(#cut)"/>`;

// `share` is how much of the picture the mark takes. Android crops an adaptive icon to its middle 61%.
const PICTURES = {
  icon: { size: 1024, share: 0.66, ground: colors.primary },
  "adaptive-icon": { size: 1024, share: 0.5 },
  splash: { size: 512, share: 0.62 },
  "notification-icon": { size: 96, share: 1 },
  favicon: { size: 48, share: 0.76, ground: colors.primary },
};

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, { size, share, ground = "none" }] of Object.entries(PICTURES)) {
  const side = 100 / share;
  const corner = (100 - side) / 2;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <body style="margin: 0; background: ${ground}">
      <svg style="display: block" viewBox="${corner} ${corner} ${side} ${side}">${MARK}</svg>
    </body>`);
  const path = fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: ground === "none" });
}
await browser.close();

// Writes the PNG files in assets/ from the logo's geometry: npx tsx scripts/renderIcons.ts
import { chromium } from '@playwright/test';

import { LOGO_PATH } from '../src/components/logoGeometry';
import { findChromium } from '../test/support/findChromium';

interface IconFile {
  name: string;
  pixelSize: number;
  /** Size of the logo as a fraction of the image. */
  logoScale: number;
  /** Corner radius of the blue background in percent; no background if absent. */
  backgroundRadius?: number;
}

// Android masks an adaptive icon to the central 61 % of the image, and a splash icon to a circle.
const ICON_FILES: IconFile[] = [
  { name: 'icon', pixelSize: 1024, logoScale: 0.74, backgroundRadius: 0 },
  { name: 'adaptive-icon', pixelSize: 1024, logoScale: 0.5 },
  { name: 'monochrome-icon', pixelSize: 1024, logoScale: 0.5 },
  { name: 'notification-icon', pixelSize: 96, logoScale: 1 },
  { name: 'splash-icon', pixelSize: 1024, logoScale: 0.68, backgroundRadius: 50 },
];

function createSvg({ pixelSize, logoScale, backgroundRadius }: IconFile): string {
  const offset = 50 * (1 - logoScale);
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${backgroundRadius}" fill="url(#blue)" />`;
  return `
    <svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100" style="display: block">
      <linearGradient id="blue" x2="0" y2="1">
        <stop stop-color="#2590F5" /><stop offset="1" stop-color="#0862C8" />
      </linearGradient>
      ${background}
      <g transform="translate(${offset} ${offset}) scale(${logoScale})">
        <path d="${LOGO_PATH}" fill="white" fill-rule="evenodd" />
      </g>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const iconFile of ICON_FILES) {
    await page.setContent(`<body style="margin: 0">${createSvg(iconFile)}</body>`);
    await page.locator('svg').screenshot({
      path: `assets/${iconFile.name}.png`,
      omitBackground: iconFile.backgroundRadius !== 0,
    });
  }
  await browser.close();
}

void renderIcons();

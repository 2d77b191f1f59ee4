import { chromium } from '@playwright/test';

import { PALETTES, type Palette } from '@/constants/colors';
import { MARK } from '@/constants/mark';

import { findChromium } from '../e2e/support/environment';

interface IconOptions {
  size: number;
  /** The mark's share of the image width. */
  markShare: number;
  palette?: Palette;
  background?: string;
  /** Draws all arcs in one colour. */
  stroke?: string;
}

const ICONS: Record<string, IconOptions> = {
  icon: { size: 1024, markShare: 0.64, background: PALETTES.light.surface },
  'adaptive-icon': { size: 1024, markShare: 0.46 },
  'monochrome-icon': { size: 1024, markShare: 0.46, stroke: 'white' },
  'notification-icon': { size: 96, markShare: 0.86, stroke: 'white' },
  splash: { size: 512, markShare: 0.96 },
  'splash-dark': { size: 512, markShare: 0.96, palette: PALETTES.dark },
};

function createIconHtml({
  markShare,
  palette = PALETTES.light,
  background = 'none',
  stroke,
}: IconOptions): string {
  const arcs = MARK.colors.map(
    (color, index) =>
      `<path d="${MARK.arcPath}" transform="rotate(${index * 90} 50 50)" stroke="${stroke ?? palette[color]}"/>`,
  );
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="0 0 100 100" style="width: ${markShare * 100}vw" fill="none" stroke-linecap="round"
      stroke-width="${MARK.strokeWidth}">${arcs.join('')}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [name, options] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: options.size, height: options.size } });
    await page.setContent(createIconHtml(options));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: !options.background });
  }
  await browser.close();
}

void generateIcons();

import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

const IMAGE_SIZE = 1024;

/** The splash image is the icon in a circle. */
const CORNER_RADII = { icon: '0', splash: '50%' };

async function generateImages(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, radius] of Object.entries(CORNER_RADII)) {
    const css = `body { margin: 0 } svg { display: block; border-radius: ${radius} }`;
    await page.setContent(`<style>${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();

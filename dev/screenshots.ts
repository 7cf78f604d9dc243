import path from 'node:path';
import { chromium } from '@playwright/test';
import { runCommand } from '../server/command';
import { PROJECT_DIR } from '../server/settings';
import { chromiumOptions } from './chromium';
import { runWithPreview } from './previewProcess';
import { openMap } from './walkthrough';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIR, 'docs', 'screenshots');
/** Covers the launch and the loading of a screen's map. */
const SETTLE_MS = 5000;

/** The screens that the README shows. */
const SCREENS = [
  { name: 'map', link: 'map?camera=51.3,16.5,4.3', colorScheme: 'light' },
  { name: 'plant', link: 'plant/coal-103216', colorScheme: 'light' },
  { name: 'country', link: 'country/POL', colorScheme: 'dark' },
  { name: 'outlook', link: 'outlook?area=country:IDN', colorScheme: 'dark' },
] as const;

async function captureScreens(url: string): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 1.5 });
  await openMap(page, url);
  for (const { name, link, colorScheme } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${url}/${link}`);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  }
  await browser.close();
}

runCommand(() => runWithPreview([], captureScreens));

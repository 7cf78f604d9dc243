import path from 'node:path';
import { chromium } from '@playwright/test';
import { runCommand } from '../server/command';
import { PROJECT_DIR } from '../server/settings';
import { chromiumOptions } from './chromium';
import { runWithPreview } from './previewProcess';
import { createWalkthrough, openMap, runStep } from './walkthrough';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIR, 'docs', 'screenshots');
/** Covers a screen's animation and the loading of its mini map. */
const SETTLE_MS = 2500;

/** The walkthrough steps that the README shows, by colour scheme. */
const STEP_NAMES = {
  light: ['map', 'plant'],
  dark: ['country-grid', 'coal-phase-out'],
};

async function captureScreens(url: string, colorScheme: keyof typeof STEP_NAMES): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 1.5 });

  async function captureIfListed(stepName: string): Promise<void> {
    if (!STEP_NAMES[colorScheme].includes(stepName)) return;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${stepName}.png`) });
  }

  await openMap(page, url);
  await captureIfListed('map');
  for (const step of createWalkthrough(page)) {
    await runStep(step);
    if (step.name) await captureIfListed(step.name);
  }
  await browser.close();
}

runCommand(() =>
  runWithPreview([], async (url) => {
    await captureScreens(url, 'light');
    await captureScreens(url, 'dark');
  }),
);

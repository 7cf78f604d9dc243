import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium';
import { PROJECT_DIR } from '../../server/settings';

/** Leaves only WebGL on the emulated GPU, which saves about a third of a test's CPU time. */
const CPU_RENDERING_ARGS = [
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
  '--disable-accelerated-2d-canvas',
];

/**
 * Runs browser tests on a phone-sized page served by `command`, with `dataDir` as its DATA_DIR.
 * Set PREVIEW_URL to use a preview that is already running.
 */
export function browserTests(
  name: string,
  port: number,
  command: string,
  dataDir = path.join(PROJECT_DIR, '.data', `test-${name}`),
): PlaywrightTestConfig {
  const url = process.env.PREVIEW_URL ?? `http://127.0.0.1:${port}`;
  const env = {
    PORT: String(port),
    HOST: '127.0.0.1',
    DATA_DIR: dataDir,
  };
  return {
    outputDir: path.join(PROJECT_DIR, 'test-results', name),
    forbidOnly: !!process.env.CI,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
      baseURL: url,
      // Without this, a missing control waits for the whole test's timeout.
      actionTimeout: 30_000,
      viewport: { width: 390, height: 844 },
      // The time zone decides which part of the world the map opens on.
      timezoneId: 'UTC',
      screenshot: 'only-on-failure',
      launchOptions: chromiumOptions(CPU_RENDERING_ARGS),
    },
    webServer: process.env.PREVIEW_URL
      ? undefined
      : { command, cwd: PROJECT_DIR, env, url, timeout: 600_000 },
  };
}

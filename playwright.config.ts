import { defineConfig } from '@playwright/test';
import { browserTests } from './test/browser/config';

export default defineConfig({
  ...browserTests('sample', 8797, 'npm run dev -- --sample --built'),
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '100%',
  // The walkthroughs take longest, so they start first.
  projects: [
    { name: 'walkthrough', testMatch: 'walkthrough.spec.ts' },
    { name: 'flows', testIgnore: ['walkthrough.spec.ts', '**/browser/real/**'] },
  ],
});

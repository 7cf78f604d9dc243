import { defineConfig } from '@playwright/test';
import { browserTests } from './test/browser/config';

export default defineConfig({
  ...browserTests('sample', 8797, 'npm run dev -- --sample --built'),
  testDir: 'test/browser',
  testIgnore: '**/browser/real/**',
});

import { defineConfig } from '@playwright/test';
import { browserTests } from '../config';

export default defineConfig(
  browserTests('real', 8798, 'npm run data:build && npm run dev -- --built'),
);

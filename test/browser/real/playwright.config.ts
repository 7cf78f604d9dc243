import { defineConfig } from '@playwright/test';
import { REAL_DATA_DIR } from '../../data/realDataset';
import { browserTests } from '../config';

export default defineConfig(browserTests('real', 8798, 'npm run dev -- --built', REAL_DATA_DIR));

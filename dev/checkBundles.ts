import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { runCommand } from '../server/command';
import { buildPhoneBundles } from './expo';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.string(),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const NOT_SHIPPED = /^\/(dev|test|bench|server)\/|^\/(src|domain|map-page)\/__tests__\//;

// Builds both phone bundles, prints their sizes, and fails if either holds development code.
runCommand(async () => {
  const dist = await buildPhoneBundles('https://wattglobe.invalid');
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(dist, file), 'utf8'));
  const megabytes = (files: string[]): string =>
    (files.reduce((sum, file) => sum + statSync(path.join(dist, file)).size, 0) / 1e6).toFixed(1);

  const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
    if (!sources.includes('/src/App.tsx'))
      throw new Error(`The ${platform} source map does not name the app's files`);
    const strays = sources.filter((source) => NOT_SHIPPED.test(source));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

    const assetFiles = [...new Set(assets.map((asset) => asset.path))];
    console.log(
      `${platform}: ${megabytes([bundle])} MB of code with the map page, ${megabytes(assetFiles)} MB of fonts and images, ` +
        `${sources.length} modules, none from dev/ or test/`,
    );
  }
});

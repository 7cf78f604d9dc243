import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readAtlas } from './basemap/atlas';
import { cutTiles } from './basemap/tiles';
import { pageTemplate } from './template';

const OUTPUT = path.join(__dirname, 'html.js');

/** Changes with the page, the code that cuts its tiles, or any package. */
function fingerprint(pageWithoutTiles: string): string {
  const basemap = readdirSync(path.join(__dirname, 'basemap')).map((name) => `basemap/${name}`);
  const hash = createHash('sha256').update(pageWithoutTiles);
  for (const file of [...basemap, '../package-lock.json']) {
    hash.update(readFileSync(path.join(__dirname, file)));
  }
  return hash.digest('hex');
}

async function buildPage(): Promise<void> {
  const pageWith = await pageTemplate();
  const heading = `// Written by \`npm run map:build\` from sources ${fingerprint(pageWith({}))}\n`;
  if (existsSync(OUTPUT) && readFileSync(OUTPUT, 'utf8').startsWith(heading)) return;

  const html = pageWith(cutTiles(readAtlas()));
  // A partial file would have a valid heading, so the next run would not rebuild it.
  const temporaryPath = `${OUTPUT}.tmp`;
  writeFileSync(temporaryPath, `${heading}export const mapPageHtml = ${JSON.stringify(html)};\n`);
  renameSync(temporaryPath, OUTPUT);
  console.log(`Built the map page: ${(html.length / 1e6).toFixed(1)} MB`);
}

void buildPage();

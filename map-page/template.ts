import { createHash } from 'node:crypto';
import path from 'node:path';
import { build } from 'esbuild';
import type { Tiles } from './basemap/schema';

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'page', entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles[0].text;
}

const hashOf = (text: string): string =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** The map page with its script, styles, fonts and tiles inside it. Its policy allows no request. */
export async function pageTemplate(): Promise<(tiles: Tiles) => string> {
  const [script, styles] = await Promise.all([bundle('main.ts'), bundle('page.css')]);
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    // The worker imports MapLibre's code from a blob, after the polyfills.
    `script-src ${hashOf(script)} blob:`,
    `style-src ${hashOf(styles)}`,
    'font-src data:',
    'worker-src blob:',
  ];

  return (tiles) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Map</title>
<style>${styles}</style>
</head>
<body>
<div id="map"></div>
<div id="marker-buttons"></div>
<script id="tiles" type="application/json">${JSON.stringify(tiles)}</script>
<script>${script}</script>
</body>
</html>`;
}

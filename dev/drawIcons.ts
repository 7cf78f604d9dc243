import path from 'node:path';
import { chromium } from '@playwright/test';
import { runCommand } from '../server/command';
import { PROJECT_DIR } from '../server/settings';
import { colorRoles } from '../src/theme/colors';
import { logoPaths, type LogoPath } from '../src/theme/logo';
import { chromiumOptions } from './chromium';

const SIZE = 1024;
const { light, dark } = colorRoles;
const onTeal = logoPaths(light.onPrimary, light.primary);

/** `margin` is in hundredths of the mark's width. Android crops its icon to the middle two thirds. */
const PICTURES = [
  { name: 'icon', paths: onTeal, margin: 19, background: light.primary },
  { name: 'adaptive-icon', paths: onTeal, margin: 52, background: 'none' },
  {
    name: 'splash-light',
    paths: logoPaths(light.primary, light.onPrimary),
    margin: 0,
    background: 'none',
  },
  {
    name: 'splash-dark',
    paths: logoPaths(dark.primary, dark.onPrimary),
    margin: 0,
    background: 'none',
  },
];

function toSvg({ d, fill, stroke = 'none', strokeWidth = 0, opacity = 1 }: LogoPath): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
}

runCommand(async () => {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { name, paths, margin, background } of PICTURES) {
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
    await page.setContent(`<body style="margin:0;background:${background}">
      <svg style="display:block" viewBox="${viewBox}" stroke-linejoin="round">${paths.map(toSvg).join('')}</svg>`);
    await page.screenshot({
      path: path.join(PROJECT_DIR, 'assets', `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
});

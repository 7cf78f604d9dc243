import type { Frame, Page } from '@playwright/test';
import axe from 'axe-core';
import {
  createWalkthrough,
  openMap,
  runStep,
  WALKTHROUGH_PARTS,
  type WalkthroughPart,
} from '../../dev/walkthrough';
import { expect, openApp, test } from './app';
import { enlargeText } from './largeText';

/** Longer than the fade and slide animations, during which contrast and positions are wrong. */
const ANIMATION_MS = 500;

/** `region` is the slowest rule, and its violations are never serious. */
const ALL_RULES: axe.RunOptions = { rules: { region: { enabled: false } } };

/** The only rules whose result depends on the colour scheme. */
const COLOR_RULES: axe.RunOptions = { runOnly: ['color-contrast', 'link-in-text-block'] };

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

/** Runs `findProblems` on each screen of `part`, and prefixes its results with the screen's name. */
async function auditScreens(
  page: Page,
  part: WalkthroughPart,
  findProblems: () => Promise<string[]>,
) {
  if (part === 'Map') await openMap(page, '/');
  else await openApp(page, '/saved');
  const problems = await findProblems();
  for (const step of createWalkthrough(page, [part])) {
    await runStep(step);
    if (!step.name) continue;
    await page.waitForTimeout(ANIMATION_MS);
    problems.push(...(await findProblems()).map((problem) => `${step.name}: ${problem}`));
  }
  return problems;
}

/** Audits one document, without the frames inside it. */
async function findSeriousViolations(target: Page | Frame, rules: axe.RunOptions) {
  if (!(await target.evaluate(() => 'axe' in window))) await target.evaluate(axe.source);
  const violations: axe.Result[] = await target.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { ...rules, iframes: false, resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes[0].html}`);
}

/** Returns the text that extends past the viewport's sides, outside any horizontal scroll view. */
function findOverflowingText(page: Page) {
  return page.locator('#root [dir=auto]:not([inert] *)').evaluateAll((elements) => {
    const isInScrollView = (element: Element | null) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScrollView(element.parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInScrollView(element);
      })
      .map(({ textContent }) => textContent!);
  });
}

for (const part of WALKTHROUGH_PARTS) {
  test.describe(`from the ${part} tab`, () => {
    test('axe finds no serious violation on any light screen', async ({ page }) => {
      const findViolations = () => findSeriousViolations(page, ALL_RULES);

      expect(await auditScreens(page, part, findViolations)).toEqual([]);
    });

    test('axe finds no colour violation on any dark screen', async ({ page }) => {
      await page.emulateMedia({ colorScheme: 'dark' });
      const findViolations = () => findSeriousViolations(page, COLOR_RULES);

      expect(await auditScreens(page, part, findViolations)).toEqual([]);
    });

    test('no text overflows a 320-point screen at 1.5 times the text size', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 568 });
      await enlargeText(page, 1.5);

      expect(await auditScreens(page, part, () => findOverflowingText(page))).toEqual([]);
    });
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation in the ${colorScheme} map page`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openMap(page, '/');

    expect(await findSeriousViolations(page.frames()[1], ALL_RULES)).toEqual([]);
  });
}

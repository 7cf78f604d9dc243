import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createWalkthrough, openMap, runStep } from '../../dev/walkthrough';
import { expect, test } from './app';
import { enlargeText } from './largeText';

/** Longer than the fade and slide animations, during which contrast and positions are wrong. */
const ANIMATION_MS = 500;

/** The only rules whose result depends on the colour scheme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

/** Runs `findProblems` on every screen, and returns its results prefixed with the screen's name. */
async function auditScreens(page: Page, findProblems: (page: Page) => Promise<string[]>) {
  await openMap(page, '/?tablet');
  const problems = await findProblems(page);
  for (const step of createWalkthrough(page)) {
    await runStep(step);
    if (!step.name) continue;
    await page.waitForTimeout(ANIMATION_MS);
    problems.push(...(await findProblems(page)).map((problem) => `${step.name}: ${problem}`));
  }
  return problems;
}

/** Legacy mode opens no extra tab per run, but cannot enter the map's frame, which has its own test. */
function createScreenAudit(page: Page) {
  return new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
}

async function findSeriousViolations(audit: AxeBuilder) {
  const { violations } = await audit.analyze();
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

test('axe finds no serious violation on any light screen', async ({ page }) => {
  const violations = await auditScreens(page, () => findSeriousViolations(createScreenAudit(page)));

  expect(violations).toEqual([]);
});

test('axe finds no colour violation on any dark screen', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  const violations = await auditScreens(page, () =>
    findSeriousViolations(createScreenAudit(page).withRules(COLOR_RULES)),
  );

  expect(violations).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation in the ${colorScheme} map page`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openMap(page, '/?tablet');

    expect(await findSeriousViolations(new AxeBuilder({ page }))).toEqual([]);
  });
}

test('no text overflows a 320-point screen at 1.5 times the text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page, 1.5);

  expect(await auditScreens(page, findOverflowingText)).toEqual([]);
});

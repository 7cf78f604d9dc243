import type { Locator, Page } from '@playwright/test';

export interface WalkthroughStep {
  /** Set on a step that ends on a screen or state to capture, audit or time. */
  name?: string;
  target: Locator;
  /** Typed into `target`. Without it, `target` is clicked. */
  text?: string;
  /** Visible once the step has taken effect. */
  expected?: Locator;
}

type Role = Parameters<Page['getByRole']>[0];

export const WALKTHROUGH_PARTS = ['Map', 'Live Grid', 'Leaderboards', 'Stats', 'Saved'] as const;

export type WalkthroughPart = (typeof WALKTHROUGH_PARTS)[number];

/**
 * Steps through every screen, valid on the sample and on the real dataset. The Map part starts on
 * the map, and each other part on any tab. The screenshot script, the accessibility tests and the
 * screen benchmark all run them.
 */
export function createWalkthrough(
  page: Page,
  parts: readonly WalkthroughPart[] = WALKTHROUGH_PARTS,
): WalkthroughStep[] {
  const find = (role: Role, name: string | RegExp): Locator =>
    page.getByRole(role, { name, exact: true }).first();
  const findButton = (name: string | RegExp): Locator => find('button', name);
  const findRow = (testId: string): Locator =>
    page.getByRole('button').and(page.getByTestId(testId)).first();
  const searchField = page.getByRole('searchbox').last();
  const nameField = page.getByRole('textbox');
  const back = { target: findButton('Back') };
  const close = { target: findButton('Close') };
  const createStep = (name: string, target: Locator, expected?: Locator): WalkthroughStep => ({
    name,
    target,
    expected,
  });

  const stepsByPart: Record<WalkthroughPart, WalkthroughStep[]> = {
    Map: [
      createStep('legend', findButton('Legend'), find('dialog', 'Legend')),
      close,
      createStep('map-by-co2', find('radio', 'CO₂')),
      { target: find('radio', 'MW') },
      createStep('map-in-2025', find('slider', 'Year'), findButton('Today')),
      { target: findButton('Today') },
      createStep('table', findButton('Table'), findRow('table-row')),
      createStep('table-by-name', findButton('Sort by name')),
      { target: findButton('Show map') },
      createStep('filters', findButton('Filters'), find('checkbox', 'Europe')),
      createStep('filter-fuel', find('checkbox', 'Coal')),
      createStep('filter-continent', find('checkbox', 'Europe')),
      createStep('filter-countries', findButton('Choose countries'), find('dialog', 'Countries')),
      close,
      createStep('map-filtered', findButton('Close')),
      createStep('search-empty', searchField),
      { ...createStep('search-set', searchField, findRow('set-result')), text: 'coal poland' },
      { target: findButton('Clear search') },
      { ...createStep('search', searchField, findRow('plant-row')), text: 'belchatow power' },
      createStep('map-plant', findRow('plant-row'), findRow('preview-card')),
      createStep('plant', findRow('preview-card'), find('heading', 'Facts')),
      createStep('share', findButton('Share'), find('dialog', /Share/)),
      close,
      createStep('citation', findRow('figure:Capacity'), findButton('Copy citation')),
      close,
      createStep('calculator', findButton('Calculator'), page.getByTestId('annual')),
      back,
      createStep('owner', findButton(/^Owner/), findRow('figure:Operating capacity')),
      back,
      createStep('country', findButton(/^Country/), find('heading', 'Capacity by fuel')),
      back,
      createStep('save-to-list', findButton('Save to a list'), nameField),
      { target: nameField, text: 'Coal EU\n' },
      { target: findButton('Add to Compare') },
      createStep('compare-one', findButton('Open Compare'), findButton('Add plants')),
      { target: findButton('Add plants') },
      { ...createStep('plant-picker', searchField, findButton(/^Eraring/)), text: 'eraring' },
      { target: findButton(/^Eraring/) },
      createStep('compare', findButton('Done'), page.getByTestId('compare-column').nth(1)),
      back,
      back,
      createStep('saved', find('tab', 'Saved'), findButton(/^Coal EU/)),
      createStep('list', findButton(/^Coal EU/), findButton('Show on map')),
      back,
    ],
    'Live Grid': [
      createStep('live-grid', find('tab', 'Live Grid'), findRow('grid-row')),
      createStep('live-grid-ranking', find('radio', 'Dirtiest'), findButton('Share ranking')),
      createStep('live-grid-map', findButton('Show map'), find('slider', 'Hour')),
      { target: findButton('Show list') },
      { target: searchField, text: 'germany' },
      createStep('country-grid', findButton(/Germany/), find('heading', '24-hour mix')),
      createStep('grid-week', find('radio', '7 days'), find('heading', '7-day mix')),
      back,
      { target: findButton('Clear search') },
      { target: searchField, text: 'california' },
      createStep('zone-grid', findButton(/California/), find('heading', '24-hour mix')),
      createStep('grid-zones', findButton('United States grid'), find('heading', 'Zones')),
      back,
      back,
    ],
    Leaderboards: [
      createStep('leaderboards', find('tab', 'Leaderboards'), findRow('plant-row')),
      createStep('share-ranking', findButton('Share ranking'), findButton('Share image')),
      close,
      createStep('oldest', find('radio', 'Oldest')),
      createStep('companies', find('radio', 'Companies'), findRow('company-row')),
      { target: findRow('company-row') },
      createStep('holdings', page.getByTestId('subset:operating'), findButton('Company page')),
      back,
      back,
      createStep('polluting-plants', find('radio', 'Polluting plants')),
      createStep('most-polluting', find('radio', 'Polluting countries'), findRow('country-row')),
      { target: findButton(/United States/) },
      createStep('region', findRow('subarea-row'), findButton(/^Country/)),
      back,
      createStep('compare-countries', findButton('Compare with others'), findRow('compared-area')),
      createStep('world', findButton(/^World/), find('heading', 'Countries')),
      back,
      back,
      back,
      createStep('cleanest', find('radio', 'Cleanest countries')),
      createStep('cleanest-map', find('checkbox', 'Show as map'), page.getByText('Tap a country')),
    ],
    Stats: [
      createStep('stats', find('tab', 'Stats'), find('heading', 'The world')),
      createStep('transition', findButton('Transition'), find('heading', 'Transition score')),
      createStep('pace', find('radio', 'Pace'), find('heading', 'Pace of change')),
      createStep('coal-phase-out', find('radio', 'Coal phase-out')),
      createStep('renewables', find('radio', 'Renewables')),
      back,
      createStep('outlook', findButton('Outlook'), find('heading', 'Undated units')),
      createStep('outlook-changes', find('radio', 'Added and closed')),
      createStep('outlook-co2', find('radio', 'CO₂'), find('heading', 'Committed CO₂')),
      createStep('committed-plants', findRow('fact:Operating'), page.getByTestId('plants-total')),
      close,
      back,
      createStep('being-built', findButton('Being built'), findRow('part-row')),
      createStep('being-built-by-company', find('radio', 'By company')),
      back,
      createStep('retiring-soon', findButton('Retiring Soon'), find('radio', 'Announced')),
      createStep('announced-closures', find('radio', 'Announced')),
      back,
      createStep('sources', findButton(/^Sources and method/), find('heading', 'Method')),
      createStep('privacy', findButton(/^Privacy policy/), find('dialog', 'Privacy policy')),
      close,
      createStep('licences', findButton(/^Open-source licences/), findButton(/^@babel/)),
      close,
      back,
    ],
    Saved: [
      { target: find('tab', 'Saved') },
      createStep('import-list', findButton('Import a list'), findButton('Choose a file')),
      back,
      createStep('backup', findButton('Back up and restore'), findButton('Choose a backup')),
      back,
      { target: findButton('New list') },
      { target: nameField, text: 'Draft\n', expected: findButton('Add plants') },
      back,
      // Last, so that the Undo toast appears in no other step.
      { target: findButton('Rename or delete Draft') },
      { target: findButton('Delete') },
      createStep('recently-deleted', findButton(/^Recently deleted/), findRow('deleted-item')),
    ],
  };
  return parts.flatMap((part) => stepsByPart[part]);
}

/** Loads `url` and waits until the map has drawn its markers. */
export async function openMap(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.frameLocator('iframe').getByRole('button').first().waitFor({ timeout: 90_000 });
}

export async function runStep({ target, text, expected }: WalkthroughStep): Promise<void> {
  if (text === undefined) await target.click();
  else await target.pressSequentially(text, { delay: 100 });
  await expected?.waitFor();
}

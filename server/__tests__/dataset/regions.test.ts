import { createRegionFeature } from '../../../test/fixtures/sourceRows';
import { loadSources } from '../../dataset/build';
import type { RegionFinder } from '../../dataset/geo/regions';
import { createSmallSources } from './helpers';

const SITE = {
  countryCode: 'DEU',
  regionName: null,
  isLocationApproximate: false,
  lat: 49,
  lon: 11,
};

let findRegion: RegionFinder;

beforeAll(async () => {
  const sources = await createSmallSources({
    regions: [
      createRegionFeature('DE-BY', 'Bayern', 48, 10, { name_en: 'Bavaria' }),
      createRegionFeature('DE-BW', 'Baden-Württemberg', 48, 8),
      createRegionFeature('GB-FIF', 'Fife', 55, -4, { geonunit: 'Scotland' }),
      createRegionFeature('UA-43', 'Crimea', 44, 33, { iso_a2: 'RU' }),
    ],
  });
  ({ findRegion } = await loadSources(sources, () => {}, sources.manifest));
});

test('a region has a URL-safe id and keeps the accents of its name', () => {
  expect(findRegion({ ...SITE, lon: 9 })).toEqual({
    id: 'DEU-baden-wurttemberg',
    name: 'Baden-Württemberg',
    countryCode: 'DEU',
  });
});

test.each([
  ['with no stated region', {}, 'Bavaria'],
  ['that states a county', { regionName: 'Landkreis Passau' }, 'Bavaria'],
  ['just outside every region', { lon: 12.2 }, 'Bavaria'],
  ['far outside every region', { lon: 13 }, undefined],
  ['far offshore that states a region', { lon: 13, regionName: 'Bayern' }, 'Bavaria'],
  ['just across the border from its stated region', { lon: 9.9, regionName: 'Bayern' }, 'Bavaria'],
  [
    'exactly located far from its stated region',
    { lon: 9, regionName: 'Bayern' },
    'Baden-Württemberg',
  ],
  [
    'roughly located far from its stated region',
    { lon: 9, regionName: 'State of Bavaria', isLocationApproximate: true },
    'Bavaria',
  ],
  ["inside another country's region", { countryCode: 'AUT' }, undefined],
  ['in a British county', { countryCode: 'GBR', lat: 56, lon: -3 }, 'Scotland'],
  ['of Ukraine in Crimea', { countryCode: 'UKR', lat: 45, lon: 34 }, 'Crimea'],
])('the region of a site %s', (_, overrides, expectedName) => {
  expect(findRegion({ ...SITE, ...overrides })?.name).toBe(expectedName);
});

test('a region whose coordinates are text is refused', async () => {
  const geometry = { type: 'Polygon', coordinates: [[['10', '48']]] };
  const sources = await createSmallSources({
    regions: [{ ...createRegionFeature('DE-BY', 'Bayern', 48, 10), geometry }],
  });

  await expect(loadSources(sources, () => {}, sources.manifest)).rejects.toThrow(
    'at features.0.geometry.coordinates.0: expected positions of numbers',
  );
});

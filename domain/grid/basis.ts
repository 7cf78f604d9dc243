import type { Basis, CitedSource } from '../citation/basis';
import { formatNumber } from '../format/format';
import { GRID_FUEL_PROFILES, GRID_FUELS } from './fuels';
import { getGridName } from './grids';
import { describeArea } from './headline';
import { formatUtc } from './time';
import type { GridSnapshot } from './wire';

type Feed = Pick<GridSnapshot, 'source' | 'credit' | 'fetchedAt'>;

const SCOPE = 'Imports, exports and storage are not counted.';

/** Appends the server's `notice`, such as "Simulated", to text that is read outside the app. */
export function appendNotice(text: string, notice: string | null): string {
  return notice === null ? text : `${text} (${notice})`;
}

/** Names a grid on an image or in a citation, with the part that it covers and any notice. */
export function formatGridSubject(snapshot: GridSnapshot): string {
  const name = appendNotice(getGridName(snapshot), snapshot.notice);
  const area = describeArea(snapshot.area, snapshot);
  return area === null ? name : `${name}. ${area}`;
}

export function describeFeed(feed: Feed, title = 'Generation by fuel'): CitedSource {
  const release = `fetched ${formatUtc(feed.fetchedAt)}`;
  return { publisher: feed.source, title, release, licence: feed.credit };
}

/** One source for each publisher, with its latest fetch. */
export function describeFeeds(feeds: readonly Feed[]): CitedSource[] {
  const latestFeeds = new Map<string, Feed>();
  for (const feed of feeds) {
    const latestFeed = latestFeeds.get(feed.credit);
    if (!latestFeed || feed.fetchedAt > latestFeed.fetchedAt) latestFeeds.set(feed.credit, feed);
  }
  return [...latestFeeds.values()].map((feed) => describeFeed(feed));
}

function describeIntensityMethod(snapshot: GridSnapshot): string {
  const factors = GRID_FUELS.flatMap((fuel) => {
    const gPerKwh = snapshot.emissionFactorsGPerKwh[fuel];
    if (!gPerKwh || !snapshot.mwByFuel[fuel]) return [];
    return `${GRID_FUEL_PROFILES[fuel].label}: ${formatNumber(gPerKwh)} g/kWh`;
  });
  const formula = `Direct CO₂ of domestic generation: each fuel’s output times its emission factor, divided by all output in the hour. ${SCOPE}`;
  if (factors.length === 0) return formula;
  const origin =
    'The factors are the country’s own, or the world’s where it has none. Renewables and nuclear count as zero.';
  return `${formula}\n\n${origin}\n\n${factors.join('\n')}`;
}

/** The basis of each headline figure. */
export function describeHeadline(
  snapshot: GridSnapshot,
): Record<'intensity' | 'renewable' | 'generation', Basis> {
  const sources = [describeFeed(snapshot)];
  return {
    intensity: { label: 'Estimated', method: describeIntensityMethod(snapshot), sources },
    renewable: {
      label: 'Live feed',
      method: `The share of the hour’s output from solar, wind, hydro, geothermal, biomass, wave and tidal power and other renewables. Nuclear, waste and unknown fuel do not count as renewable. ${SCOPE}`,
      sources,
    },
    generation: {
      label: 'Live feed',
      method: `The hour’s mean output, summed over the fuels that the publisher reports. ${SCOPE}`,
      sources,
    },
  };
}

import { z } from 'zod';
import { DAY_MS } from '../../../domain/grid/time';
import { recoverFromNotFound } from '../http';
import { jsonOf } from '../reply';
import { wideRow } from '../samples';
import { GENTLE_PACE, type GridSource } from '../source';

/** By host. `suffix` completes the id at the newer address. */
const DATASETS: Record<string, { id: string; suffix: string }> = {
  guadeloupe: { id: 'mix-temps-reel-guadeloupe', suffix: '' },
  guyane: { id: 'production-d-electricite-par-filiere-en-temps-reel', suffix: '-guyane' },
  martinique: { id: 'production-delectricite-par-filiere-en-temps-reel', suffix: '-martinique' },
  reunion: { id: 'prod-electricite-temps-reel', suffix: '-974' },
};

/** Labels, row metadata, totals, shares, trade and storage. */
const NOT_GENERATION = /^(statut|jour|_.*|total|filiere_.*|part_.*|liaisons|.*stockage)$/;

/** A response covers about a day. Rows that are this much older than its newest are strays. */
const MAX_SPAN_MS = 2 * DAY_MS;

const CAVEAT = 'The figures are EDF’s estimates.';

export const edf: GridSource = {
  id: 'edf',
  name: 'EDF',
  credit: 'EDF open data, Licence Ouverte 2.0',
  ...GENTLE_PACE,
  hasSpotReadings: true,
  feeds: [
    { countryCode: 'GLP', key: 'guadeloupe', caveat: CAVEAT },
    { countryCode: 'GUF', key: 'guyane', caveat: `${CAVEAT} Total output may be overstated.` },
    { countryCode: 'MTQ', key: 'martinique', caveat: CAVEAT },
    {
      countryCode: 'REU',
      key: 'reunion',
      fuels: { charbon: 'biomass', diesel: 'biomass' },
      caveat: `${CAVEAT} The converted coal and diesel plants are counted as biomass.`,
    },
  ],
  fuels: {
    charbon: 'coal',
    diesel: 'oil',
    moteur_diesel: 'oil',
    moteurs_diesel: 'oil',
    moteurs_diesels: 'oil',
    tac: 'oil',
    turbines_combustion: 'oil',
    hydraulique: 'hydro',
    eolien: 'wind',
    photovoltaique: 'solar',
    geothermie: 'geothermal',
    bioenergies: 'biomass',
  },
  async read({ request, key, nowMs, timeZone }) {
    const origin = `https://opendata-${key}.edf.fr`;
    const { id, suffix } = DATASETS[key];
    const rowsSchema = z.array(wideRow('date', timeZone));
    const rows = await recoverFromNotFound(
      async () => {
        const url = `${origin}/api/explore/v2.1/catalog/datasets/${id}/exports/json`;
        return jsonOf(await request(url), rowsSchema);
      },
      async () => {
        const url = `${origin}/data-fair/api/v1/datasets/${id}${suffix}/lines?size=2000&sort=-date`;
        return jsonOf(await request(url), z.object({ results: rowsSchema })).results;
      },
    );
    const samples = rows.flat().filter(({ series }) => !NOT_GENERATION.test(series));
    const newestMs = samples
      .filter(({ timeMs }) => timeMs <= nowMs)
      .reduce((latestMs, { timeMs }) => Math.max(latestMs, timeMs), 0);
    const isStray = (timeMs: number): boolean => timeMs < newestMs - MAX_SPAN_MS;
    return samples.filter(({ timeMs }) => !isStray(timeMs));
  },
};

import type { Point } from '../countries';
import type { RowResult, UnitRecord } from '../read/record';
import type { PlantSourceId } from '../read/sources';

export interface Correction {
  source: PlantSourceId;
  /** Includes the wrong value, so that a release which has fixed it is left alone. */
  where: Partial<UnitRecord> & Pick<UnitRecord, 'plantName'>;
  /** Null leaves the row out. */
  set: Partial<UnitRecord> | null;
  reason: string;
}

const pumped = (plantName: string): Correction => ({
  source: 'gem-hydro',
  where: { plantName, fuel: 'hydro' },
  set: { fuel: 'pumped_storage', technology: 'Pumped storage' },
  reason: 'a pumped storage scheme that the source lists as run-of-river',
});

const oilShale = (plantName: string, name: string): Correction => ({
  source: 'wri',
  where: { plantName },
  set: { plantName: name, technology: 'Oil shale', isUntracked: true },
  reason: 'burns oil shale, which none of the GEM trackers covers',
});

const twin = (
  source: PlantSourceId,
  plantName: string,
  capacityMw: number,
  of: string,
): Correction => ({
  source,
  where: { plantName, capacityMw },
  set: null,
  reason: `counts ${of} a second time`,
});

const undated = (
  source: PlantSourceId,
  plantName: string,
  startYear: number,
  why: string,
): Correction => ({
  source,
  where: { plantName, startYear },
  set: { startYear: null },
  reason: `${startYear} is ${why}`,
});

const moved = (
  source: PlantSourceId,
  plantName: string,
  from: Partial<Point>,
  to: Partial<Point>,
): Correction => ({
  source,
  where: { plantName, ...from },
  set: to,
  reason: 'a slip in its coordinates puts it far outside its country',
});

const STAND_IN = 'what a database writes for no date';
const FORMER_STATION = 'the year of a coal station that once stood there';

export const CORRECTIONS: Correction[] = [
  pumped('Dinorwig hydroelectric plant'),
  pumped('Ffestiniog hydroelectric plant'),
  pumped('Foyers hydroelectric plant'),

  oilShale('Eesti Elektrijaam', 'Eesti Elektrijaam'),
  oilShale('Balti Eleketrijaam', 'Balti Elektrijaam'),

  twin('gem-oil-gas', 'Ivanpah 1 power station', 126, 'a turbine of the Ivanpah solar plant'),
  twin('gem-oil-gas', 'Ivanpah 2 power station', 133, 'a turbine of the Ivanpah solar plant'),
  twin('gem-oil-gas', 'Ivanpah 3 power station', 133, 'a turbine of the Ivanpah solar plant'),
  twin('gem-hydro', 'Unbong hydroelectric plant', 400, 'the binational Yunfeng dam'),
  twin('gem-hydro', 'Shaanxi Shiquan Xihe hydroelectric plant', 180, 'the Xihe dam'),
  twin('gem-bioenergy', 'Gol power station', 122, 'Le Gol'),
  {
    source: 'gem-wind',
    where: { plantName: 'Jhimpir Power (Energy Absolute) wind farm', capacityMw: 600 },
    set: null,
    reason:
      "lies on the Hanuman farms, and Thailand's wind capacity agrees with Ember's without it",
  },

  undated('gem-bioenergy', 'São José da Estiva power station', 1900, STAND_IN),
  undated('wri', 'Bompreço Fortaleza', 1900, STAND_IN),
  undated('wri', 'Telesp', 1900, STAND_IN),
  undated('gem-wind', 'Agales wind farm', 1970, STAND_IN),
  undated('gem-wind', 'Canet wind farm', 1970, STAND_IN),
  undated('wri', 'Electro Generacion Cristal Bunker', 1905, 'a recent year misread as a day count'),
  undated('gem-solar', 'Kassø solar farm', 2002, 'a decade before any solar farm of its size'),
  undated('gem-oil-gas', 'Croydon power station', 1924, FORMER_STATION),
  undated('gem-bioenergy', 'Blackburn Meadows power station', 1921, FORMER_STATION),

  moved('gem-oil-gas', 'Brentwood power station', { lon: 73.29341 }, { lon: -73.29341 }),
  moved(
    'gem-oil-gas',
    'Somerton power station',
    { lon: 47.04022 },
    { lat: -37.6318, lon: 144.9531 },
  ),
  moved('gem-hydro', 'Karebbe hydroelectric plant', { lat: 2.6667 }, { lat: -2.6667 }),
  moved(
    'gem-bioenergy',
    'San Mariano Biomass power station',
    { lon: 21.99458 },
    { lon: 121.99458 },
  ),
  moved('gem-bioenergy', 'Komipo Wonju CHP power station', { lon: 27.8894 }, { lon: 127.8894 }),
  moved('wri', 'GARONA VERDA', { lat: 0.7046 }, { lat: 42.8025, lon: 0.7046 }),
  moved('wri', 'Zawgyi (2)', { lon: 86.897 }, { lon: 96.897 }),
  {
    source: 'gem-oil-gas',
    where: { plantName: 'Lungga power station', countryCode: 'WSM' },
    set: { countryCode: 'SLB' },
    reason: 'it lies in Honiara, in the Solomon Islands, not in Samoa',
  },

  {
    source: 'gem-bioenergy',
    where: { plantName: 'PT Musim Mas power station', capacityMw: 2134 },
    set: { capacityMw: 2.13 },
    reason: 'a biogas plant at a palm oil mill, so the 2,134 are taken to be kW',
  },
  {
    source: 'gem-wind',
    where: { plantName: '.' },
    set: { plantName: 'Unnamed wind farm', url: null },
    reason: 'the source has a full stop for its name',
  },
  {
    source: 'wri',
    where: { plantName: 'EFDA JJET Fusion Flywheel' },
    set: null,
    reason: 'laboratory equipment, not a power plant',
  },
];

/** Corrects one source's rows, and adds the corrections that found a row to `applied`. */
export function correct(
  source: PlantSourceId,
  results: readonly RowResult[],
  applied: Set<Correction>,
): RowResult[] {
  const corrections = CORRECTIONS.filter((correction) => correction.source === source);
  return results.map((result) => {
    if ('reason' in result) return result;
    const correction = corrections.find(
      ({ where }) =>
        where.plantName === result.plantName &&
        Object.entries(where).every(
          ([field, value]) => result[field as keyof UnitRecord] === value,
        ),
    );
    if (!correction) return result;
    applied.add(correction);
    return correction.set ? { ...result, ...correction.set } : { reason: 'by a correction' };
  });
}

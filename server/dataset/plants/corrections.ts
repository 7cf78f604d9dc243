import { isDeepStrictEqual } from 'node:util';
import type { Point } from '../geo/countries';
import { parseStakes } from '../read/owners';
import type { IdPrefix, RowResult, UnitRecord } from '../read/record';

export interface Correction {
  idPrefix: IdPrefix;
  /** Includes the wrong value, so that a release which has fixed it is left alone. */
  where: Partial<UnitRecord> & Pick<UnitRecord, 'plantName'>;
  /** Null leaves the row out. */
  set: Partial<UnitRecord> | null;
  reason: string;
}

const oilShale = (plantName: string, name: string): Correction => ({
  idPrefix: 'wri',
  where: { plantName },
  set: { plantName: name, technologies: ['Oil shale'], isUntracked: true },
  reason: 'burns oil shale, which none of the GEM trackers covers',
});

const twin = (
  idPrefix: IdPrefix,
  plantName: string,
  capacityMw: number,
  of: string,
): Correction => ({
  idPrefix,
  where: { plantName, capacityMw },
  set: null,
  reason: `counts ${of} a second time`,
});

const undated = (
  idPrefix: IdPrefix,
  plantName: string,
  startYear: number,
  why: string,
): Correction => ({
  idPrefix,
  where: { plantName, startYear },
  set: { startYear: null },
  reason: `${startYear} is ${why}`,
});

function replaceOwners(
  idPrefix: IdPrefix,
  plantName: string,
  [listedOwners, actualOwners]: [string, string],
  reason: string,
): Correction {
  return {
    idPrefix,
    where: { plantName, owners: parseStakes(listedOwners) },
    set: { owners: parseStakes(actualOwners), ownerEntities: [], parents: [], parentEntities: [] },
    reason,
  };
}

const moved = (
  idPrefix: IdPrefix,
  plantName: string,
  from: Partial<Point>,
  to: Partial<Point>,
): Correction => ({
  idPrefix,
  where: { plantName, ...from },
  set: to,
  reason: 'a slip in its coordinates puts it far outside its country',
});

/** For an approximate position. The listed region is dropped, since it goes with that position. */
function relocatePlant(
  idPrefix: IdPrefix,
  plantName: string,
  listedLat: number,
  position: Point,
): Correction {
  return {
    idPrefix,
    where: { plantName, lat: listedLat },
    set: { ...position, regionName: null },
    reason: 'an emissions source locates it over 90 km from its approximate position',
  };
}

function renamePlant(idPrefix: IdPrefix, listedName: string, plantName: string): Correction {
  return {
    idPrefix,
    where: { plantName: listedName },
    set: { plantName },
    reason: 'its publisher decoded the name with a wrong encoding',
  };
}

const STAND_IN = 'what a database writes for no date';
const FORMER_STATION = 'the year of a coal station that once stood there';

export const CORRECTIONS: Correction[] = [
  oilShale('Eesti Elektrijaam', 'Eesti Elektrijaam'),
  oilShale('Balti Eleketrijaam', 'Balti Elektrijaam'),

  twin('oilgas', 'Ivanpah 1 power station', 126, 'a turbine of the Ivanpah solar plant'),
  twin('oilgas', 'Ivanpah 2 power station', 133, 'a turbine of the Ivanpah solar plant'),
  twin('oilgas', 'Ivanpah 3 power station', 133, 'a turbine of the Ivanpah solar plant'),
  twin('hydro', 'Unbong hydroelectric plant', 400, 'the binational Yunfeng dam'),
  twin('hydro', 'Shaanxi Shiquan Xihe hydroelectric plant', 180, 'the Xihe dam'),
  twin('bio', 'Gol power station', 122, 'Le Gol'),
  {
    idPrefix: 'wind',
    where: { plantName: 'Jhimpir Power (Energy Absolute) wind farm', capacityMw: 600 },
    set: null,
    reason:
      "lies on the Hanuman farms, and Thailand's wind capacity agrees with Ember's without it",
  },

  undated('bio', 'São José da Estiva power station', 1900, STAND_IN),
  undated('wri', 'Bompreço Fortaleza', 1900, STAND_IN),
  undated('wri', 'Telesp', 1900, STAND_IN),
  undated('wind', 'Agales wind farm', 1970, STAND_IN),
  undated('wind', 'Canet wind farm', 1970, STAND_IN),
  undated('wri', 'Electro Generacion Cristal Bunker', 1905, 'a recent year misread as a day count'),
  undated('solar', 'Kassø solar farm', 2002, 'a decade before any solar farm of its size'),
  undated('oilgas', 'Croydon power station', 1924, FORMER_STATION),

  moved('wri', 'GARONA VERDA', { lat: 0.7046 }, { lat: 42.8025, lon: 0.7046 }),
  moved('wri', 'Zawgyi (2)', { lon: 86.897 }, { lon: 96.897 }),

  relocatePlant('oilgas', 'Shoaiba power plant', 24.1833, { lat: 20.628, lon: 39.556 }),
  relocatePlant('oilgas', 'Shuqaiq Steam Power Plant', 16.91293, { lat: 17.639, lon: 42.108 }),
  relocatePlant('coal', 'Patnow power station', 51.62506, { lat: 52.302, lon: 18.237 }),

  renamePlant('wind', 'Awel Y M‚àö¬•r offshore wind farm', 'Awel y Môr offshore wind farm'),
  renamePlant('wind', 'Gwynt Y M‚àö¬•r Offshore wind farm', 'Gwynt y Môr Offshore wind farm'),
  renamePlant(
    'wind',
    'Dounreay Tr‚àö¬® Floating Wind Demonstration',
    'Dounreay Trì Floating Wind Demonstration',
  ),
  renamePlant('wind', 'Orkney‚àö√Øs Community Hoy wind farm', 'Orkney’s Community Hoy wind farm'),
  renamePlant('solar', 'Bishop√≠s Waltham solar farm', 'Bishop’s Waltham solar farm'),
  renamePlant(
    'solar',
    'Bywaters√≠ Materials Recovery Facility Solar Array',
    'Bywaters’ Materials Recovery Facility Solar Array',
  ),
  renamePlant(
    'solar',
    'Christ√≠s Hospital School solar farm',
    'Christ’s Hospital School solar farm',
  ),
  renamePlant('solar', 'House O√≠Hill solar farm', 'House O’Hill solar farm'),
  renamePlant(
    'solar',
    'London√≠s Queen Elizabeth 2 Reservoir solar farm',
    'London’s Queen Elizabeth 2 Reservoir solar farm',
  ),
  renamePlant('eia', 'Blackwell?s Corner Storage Facility', 'Blackwell’s Corner Storage Facility'),

  {
    idPrefix: 'nuclear',
    where: { plantName: 'Zaporizhzhia nuclear power plant', status: 'operating' },
    set: { status: 'mothballed' },
    reason: 'all six reactors have been shut down since 2022',
  },
  {
    idPrefix: 'bio',
    where: { plantName: 'PT Musim Mas power station', capacityMw: 2134 },
    set: { capacityMw: 2.13 },
    reason: 'a biogas plant at a palm oil mill, so the 2,134 are taken to be kW',
  },
  {
    idPrefix: 'wri',
    where: { plantName: 'EFDA JJET Fusion Flywheel' },
    set: null,
    reason: 'laboratory equipment, not a power plant',
  },

  replaceOwners(
    'coal',
    'Eemshaven power station',
    ['Essent NV [100%]', 'RWE Generation NL BV [100%]'],
    'stayed with RWE when E.ON acquired Essent',
  ),
  replaceOwners(
    'nuclear',
    'Beaver Valley nuclear power plant',
    ['PPL Susquehanna LLC [100%]', 'Vistra Corp [100%]'],
    'bought by Vistra in 2024',
  ),
  replaceOwners(
    'nuclear',
    'Davis Besse nuclear power plant',
    ['Cleveland Electric Illuminating Co [100%]', 'Vistra Corp [100%]'],
    'bought by Vistra in 2024',
  ),
  replaceOwners(
    'nuclear',
    'Perry nuclear power plant',
    ['Cleveland Electric Illuminating Co [100%]', 'Vistra Corp [100%]'],
    'bought by Vistra in 2024',
  ),
  replaceOwners(
    'nuclear',
    'Nine Mile Point nuclear power plant',
    ['Exelon Nuclear; Electricité De France (EDF)', 'Constellation Energy Corp'],
    'EDF sold its stake in 2021',
  ),
  replaceOwners(
    'nuclear',
    'Susquehanna nuclear power plant',
    [
      'PPL CORP (former Pennsylvania Power & Light CO (PP&L)) [100%]',
      'Talen Energy Corp [90%]; Allegheny Electric Cooperative Inc [10%]',
    ],
    'PPL spun off its plants as Talen in 2015',
  ),
  replaceOwners(
    'nuclear',
    'Alvin W Vogtle nuclear power plant',
    [
      'Georgia Power Co [100%]',
      'Georgia Power Co [45.7%]; Oglethorpe Power Corp [30%]; Municipal Electric Authority of Georgia [22.7%]; Dalton Utilities [1.6%]',
    ],
    'has four owners',
  ),
  replaceOwners(
    'nuclear',
    'Edwin I Hatch nuclear power plant',
    [
      'Georgia Power Co [100%]',
      'Georgia Power Co [50.1%]; Oglethorpe Power Corp [30%]; Municipal Electric Authority of Georgia [17.7%]; Dalton Utilities [2.2%]',
    ],
    'has four owners',
  ),
];

/** Corrects one source's rows, and adds the corrections that found a row to `applied`. */
export function applyCorrections(
  results: readonly RowResult[],
  applied: Set<Correction>,
): RowResult[] {
  return results.map((result) => {
    if ('reason' in result) return result;
    const correction = CORRECTIONS.find(
      ({ idPrefix, where }) =>
        idPrefix === result.idPrefix &&
        where.plantName === result.plantName &&
        Object.entries(where).every(([field, value]) =>
          isDeepStrictEqual(result[field as keyof UnitRecord], value),
        ),
    );
    if (!correction) return result;
    applied.add(correction);
    return correction.set ? { ...result, ...correction.set } : { reason: 'by a correction' };
  });
}

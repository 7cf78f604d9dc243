import { carbonIntensityOf, renewablePctOf, thermalGPerKwhOf } from '../../../grid/ingest/figures';
import { reportOf, snapshotAt, type Row } from './reports';

const figuresOf = (mw: Row[1]) => snapshotAt(1, reportOf([[0, mw]]));

it('weights each fuel’s factor by its MW', () => {
  expect(figuresOf({ coal: 100, gas: 200, nuclear: 300, wind: 400 })).toMatchObject({
    carbonIntensityGPerKwh: 190,
    renewablePct: 40,
    unknownPct: 0,
    thermalGPerKwh: null,
  });
});

it('lets neither pumping nor storage output change a figure', () => {
  const mix = { coal: 100, wind: 300 };
  expect(figuresOf({ ...mix, pumping: -250, discharge: 80 })).toEqual(figuresOf(mix));
});

it.each(['peat', 'oil_shale'])('counts %s as fossil, not renewable', (fuel) => {
  expect(figuresOf({ [fuel]: 100, biomass: 100 })).toMatchObject({
    carbonIntensityGPerKwh: 500,
    renewablePct: 50,
  });
});

it('states the share of unknown fuel', () => {
  expect(figuresOf({ other: 400, solar: 600 })).toMatchObject({
    carbonIntensityGPerKwh: 230,
    unknownPct: 40,
  });
});

it('gives no NaN for all-zero generation', () => {
  expect([carbonIntensityOf({ coal: 0 }, 600), renewablePctOf({ wind: 0 })]).toEqual([0, 0]);
});

describe('thermal with no split', () => {
  it('stays its own series, with the factor that it was given', () => {
    expect(figuresOf({ thermal: 100, hydro: 300 })).toMatchObject({
      mwByFuel: { thermal: 100, hydro: 300 },
      carbonIntensityGPerKwh: 150,
      thermalGPerKwh: 600,
    });
  });

  it('takes the fossil mix of the latest year that has one', () => {
    const generationTwh = {
      coal: [9, 1, null],
      gas: [0, 2, null],
      other_fossil: [0, 1, null],
      hydro: [5, 5, 5],
    };
    const national = {
      capacityYear: null,
      capacityMw: {},
      years: [2023, 2024, 2025],
      generationTwh,
    };
    expect(thermalGPerKwhOf(national)).toBeCloseTo((1000 + 2 * 450 + 730) / 4);
  });

  it('takes the factor of an unknown fuel where there are no national figures', () => {
    expect(thermalGPerKwhOf(null)).toBe(575);
  });
});

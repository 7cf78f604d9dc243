import { screen } from '@testing-library/react-native';
import { defaultFactors } from '../../../domain/model/factors';
import { createStatistics, createYearlyStatistics } from '../../../test/fixtures/fleets';
import { aCountry, aPlant, IN } from '../../../test/fixtures/plants';
import { launchApp, press } from '../../../test/launchApp';
import { standInServices } from '../../../test/standIns/services';

const TEXAS = { ...IN.usa, region: { id: 'USA-texas', name: 'Texas', countryCode: 'USA' } };

const PLANTS = [
  aPlant({
    name: 'Rhine',
    factors: {
      ...defaultFactors('coal'),
      co2Basis: 'reported',
      co2Year: 2025,
      co2SourceId: 'test',
    },
  }),
  aPlant({ name: 'Breeze', fuel: 'wind', commissionYear: 2018 }),
  aPlant({
    name: 'Gulf',
    ...TEXAS,
    fuel: 'wind',
    capacityMw: 200,
    technologies: ['Offshore wind'],
  }),
  aPlant({ name: 'Peaker', ...TEXAS, fuel: 'gas', capacityMw: 500 }),
  aPlant({ name: 'Cells', ...TEXAS, fuel: 'storage', capacityMw: 100 }),
  aPlant({ name: 'Panels', ...TEXAS, fuel: 'solar', capacityMw: 300, status: 'construction' }),
  aPlant({ name: 'Falls', ...IN.paraguay, fuel: 'hydro', capacityMw: 400 }),
];

const COUNTRIES = [
  aCountry({
    code: 'DEU',
    national: createYearlyStatistics({
      2014: { twh: { coal: 8 } },
      2024: { twh: { coal: 6, wind: 2 }, mw: { coal: 1000, wind: 1500 } },
    }),
  }),
  aCountry({ code: 'USA', national: createStatistics({}, { gas: 2, wind: 1 }) }),
  aCountry({ code: 'IND', national: createStatistics({}, { coal: 0.1 }) }),
];

/** Starts the app on a small dataset, then presses each control in `path`. */
export async function openScreen(...path: (string | RegExp)[]) {
  const services = standInServices(PLANTS, {
    countries: COUNTRIES,
    countryGroups: [{ id: 'g2', name: 'G2', countryCodes: ['DEU', 'USA'] }],
    batteryCountryCodes: ['USA'],
  });
  await launchApp(services);
  for (const name of path) await press(name);
  return services;
}

/** Expects the elements with `testID` to have `texts`, in that order. */
export function expectTexts(testID: string, ...texts: RegExp[]) {
  const elements = screen.getAllByTestId(testID);
  expect(elements).toHaveLength(texts.length);
  texts.forEach((text, index) => expect(elements[index]).toHaveTextContent(text));
}

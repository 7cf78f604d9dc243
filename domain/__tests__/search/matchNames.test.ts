import { findCountryByName, matchCountries } from '../../search/countries';
import { matchNames } from '../../search/matchNames';

const COUNTRIES = [
  { code: 'AUT', name: 'Austria' },
  { code: 'TUR', name: 'Türkiye' },
  { code: 'UKR', name: 'Ukraine' },
  { code: 'VIR', name: 'US Virgin Islands' },
  { code: 'GBR', name: 'United Kingdom' },
  { code: 'USA', name: 'United States' },
];

it.each([
  ['US', ['USA', 'VIR']],
  ['U.S.', ['USA', 'VIR']],
  ['uk', ['GBR', 'UKR']],
  ['Turkey', ['TUR']],
  ['aut', ['AUT']],
  ['ukriane', ['UKR']],
  ['the united kingdom', ['GBR']],
  ['united', ['GBR', 'USA']],
  ['?', []],
])('%j matches the countries %j', (query, expected) => {
  expect(matchCountries(COUNTRIES, query).map(({ code }) => code)).toEqual(expected);
});

it('keeps the whole list for a blank query', () => {
  expect(matchCountries(COUNTRIES, ' ')).toBe(COUNTRIES);
});

it('finds an item by an alias', () => {
  const zones = [{ name: 'California' }, { name: 'Texas', aliases: ['ERCOT'] }];
  expect(matchNames(zones, 'ercot')).toEqual([zones[1]]);
});

it('puts the heavier of two equal matches first', () => {
  const items = [
    { name: 'New Jersey', weightMw: 10 },
    { name: 'New York', weightMw: 40 },
  ];
  expect(matchNames(items, 'new')).toEqual([items[1], items[0]]);
});

it('matches nothing in an empty list', () => expect(matchNames([], 'a')).toEqual([]));

it.each([
  ['great britain', 'GBR'],
  ['united', undefined],
])('the country with the whole name %j is %s', (name, expected) => {
  expect(findCountryByName(COUNTRIES, name)?.code).toBe(expected);
});

import * as fc from 'fast-check';
import { GRID_COUNTRY_CODES } from '../../../domain/grid/coverage';
import { GRID_ZONES } from '../../../domain/grid/zones';
import { megawatts } from '../../grid/samples';
import { getFeedGridId } from '../../grid/source';
import { realSources } from '../../grid/sources';
import { readReplies } from './testGrid';

const ALL = realSources({ entsoeToken: 'token' });

it('covers 62 countries with no key', () => {
  const covered = realSources({}).flatMap(({ feeds }) =>
    feeds.map(({ countryCode }) => countryCode),
  );
  expect(new Set(covered)).toEqual(new Set(GRID_COUNTRY_CODES));
  expect(GRID_COUNTRY_CODES).toHaveLength(62);
});

it('has a feed for each zone, and no feed for another', () => {
  const zoneFeeds = ALL.flatMap(({ feeds }) => feeds).filter(({ zone }) => zone);
  expect(new Set(zoneFeeds.map(getFeedGridId))).toEqual(new Set(GRID_ZONES.map(({ id }) => id)));
});

it('adds ENTSO-E, as a second source, only when there is a token', () => {
  const ids = realSources({}).map(({ id }) => id);
  expect(ALL.map(({ id }) => id)).toEqual([...new Set(ids), 'entsoe']);
});

describe.each(ALL)('$id', (source) => {
  const readAlways = (reply: string) =>
    readReplies(source, '2025-06-10T12:00:00Z', reply, reply, reply);

  it('calls an unexpected shape an error', async () => {
    for (const reply of [
      '',
      '<html><body>Sign in</body></html>',
      '{"message":"Moved"}',
      '[{"a":1',
      'null',
    ]) {
      await expect(readAlways(reply)).rejects.toThrow(/^Unexpected reply/);
    }
  });

  it('makes no figures out of arbitrary JSON', () =>
    fc.assert(
      fc.asyncProperty(fc.json(), (reply) => expect(readAlways(reply)).rejects.toThrow()),
      { numRuns: 20 },
    ));
});

describe('a value in MW', () => {
  it.each([
    [12.5, 12.5],
    [' 12.5 ', 12.5],
    ['-3', -3],
    ['1,234.5', 1234.5],
    ['', null],
    ['-', null],
    ['N/A', null],
    [null, null],
  ])('reads %j as %j', (value, mw) => {
    expect(megawatts.parse(value)).toBe(mw);
  });

  it.each(['12,5', '12 kW', '0x10', true])('marks %j as unreadable', (value) => {
    expect(megawatts.parse(value)).toBeNaN();
  });

  it('refuses an absent field', () => {
    expect(megawatts.safeParse(undefined).success).toBe(false);
  });
});

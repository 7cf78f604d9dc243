import { aPlant, datasetOf } from '../../../test/fixtures/plants';
import { boundsOf } from '../../map/bounds';

function boundsAround(lons: number[]) {
  const dataset = datasetOf(lons.map((lon, lat) => aPlant({ id: `${lat}`, lat, lon })));
  return boundsOf(dataset, [...lons.keys()]);
}

describe('the bounds of plants', () => {
  it.each([
    [[10.5], 10.5, 10.5],
    [[-8.25, -8.5, 30], -8.5, 30],
    [[177.5, -179.5], 177.5, 180.5],
    [[-70, -160, 145], 145, 290],
    [[180, -180], 180, 180],
    [[-120, -40, 30, 110], -120, 110],
  ])('at longitudes %j run from %d to %d', (lons, west, east) => {
    expect(boundsAround(lons)).toEqual({ west, east, south: 0, north: lons.length - 1 });
  });

  it('are null for no plants', () => expect(boundsAround([])).toBeNull());
});

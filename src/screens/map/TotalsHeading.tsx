import type { ReactElement } from 'react';
import { selectsBatteries } from '../../../domain/query/filter';
import { space } from '../../theme';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { YearHeading } from './timeline/YearHeading';
import { useMapFilter } from './useFiltered';

/** What a reader of the filter's totals must know: their year, and what they leave out. */
export function TotalsHeading(): ReactElement {
  const filter = useMapFilter();
  return (
    <>
      {filter.year !== null && <YearHeading year={filter.year} />}
      {selectsBatteries(filter) && <BatteryCoverageNote style={{ marginBottom: space.xs }} />}
    </>
  );
}

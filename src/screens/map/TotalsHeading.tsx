import type { ReactElement } from 'react';
import { space } from '../../theme';
import { BatteryCoverageNote } from '../shared/plant/BatteryCoverageNote';
import { YearHeading } from './timeline/YearHeading';
import { useMapFilter } from './useFiltered';

/** What a reader of the filter's totals must know: their year, and what they leave out. */
export function TotalsHeading(): ReactElement {
  const { year, fuels } = useMapFilter();
  return (
    <>
      {year !== null && <YearHeading year={year} />}
      {fuels.includes('storage') && <BatteryCoverageNote style={{ marginBottom: space.xs }} />}
    </>
  );
}

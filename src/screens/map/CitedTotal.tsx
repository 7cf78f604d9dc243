import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { CitedFigure } from '../../../domain/citation/basis';
import { citeFilterTotal, type TotalMeasure } from '../../../domain/citation/filterTotals';
import { useDataset } from '../../services/dataset/useDataset';
import { BasisSheet } from '../shared/share/BasisSheet';
import { Tappable } from '../shared/ui/Tappable';
import { useMapFilter } from './useFiltered';

/** Wraps a total of the map's filter. With a `measure`, a tap opens its method and citation. */
export function CitedTotal({
  measure,
  ...props
}: ViewProps & { measure?: TotalMeasure }): ReactElement {
  const dataset = useDataset();
  const filter = useMapFilter();
  const [openFigure, setOpenFigure] = useState<CitedFigure | null>(null);
  return (
    <>
      <Tappable
        {...props}
        onPress={measure && (() => setOpenFigure(citeFilterTotal(dataset, filter, measure)))}
      />
      {openFigure && <BasisSheet figure={openFigure} onClose={() => setOpenFigure(null)} />}
    </>
  );
}

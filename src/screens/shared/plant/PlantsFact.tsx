import { useState, type ReactElement } from 'react';
import { formatPower } from '../../../../domain/format/format';
import { Fact } from '../ui/Fact';
import { PlantAmountsSheet, type PlantAmountsSheetProps } from './PlantAmountsSheet';

interface PlantsFactProps extends Omit<PlantAmountsSheetProps, 'title' | 'onClose'> {
  label: string;
  total: number;
  /** By default, `total` is in MW. */
  format?(total: number): string;
  /** What the total rests on. */
  basis?: string;
}

/** A total that opens the plants behind it, as a row of a `RowsCard`. */
export function PlantsFact(props: PlantsFactProps): ReactElement {
  const { label, total, format = formatPower, basis, ...sheet } = props;
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = total > 0 ? () => setIsOpen(true) : undefined;
  return (
    <>
      <Fact label={label} value={format(total)} basis={basis} onPress={openSheet} />
      {isOpen && <PlantAmountsSheet {...sheet} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

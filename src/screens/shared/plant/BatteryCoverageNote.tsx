import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { describeBatteryCoverage } from '../../../../domain/format/batteryCoverage';
import { useDataset } from '../../../services/dataset/useDataset';
import { Muted } from '../ui/Muted';

/** Says which countries' batteries are listed. Show it wherever storage is filtered or totalled. */
export function BatteryCoverageNote({ style }: Pick<TextProps, 'style'>): ReactElement {
  return <Muted style={style}>{describeBatteryCoverage(useDataset())}</Muted>;
}

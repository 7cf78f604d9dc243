import type { ReactElement } from 'react';
import { checkCompareLimit } from '../../../domain/saved/compare';
import type { PlantRef } from '../../../domain/saved/items';
import { useCompareSet } from '../../services/compareSet';
import { useSavedActions, useSavedItem } from '../../services/saved/useSaved';
import type { ScreenProps } from '../shared/navigation/routes';
import { useClearToastOnMount } from '../shared/navigation/Toast';
import { ItemGone } from '../shared/saved/ItemPage';
import { LinkedComparison } from './LinkedComparison';
import { SideBySide } from './SideBySide';

export function CompareScreen(props: ScreenProps<'Compare'>): ReactElement {
  const { plantIds, comparisonId } = props.route.params ?? {};
  if (plantIds !== undefined) return <LinkedComparison {...props} />;
  return <LocalComparison comparisonId={comparisonId} />;
}

/** Edits a saved comparison in place, as a list is edited, or else the Compare set. */
function LocalComparison({ comparisonId }: { comparisonId?: string }): ReactElement {
  const comparison = useSavedItem('comparison', comparisonId);
  const savedActions = useSavedActions();
  const compareSet = useCompareSet();
  useClearToastOnMount();

  async function changePlants(change: (plants: PlantRef[]) => PlantRef[]): Promise<void> {
    const changeWithinLimit: typeof change = (plants) => checkCompareLimit(change(plants));
    if (comparison) await savedActions.changePlants(comparison.id, changeWithinLimit);
    else compareSet.changePlants(changeWithinLimit);
  }

  if (comparisonId !== undefined && !comparison) return <ItemGone kind="comparison" />;
  const { plants } = comparison ?? compareSet;
  return <SideBySide plants={plants} changePlants={changePlants} saved={comparison} />;
}

import { useEffect } from 'react';
import { getUnitTable } from '../../../domain/dataset/unitTable';
import { getEmissionFactorLookup } from '../../../domain/emissions/rates';
import { getStakeTable, getUnitOwnerships } from '../../../domain/owners/stakeTable';
import { getKindsByBlock } from '../../../domain/query/kindIndex';
import { getCountries } from '../../../domain/rankings/countries';
import { getServiceYears } from '../../../domain/timeline/serviceYears';
import { useDataset } from '../../services/dataset/useDataset';

/** In dependency order, so that each call builds one cache. */
const CACHED_GETTERS = [
  getKindsByBlock,
  getUnitTable,
  getServiceYears,
  getEmissionFactorLookup,
  getCountries,
  getStakeTable,
  getUnitOwnerships,
];
const INTERVAL_MS = 400;

/** Builds the dataset's shared caches one per task. A tap would otherwise build several in one. */
export function useCacheWarmUp(isEnabled: boolean): void {
  const dataset = useDataset();
  useEffect(() => {
    if (!isEnabled) return;
    const timers = CACHED_GETTERS.map((getValue, index) =>
      setTimeout(() => getValue(dataset), (index + 1) * INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [dataset, isEnabled]);
}

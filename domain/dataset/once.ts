import { oncePer } from '../util/memo';
import type { Dataset } from './dataset';

/** Computes a value once for each dataset and further arguments, such as the year. */
export function oncePerDataset<Args extends (string | number)[], Value extends object>(
  compute: (dataset: Dataset, ...args: Args) => Value,
): (dataset: Dataset, ...args: Args) => Value {
  const valuesOf = oncePer<Dataset, Map<string, Value>>(() => new Map());
  return (dataset, ...args) => {
    const values = valuesOf(dataset);
    const value = values.get(args.join()) ?? compute(dataset, ...args);
    values.set(args.join(), value);
    return value;
  };
}

export type LruCache<Value> = (key: string, compute: () => Value) => Value;

/** A cache of at most `maxSize` values that evicts the least recently used one. */
export function createLruCache<Value extends object>(maxSize: number): LruCache<Value> {
  const values = new Map<string, Value>();
  return (key, compute) => {
    const value = values.get(key) ?? compute();
    values.delete(key);
    values.set(key, value);
    const [oldestKey] = values.keys();
    if (values.size > maxSize) values.delete(oldestKey);
    return value;
  };
}

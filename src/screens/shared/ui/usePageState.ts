import { createContext, useContext, useEffect, useState } from 'react';

export const PageStateContext = createContext<Map<string, unknown> | null>(null);

/** `useState` for a section of a `Screen`, which also lasts while the section is unmounted. */
export function usePageState<Value>(key: string, initial: Value): [Value, (value: Value) => void] {
  const pageState = useContext(PageStateContext);
  const [value, setValue] = useState((pageState?.get(key) ?? initial) as Value);
  useEffect(() => {
    pageState?.set(key, value);
  }, [pageState, key, value]);
  return [value, setValue];
}

import { useEffect, useEffectEvent, useRef } from 'react';
import type { SearchIndex } from '../../../../domain/search/searchIndex';

/**
 * Returns the handler for Enter in a search field. It calls `submit` once `index` is complete,
 * because the best match may not be indexed before. A change of `query` cancels the wait.
 */
export function useSubmitWhenIndexed(
  index: SearchIndex | null,
  query: string,
  submit: () => void,
): () => void {
  const isComplete = index?.isComplete ?? false;
  const pendingQueryRef = useRef<string | null>(null);
  const submitPendingQuery = useEffectEvent(submit);

  useEffect(() => {
    const isPending = pendingQueryRef.current === query;
    pendingQueryRef.current = null;
    if (isPending && isComplete) submitPendingQuery();
  }, [isComplete, query]);

  return () => {
    if (isComplete) submit();
    else pendingQueryRef.current = query;
  };
}

import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/**
 * Returns a ref for a list that scrolls to its top whenever `content` changes. Unlike a new `key`,
 * this keeps the mounted rows for recycling.
 */
export function useScrollReset<Item>(content: unknown): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [content]);
  return listRef;
}

import { useState } from 'react';
import { useRead } from './useRead';

const FIRST_PAGE = 20;

/**
 * A live list whose last argument is its length. The length doubles, so reading
 * n rows costs about 2n; the shorter list shows until the longer one arrives.
 */
export function usePagedRead(name, ...args) {
  const listId = JSON.stringify(args);
  const [counts, setCounts] = useState({});
  const count = counts[listId] ?? FIRST_PAGE;

  const longer = useRead(name, ...args, count);
  const shorter = useRead(
    count > FIRST_PAGE && !longer.data && name,
    ...args,
    count / 2,
  );
  const isFull = longer.data?.length === count;

  return {
    ...(shorter.data ? shorter : longer),
    hasMore: isFull || Boolean(shorter.data),
    loadMore: () => isFull && setCounts({ [listId]: count * 2 }),
  };
}

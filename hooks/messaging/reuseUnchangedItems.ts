import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Keeps the identity of each item that is equal to the previous item with its id, so that memoized
 * rows skip rendering. React Query's own sharing compares by index, which an insertion shifts.
 */
export function reuseUnchangedItems<Item extends { id: string }>(
  previousItems: readonly Item[],
  nextItems: readonly Item[],
): Item[] {
  const previousItemsById = new Map(previousItems.map((item) => [item.id, item]));
  return nextItems.map((item) => replaceEqualDeep(previousItemsById.get(item.id), item));
}

import { useCallback, useMemo, useState } from 'react';
import { listNewItemIds } from '../../../lib/library/importReview';

/** Tracks which `items` to save. At first that is every item but the exact copies in `duplicates`. */
export function useItemSelection(items, duplicates) {
  const [chosenIds, setChosenIds] = useState(() => new Set(listNewItemIds(items, duplicates)));
  // An item that the user has edited into an error has no draft to save.
  const selectedItems = useMemo(
    () => items.filter(({ id, draft }) => draft && chosenIds.has(id)),
    [items, chosenIds],
  );
  const selectedIds = useMemo(() => new Set(selectedItems.map(({ id }) => id)), [selectedItems]);

  const toggleItem = useCallback(
    (id) =>
      setChosenIds((ids) => {
        const nextIds = new Set(ids);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
    [],
  );

  return {
    selectedItems,
    selectedIds,
    toggleItem,
    selectAll: () => setChosenIds(new Set(items.map(({ id }) => id))),
    selectNone: () => setChosenIds(new Set()),
    keepFirst: (count) => setChosenIds(new Set(Array.from(selectedIds).slice(0, count))),
  };
}

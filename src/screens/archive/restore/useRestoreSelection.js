import { useMemo, useState } from 'react';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { planRestore } from '../../../lib/archive/planRestore';
import { getDefaultSelection } from '../../../lib/archive/reviewArchive';

/** Holds what the user chose to restore from `archive`. A change of plan selects all that now fits. */
export function useRestoreSelection(archive) {
  const { reviewArchive } = useStoreActions('restoring');
  const tier = useAppStore('plan', (state) => state.tier);
  const review = useMemo(() => reviewArchive(archive, tier), [reviewArchive, archive, tier]);
  const defaultKeys = useMemo(() => getDefaultSelection(review), [review]);
  const [choice, setChoice] = useState(null);
  const [includesLearning, setIncludesLearning] = useState(true);
  const selectedKeys = choice?.tier === tier ? choice.keys : defaultKeys;
  const plan = useMemo(
    () =>
      planRestore(archive, review, {
        selectedKeys,
        includesLearning,
        presentTrackIds: archive.presentTrackIds,
      }),
    [archive, review, selectedKeys, includesLearning],
  );

  function setItemsSelected(items, isSelected) {
    const keys = new Set(selectedKeys);
    for (const { key } of items) {
      if (isSelected) keys.add(key);
      else keys.delete(key);
    }
    setChoice({ tier, keys });
  }

  return {
    tier,
    review,
    selection: { selectedKeys, includesLearning },
    plan,
    setItemsSelected,
    setIncludesLearning,
  };
}

import { useState } from 'react';

/** The state of several named sheets, of which at most one is open. */
export function useSheetGroup() {
  const [visibleName, setVisibleName] = useState(null);
  return {
    openSheet: setVisibleName,
    getSheetProps: (name) => ({
      isVisible: visibleName === name,
      onClose: () => setVisibleName(null),
    }),
  };
}

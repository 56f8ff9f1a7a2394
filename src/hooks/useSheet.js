import { useState } from 'react';

/** The state of a sheet about one `subject`, which stays set while the sheet animates out. */
export function useSheet() {
  const [{ subject, isVisible }, setState] = useState({ subject: null, isVisible: false });
  return {
    subject,
    openSheet: (nextSubject) => setState({ subject: nextSubject, isVisible: true }),
    sheetProps: { isVisible, onClose: () => setState((state) => ({ ...state, isVisible: false })) },
  };
}

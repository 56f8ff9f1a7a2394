import { useEffect } from 'react';
import { PedalListener } from '../../../src/services/pedals/PedalListener';

const releaseFocus = () => document.activeElement?.blur();

// On a phone the library's hidden view holds the focus. In a browser, Space and Enter would also
// press the control that was clicked last.
function BrowserPedalListener(props) {
  useEffect(() => {
    releaseFocus();
    document.addEventListener('click', releaseFocus, true);
    return () => document.removeEventListener('click', releaseFocus, true);
  }, []);
  return <PedalListener {...props} />;
}

export function createBrowserPedalServices() {
  return { pedals: { PedalListener: BrowserPedalListener } };
}

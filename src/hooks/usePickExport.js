import { useServices } from '../contexts/ServicesContext';
import { useBusyAction } from './useBusyAction';
import { useOpenRestore } from './useOpenRestore';

/** Returns a function that lets the user pick an exported zip, and opens Restore with it. */
export function usePickExport() {
  const openRestore = useOpenRestore();
  const { filePicker } = useServices();
  const [pickExport] = useBusyAction(async () => {
    const [file] = await filePicker.pickFiles();
    if (file) openRestore(file);
  });
  return pickExport;
}

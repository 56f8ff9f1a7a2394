import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import { useBusyAction } from './useBusyAction';

/** Returns a function that lets the user pick an exported zip, and opens Restore with it. */
export function usePickExport() {
  const navigation = useNavigation();
  const { filePicker } = useServices();
  const [pickExport] = useBusyAction(async () => {
    const [file] = await filePicker.pickFiles();
    if (file) navigation.navigate('Restore', { file });
  });
  return pickExport;
}

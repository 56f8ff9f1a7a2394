import { useNavigation } from '@react-navigation/native';
import { useStoreActions } from '../contexts/StoresContext';

/** Returns a function that opens Restore with a picked `file`. */
export function useOpenRestore() {
  const navigation = useNavigation();
  const { selectFile } = useStoreActions('restoring');
  return function openRestore(file) {
    selectFile(file);
    navigation.navigate('Restore');
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Opens Import for each file that another app sends. The Library tab is always mounted. */
export function useIncomingFiles() {
  const navigation = useNavigation();
  const { incomingFiles } = useServices();
  useEffect(
    // A new screen leaves an import or an edit in progress untouched below it.
    () => incomingFiles.subscribe((fileUri) => navigation.push('Import', { fileUri })),
    [incomingFiles, navigation],
  );
}

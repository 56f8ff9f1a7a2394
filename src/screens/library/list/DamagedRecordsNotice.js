import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/ui/Notice';
import { useAppStore } from '../../../contexts/StoresContext';
import { useSetting } from '../../../hooks/useSetting';
import { formatCount } from '../../../lib/format';

/** Reports records that failed validation, until the user has opened the details. */
export function DamagedRecordsNotice() {
  const navigation = useNavigation();
  const recordCount = useAppStore('startup', ({ damagedRecords }) => damagedRecords.length);
  const [reportedCount, saveReportedCount] = useSetting('reportedDamagedCount');
  if (recordCount <= reportedCount) return null;

  function handleOpenDetails() {
    saveReportedCount(recordCount);
    navigation.navigate('Settings');
  }

  return (
    <Notice
      tone="warning"
      message={`${formatCount(recordCount, 'saved item')} could not be read. Nothing was erased.`}
      action={{ label: 'Details', onPress: handleOpenDetails }}
    />
  );
}

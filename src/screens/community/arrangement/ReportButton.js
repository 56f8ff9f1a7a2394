import { useState } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { ReportSheet } from '../ReportSheet';

export function ReportButton({ arrangementId }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        accessibilityLabel="Report this arrangement"
        onPress={() => setIsSheetVisible(true)}
      />
      <ReportSheet
        targetType="arrangement"
        targetId={arrangementId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

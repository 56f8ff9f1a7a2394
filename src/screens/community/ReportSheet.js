import { ActionSheet } from '../../components/ui/ActionSheet';
import { useStoreActions } from '../../contexts/StoresContext';
import { useRunAction } from '../../hooks/useRunAction';
import { REPORT_REASONS } from '../../lib/arrangements/reportReasons';

const TITLES = { arrangement: 'Report this arrangement', profile: 'Report this player' };

/** Asks for the reason and reports `targetId`. `targetType` is "arrangement" or "profile". */
export function ReportSheet({ targetType, targetId, ...sheetProps }) {
  const { reportContent } = useStoreActions('arrangements');
  const { showToast } = useStoreActions('toasts');
  const runAction = useRunAction();

  async function sendReport(reason) {
    await reportContent({ targetType, targetId, reason });
    showToast({ message: 'Thank you for your report' });
  }

  return (
    <ActionSheet
      title={TITLES[targetType]}
      subtitle="What is wrong? The player won’t know who reported it."
      actions={REPORT_REASONS[targetType].map(({ reason, label, icon }) => ({
        label,
        icon,
        onPress: () => runAction(() => sendReport(reason)),
      }))}
      {...sheetProps}
    />
  );
}

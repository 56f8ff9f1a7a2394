import { useNavigation } from '@react-navigation/native';
import { ProgressView } from '../../../components/ProgressView';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { useStoreActions } from '../../../contexts/StoresContext';
import { formatRestoredCounts } from '../../../lib/archive/restoreSummaries';
import { findExceededCounts } from '../../../lib/archive/reviewArchive';
import { JobErrorNotice } from '../JobErrorNotice';
import { useJob } from '../useJob';
import { RestoreList } from './RestoreList';
import { RestoreSummary } from './RestoreSummary';
import { useRestoreSelection } from './useRestoreSelection';

const PROGRESS_TEXT = 'your practice and progress';

/** Lets the user choose from an opened `archive`, and restores the choice. */
export function RestoreReview({ archive }) {
  const navigation = useNavigation();
  const { restoreArchive } = useStoreActions('restoring');
  const { showToast } = useStoreActions('toasts');
  const { isRunning, progress, error, startJob, cancelJob } = useJob();
  const { tier, review, selection, plan, setItemsSelected, setIncludesLearning } =
    useRestoreSelection(archive);
  const { selectedKeys, includesLearning } = selection;
  const restoresProgress =
    review.hasNewPractice || (includesLearning && review.hasNewLearningRecords);
  const restoredText = formatRestoredCounts(plan) || (restoresProgress ? PROGRESS_TEXT : '');
  const hasChoices =
    review.hasNewLearningRecords ||
    [review.songs, review.setlists].some(({ items }) =>
      items.some(({ isSelectable }) => isSelectable),
    );

  async function handleRestore() {
    const exceededCounts = findExceededCounts(review, ({ key }) => selectedKeys.has(key));
    if (exceededCounts) {
      navigation.navigate('Plans', exceededCounts);
      return;
    }
    if (!(await startJob((job) => restoreArchive(archive, selection, job)))) return;
    showToast({ message: `Restored ${restoredText}` });
    if (navigation.isFocused())
      navigation.popTo('Tabs', { screen: archive.scope === 'setlist' ? 'Stage' : 'Library' });
  }

  if (isRunning)
    return (
      <ProgressView
        icon="download"
        title="Restoring your songs"
        ratio={progress}
        onCancel={cancelJob}
      />
    );
  const summary = (
    <RestoreSummary
      archive={archive}
      review={review}
      tier={tier}
      includesLearning={includesLearning}
      onIncludesLearningChange={setIncludesLearning}
    />
  );
  const actions = (
    <>
      <JobErrorNotice error={error} />
      <AppText variant="caption" color="textSecondary" align="center">
        {restoredText && `Brings in ${restoredText}`}
        {!restoredText &&
          (hasChoices ? 'Choose what to restore' : 'There is nothing new in this export')}
      </AppText>
      {restoredText || hasChoices ? (
        <Button
          label="Restore"
          icon="download-outline"
          isDisabled={!restoredText}
          onPress={handleRestore}
        />
      ) : (
        <Button label="Done" onPress={() => navigation.goBack()} />
      )}
    </>
  );
  return (
    <RestoreList
      review={review}
      selectedKeys={selectedKeys}
      summary={summary}
      actions={actions}
      onChange={setItemsSelected}
    />
  );
}

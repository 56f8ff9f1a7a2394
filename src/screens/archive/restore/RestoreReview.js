import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ScreenFooter } from '../../../components/ui/Screen';
import { useStoreActions } from '../../../contexts/StoresContext';
import { formatRestoredCounts } from '../../../lib/archive/restoreSummaries';
import { findExceededCounts } from '../../../lib/archive/reviewArchive';
import { JobErrorNotice } from '../JobErrorNotice';
import { JobProgress } from '../JobProgress';
import { useJob } from '../useJob';
import { RestoreHeader } from './RestoreHeader';
import { RestoreList } from './RestoreList';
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
      <JobProgress
        icon="download"
        title="Restoring your songs"
        progress={progress}
        onCancel={cancelJob}
      />
    );
  return (
    <>
      <RestoreList
        review={review}
        selectedKeys={selectedKeys}
        onChange={setItemsSelected}
        header={
          <RestoreHeader
            archive={archive}
            review={review}
            tier={tier}
            includesLearning={includesLearning}
            onIncludesLearningChange={setIncludesLearning}
          />
        }
      />
      <ScreenFooter>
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
      </ScreenFooter>
    </>
  );
}

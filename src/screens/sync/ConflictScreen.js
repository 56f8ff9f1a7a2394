import { useMemo, useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { compareVersions } from '../../lib/sync/compareVersions';
import { ChartDifferences } from './conflict/ChartDifferences';
import { ConflictChoices } from './conflict/ConflictChoices';
import { FieldDifferences } from './conflict/FieldDifferences';
import { VersionCards } from './conflict/VersionCards';

const RESULT_MESSAGES = {
  original: 'Kept A. Version B is in Recently deleted.',
  copy: 'Kept B. Version A is in Recently deleted.',
  both: 'Both versions are in your library',
};

function Differences({ original, copy }) {
  const { fields, hunks } = useMemo(() => compareVersions(original, copy), [original, copy]);
  return (
    <>
      <FieldDifferences fields={fields} />
      <ChartDifferences hunks={hunks} />
    </>
  );
}

/** `route.params.conflictId` is the id of an entry in the sync store's `conflicts`. */
export function ConflictScreen({ route, navigation }) {
  const { conflictId } = route.params;
  const { resolveConflict } = useStoreActions('sync');
  const { showToast } = useStoreActions('toasts');
  const storedConflict = useAppStore('sync', ({ conflicts }) =>
    conflicts.find(({ id }) => id === conflictId),
  );
  // Keeps the content visible during the closing transition, after the store has dropped it.
  const [chosenConflict, setChosenConflict] = useState(null);
  const conflict = storedConflict ?? chosenConflict;

  const [handleChoose] = useBusyAction(async (choice) => {
    setChosenConflict(conflict);
    await resolveConflict(conflictId, choice);
    showToast({ message: RESULT_MESSAGES[choice] });
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Compare versions" subtitle={conflict?.original.title} />
      {conflict ? (
        <>
          <ScreenBody isWide>
            <AppText variant="caption" color="textSecondary">
              This song changed in two places. If you keep one version, the other goes to Recently
              deleted.
            </AppText>
            <VersionCards conflict={conflict} />
            <Differences original={conflict.original} copy={conflict.copy} />
          </ScreenBody>
          <ScreenFooter>
            <ConflictChoices onChoose={handleChoose} />
          </ScreenFooter>
        </>
      ) : (
        <ScreenBody>
          <EmptyView
            icon="checkmark-circle-outline"
            color="success"
            title="Already settled"
            message="A version of this song was chosen on another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

import { useEffect, useState } from 'react';
import { ProgressView } from '../../components/ProgressView';
import { EmptyView } from '../../components/ui/EmptyView';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { usePickExport } from '../../hooks/usePickExport';
import { getErrorMessage } from '../../lib/errors';
import { RestoreReview } from './restore/RestoreReview';
import { useJob } from './useJob';

function RestoreSteps({ file, onCancel }) {
  const { openArchive } = useStoreActions('restoring');
  const { progress, error, startJob } = useJob();
  const [archive, setArchive] = useState(null);
  const pickExport = usePickExport();
  useEffect(() => {
    startJob((job) => openArchive(file, job)).then(setArchive);
  }, [file, openArchive, startJob]);

  if (archive) return <RestoreReview archive={archive} />;
  if (!error)
    return (
      <ProgressView
        icon="archive"
        title="Reading the export"
        ratio={progress}
        onCancel={onCancel}
      />
    );
  return (
    <ScreenBody>
      <EmptyView
        icon="alert-circle-outline"
        color="error"
        title="This file can’t be restored"
        message={`${getErrorMessage(error)} Your library was not changed.`}
        action={{ label: 'Choose another file', icon: 'folder-open-outline', onPress: pickExport }}
      />
    </ScreenBody>
  );
}

/** Restores the export that was passed to useOpenRestore. */
export function RestoreScreen({ navigation }) {
  const file = useAppStore('restoring', (state) => state.file);
  return (
    <Screen>
      <ScreenHeader title="Restore" subtitle={file.name} />
      <RestoreSteps key={file.uri} file={file} onCancel={() => navigation.goBack()} />
    </Screen>
  );
}

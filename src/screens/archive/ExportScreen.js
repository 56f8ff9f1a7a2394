import { useEffect, useState } from 'react';
import { ProgressView } from '../../components/ProgressView';
import { SummaryBody } from '../../components/SummaryLayout';
import { Button } from '../../components/ui/Button';
import { ErrorView } from '../../components/ui/EmptyView';
import { LoadingIndicator } from '../../components/ui/LoadingIndicator';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { getErrorMessage } from '../../lib/errors';
import { ArchiveCard } from './ArchiveCard';
import { ExportOptions } from './export/ExportOptions';
import { ExportResult } from './export/ExportResult';
import { JobErrorNotice } from './JobErrorNotice';
import { useJob } from './useJob';

const getCardTexts = ({ scope, name }) =>
  scope === 'library'
    ? {
        label: 'On every plan',
        title: 'Your whole library',
        subtitle: 'Keep a backup, or move to another device.',
      }
    : {
        label: 'For your band',
        title: name,
        subtitle: 'One zip that a bandmate imports into Strumcue.',
      };

function ExportSteps({ setlistId, description }) {
  const { writeExport, shareZip } = useStoreActions('exporting');
  const { isRunning, progress, error, startJob, cancelJob } = useJob();
  const [shareFile] = useBusyAction(shareZip);
  const [includesAudio, setIncludesAudio] = useState(true);
  const [files, setFiles] = useState(null);

  async function handleExport() {
    const writtenFiles = await startJob((job) => writeExport({ setlistId, includesAudio }, job));
    if (!writtenFiles) return;
    setFiles(writtenFiles);
    if (writtenFiles.length === 1) await shareFile(writtenFiles[0]);
  }

  if (files) return <ExportResult files={files} onShare={shareFile} />;
  if (isRunning)
    return (
      <ProgressView
        icon="archive"
        title="Packing your songs"
        ratio={progress}
        onCancel={cancelJob}
      />
    );
  const actions = (
    <>
      <JobErrorNotice error={error} />
      <Button
        label={setlistId ? 'Share setlist' : 'Export zip'}
        icon="share-outline"
        onPress={handleExport}
      />
    </>
  );
  return (
    <SummaryBody
      summary={<ArchiveCard {...getCardTexts(description)} songs={description.songs} />}
      actions={actions}
    >
      <ExportOptions
        description={description}
        includesAudio={includesAudio}
        onIncludesAudioChange={setIncludesAudio}
      />
    </SummaryBody>
  );
}

/** Exports the library, or the setlist `route.params.setlistId` with its songs. */
export function ExportScreen({ route }) {
  const setlistId = route.params?.setlistId;
  const { describeExport } = useStoreActions('exporting');
  const [{ description, error }, setResult] = useState({});
  useEffect(() => {
    describeExport(setlistId).then(
      (value) => setResult({ description: value }),
      (reason) => setResult({ error: reason }),
    );
  }, [describeExport, setlistId]);

  return (
    <Screen>
      <ScreenHeader title={setlistId ? 'Share setlist' : 'Export all'} />
      {description && <ExportSteps setlistId={setlistId} description={description} />}
      {error && <ErrorView title="Export is not available" message={getErrorMessage(error)} />}
      {!description && !error && <LoadingIndicator label="Checking your library" />}
    </Screen>
  );
}

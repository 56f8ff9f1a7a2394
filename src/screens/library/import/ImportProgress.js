import { ProgressView } from '../../../components/ProgressView';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { formatNumber, joinDetails } from '../../../lib/format';
import { useHardwareBack } from './useHardwareBack';

const formatStep = (unit, number, count) =>
  `${unit} ${formatNumber(number)} of ${formatNumber(count)}`;

/** Shows the `progress` of readImportBatch. */
export function ImportProgress({ progress: { fileName, fileIndex, fileCount, part }, onCancel }) {
  useHardwareBack(onCancel);
  const ratio = (fileIndex + (part ? part.number / part.count : 0)) / fileCount;
  const steps = joinDetails(
    fileCount > 1 && formatStep('File', fileIndex + 1, fileCount),
    part && formatStep(part.unit, part.number, part.count),
  );
  return (
    <>
      <ScreenHeader title="Import" subtitle={fileName} onBack={onCancel} />
      <ProgressView
        icon="document-text"
        title="Finding the chords"
        accessibilityLabel="Import progress"
        message={steps || 'Opening…'}
        ratio={ratio}
        onCancel={onCancel}
      />
    </>
  );
}

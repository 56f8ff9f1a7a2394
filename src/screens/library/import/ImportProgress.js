import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SegmentedProgress } from '../../../components/ui/SegmentedProgress';
import { Column } from '../../../components/ui/Stack';
import { formatNumber, joinDetails } from '../../../lib/format';
import { useHardwareBack } from './useHardwareBack';

const PERCENT = 100;
const CONTENT_WIDTH = 300;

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
      <ScreenHeader title="Import" onBack={onCancel} />
      <ScreenBody>
        <Column gap="lg" style={styles.content}>
          <Column align="center" gap="lg">
            <IconCircle name="document-text" isLarge />
            <AppText role="heading" variant="title" align="center">
              Finding the chords
            </AppText>
          </Column>
          <SegmentedProgress
            accessibilityLabel="Import progress"
            value={Math.round(ratio * PERCENT)}
            total={PERCENT}
          />
          <Column gap="xs">
            <AppText variant="bodyStrong" align="center" isTabular>
              {steps || 'Opening…'}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
              {fileName}
            </AppText>
          </Column>
        </Column>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Cancel" variant="raised" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
  },
});

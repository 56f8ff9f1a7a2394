import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ScreenBody, ScreenFooter } from '../../../components/ui/Screen';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useStyles } from '../../../hooks/useStyles';
import { formatDuration } from '../../../lib/format';
import { formatPassedChecks, formatProblems } from '../../../lib/stage/readiness';
import { StageShortcuts } from '../setlists/StageShortcuts';
import { Statistic } from '../Statistic';
import { ProblemFixes } from './ProblemFixes';

function ReadinessLine({ problems, trackCount }) {
  const styles = useStyles(createStyles);
  const isReady = problems.length === 0;
  const color = isReady ? 'success' : 'warning';
  return (
    <Row role="status" aria-live="polite" gap="sm" style={styles.line}>
      <Icon name={isReady ? 'checkmark-circle' : 'alert-circle'} color={color} />
      <AppText variant="caption" color="textSecondary" style={FLEXIBLE}>
        <AppText variant="captionStrong" color={color}>
          {isReady ? 'Ready.' : 'Before the show:'}
        </AppText>{' '}
        {isReady ? formatPassedChecks(trackCount) : formatProblems(problems)}
      </AppText>
    </Row>
  );
}

// No problem prevents starting a gig.
function StartButton({ setlistId, hasSongs }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Start gig"
      icon="play"
      variant={hasSongs ? 'filled' : 'raised'}
      onPress={() => navigation.navigate('Gig', { setlistId })}
    />
  );
}

/** The side pane of a wide editor: the set's figures, a row for each problem, the shortcuts and "Start gig". */
export function ReadinessPane({ setlistId, items, durationMs, problems, trackCount }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.pane, { paddingBottom: insets.bottom }]}>
      <ScreenBody>
        {!isShortWindow && (
          <Row gap="md" align="stretch">
            <Statistic value={items.length} label={items.length === 1 ? 'song' : 'songs'} />
            <Statistic value={formatDuration(durationMs)} label="of music" />
          </Row>
        )}
        <ReadinessLine problems={problems} trackCount={trackCount} />
        <ProblemFixes setlistId={setlistId} problems={problems} isVertical />
        {!isShortWindow && <StageShortcuts />}
      </ScreenBody>
      <ScreenFooter>
        <StartButton setlistId={setlistId} hasSongs />
      </ScreenFooter>
    </View>
  );
}

/** The dock of a narrow editor: whether the setlist is ready, its fixes, and "Start gig". */
export function ReadinessDock({ setlistId, items, problems, trackCount }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasSongs = items.length > 0;
  return (
    <View style={[styles.dock, { paddingBottom: insets.bottom }]}>
      <ScreenFooter>
        {hasSongs && <ReadinessLine problems={problems} trackCount={trackCount} />}
        <ProblemFixes setlistId={setlistId} problems={problems} />
        <StartButton setlistId={setlistId} hasSongs={hasSongs} />
      </ScreenFooter>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  pane: { flex: 1 },
  dock: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  line: { paddingVertical: spacingScale.xs },
});

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { ScreenFooter } from '../../../components/ui/Screen';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { formatPassedChecks, formatProblems } from '../../../lib/stage/readiness';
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

/** Says whether the setlist is ready, and starts the gig. No problem prevents starting it. */
export function ReadinessDock({ setlistId, hasSongs, problems, trackCount }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: insets.bottom }]}>
      <ScreenFooter>
        {hasSongs && <ReadinessLine problems={problems} trackCount={trackCount} />}
        <ProblemFixes setlistId={setlistId} problems={problems} />
        <Button
          label="Start gig"
          icon="play"
          variant={hasSongs ? 'filled' : 'raised'}
          onPress={() => navigation.navigate('Gig', { setlistId })}
        />
      </ScreenFooter>
    </View>
  );
}

const createStyles = ({ colors }) => ({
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

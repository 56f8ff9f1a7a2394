import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { SegmentedProgress } from '../../../components/ui/SegmentedProgress';
import { Column } from '../../../components/ui/Stack';
import { PLANS } from '../../../constants/plans';
import { spacingScale } from '../../../constants/tokens';
import { useAppStore } from '../../../contexts/StoresContext';

/** Shows how much of a capped plan is used. */
export function PlanUsageCard() {
  const navigation = useNavigation();
  const { name, songCap } = PLANS[useAppStore('plan', (plan) => plan.tier)];
  const songCount = useAppStore('songs', ({ songs }) => songs.length);
  if (songCap === Infinity) return null;
  return (
    <Card style={styles.card}>
      <Column isFlexible gap="sm">
        <AppText variant="bodyStrong">
          {songCount} of {songCap} songs{'  '}
          <AppText variant="caption" color="textSecondary">
            {name} plan
          </AppText>
        </AppText>
        <SegmentedProgress accessibilityLabel="Songs used" value={songCount} total={songCap} />
        {songCount > songCap && (
          <AppText variant="caption" color="textSecondary">
            You keep every song. To add more, delete {songCount - songCap + 1} or upgrade.
          </AppText>
        )}
      </Column>
      <Button
        label="See plans"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Plans')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacingScale.md,
    paddingRight: spacingScale.xs,
  },
});

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { FeaturedCard } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { formatCount } from '../../../lib/format';
import { ResultStatistics } from '../common/ResultFigures';

const MAX_BAR_HEIGHT = 36;
const MIN_BAR_HEIGHT = 4;

function getBarColor(passCount, isToday) {
  if (passCount === 0) return 'featuredOutline';
  return isToday ? 'accentText' : 'accent';
}

export function DashboardCard({ dashboard: { results, passCounts } }) {
  const { colors } = useAppearance();
  const maxCount = Math.max(1, ...passCounts);
  const totalCount = passCounts.reduce((sum, count) => sum + count, 0);
  if (results.assignmentCount === 0) {
    return (
      <FeaturedCard>
        <ListRow
          icon="stats-chart"
          title="Results will appear here"
          subtitle="As soon as a student has joined and has a lesson to do"
        />
      </FeaturedCard>
    );
  }
  return (
    <FeaturedCard>
      <ResultStatistics results={results} />
      <Column gap="xs">
        <Row
          accessible
          role="img"
          aria-label={`Passes on each day up to today: ${passCounts.join(', ')}`}
          gap="xs"
          align="flex-end"
          style={styles.chart}
        >
          {passCounts.map((count, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  height: MIN_BAR_HEIGHT + (count / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
                  backgroundColor: colors[getBarColor(count, index === passCounts.length - 1)],
                },
              ]}
            />
          ))}
        </Row>
        <Row gap="sm">
          <AppText variant="micro" color="textSecondary" style={FLEXIBLE}>
            {formatCount(totalCount, 'lesson')} passed in two weeks
          </AppText>
          <AppText variant="micro" color="textSecondary">
            Today
          </AppText>
        </Row>
      </Column>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  chart: { height: MAX_BAR_HEIGHT },
  bar: { flex: 1, borderRadius: spacingScale.xs },
});

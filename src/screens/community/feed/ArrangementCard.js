import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { radii, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { summarizeArrangement } from '../../../lib/arrangements/summarizeArrangement';
import { ArrangementButton } from '../arrangement/ArrangementButton';
import { CopyCount } from '../arrangement/CopyCount';
import { OwnerRow } from '../arrangement/OwnerRow';
import { ChartExcerpt } from './ChartExcerpt';

const COVER_SIZE = 48;

export const ArrangementCard = memo(function ArrangementCard({ arrangement, showsOwner }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { details, segments } = useMemo(() => summarizeArrangement(arrangement), [arrangement]);
  return (
    <Card testID="arrangement-card" style={styles.card}>
      {showsOwner && <OwnerRow arrangement={arrangement} />}
      <Touchable
        accessibilityLabel={arrangement.title}
        accessibilityHint={`${details}. Opens the chart`}
        onPress={() => navigation.dispatch(StackActions.push('Arrangement', { arrangement }))}
        style={styles.song}
      >
        <Row gap="md">
          <SongCover title={arrangement.title} size={COVER_SIZE} />
          <Column isFlexible>
            <AppText testID="arrangement-title" variant="heading" numberOfLines={1}>
              {arrangement.title}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {details}
            </AppText>
          </Column>
        </Row>
        <ChartExcerpt segments={segments} />
      </Touchable>
      <Row gap="sm" justify="space-between">
        <CopyCount copyCount={arrangement.copies} />
        <ArrangementButton key={arrangement.id} arrangement={arrangement} isCompact />
      </Row>
    </Card>
  );
});

const createStyles = ({ colors }) => ({
  card: { padding: spacingScale.md, gap: spacingScale.sm },
  song: {
    gap: spacingScale.sm,
    padding: spacingScale.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
});

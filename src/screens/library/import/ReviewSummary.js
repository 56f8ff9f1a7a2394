import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { FeaturedCard } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import { formatCount, formatNumber } from '../../../lib/format';

export function ReviewSummary({ songCount, duplicateCount, refusalCount }) {
  const newCount = songCount - duplicateCount;
  return (
    <FeaturedCard>
      <AppText variant="title">
        {songCount > 0 ? `${formatCount(songCount, 'song')} found` : 'No songs found'}
      </AppText>
      <Row gap="sm" style={styles.badges}>
        {newCount > 0 && (
          <Badge icon="checkmark" color="success" label={`${formatNumber(newCount)} new`} />
        )}
        {duplicateCount > 0 && (
          <Badge icon="copy" color="warning" label={formatCount(duplicateCount, 'duplicate')} />
        )}
        {refusalCount > 0 && (
          <Badge icon="close" color="error" label={`${formatNumber(refusalCount)} not readable`} />
        )}
      </Row>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: 'wrap' } });

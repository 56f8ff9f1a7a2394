import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { formatCopyCount } from '../../../lib/arrangements/summarizeArrangement';

export function CopyCount({ copyCount }) {
  return (
    <Row isFlexible gap="xs">
      <Icon name="copy-outline" size="sm" color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={FLEXIBLE}>
        {formatCopyCount(copyCount)}
      </AppText>
    </Row>
  );
}

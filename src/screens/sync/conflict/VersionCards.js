import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { formatSyncTime } from '../../../lib/sync/describeSyncStatus';
import { VERSIONS } from './versions';

export function VersionCards({ conflict }) {
  return (
    <Row gap="sm" align="stretch">
      {VERSIONS.map(({ key, letter, color }) => (
        <Card key={key} style={FLEXIBLE}>
          <Column gap="xs">
            <AppText variant="overline" color={color}>
              Version {letter}
            </AppText>
            <AppText variant="caption">{formatSyncTime(conflict[key].updatedAt)}</AppText>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

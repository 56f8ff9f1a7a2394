import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Column, Row } from '../../../components/ui/Stack';

export function MemberIdentity({ displayName, handle, avatarColor }) {
  return (
    <Row gap="md">
      <Avatar name={displayName} color={avatarColor} isLarge />
      <Column isFlexible>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {displayName}
        </AppText>
        <AppText color="textSecondary" numberOfLines={1}>
          @{handle}
        </AppText>
      </Column>
    </Row>
  );
}

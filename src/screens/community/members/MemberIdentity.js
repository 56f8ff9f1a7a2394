import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Column, Row } from '../../../components/ui/Stack';
import { maxFontScales } from '../../../constants/tokens';

// A longer name takes a smaller size, so that it fits a 320-point phone.
const MAX_TITLE_LENGTH = 16;

export function MemberIdentity({ displayName, handle, avatarColor }) {
  return (
    <Row gap="md">
      <Avatar name={displayName} color={avatarColor} isLarge />
      <Column isFlexible>
        <AppText
          role="heading"
          variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {displayName}
        </AppText>
        <AppText color="textSecondary" numberOfLines={1}>
          @{handle}
        </AppText>
      </Column>
    </Row>
  );
}

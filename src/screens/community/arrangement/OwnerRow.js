import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useUid } from '../../../hooks/useRemoteQuery';
import { formatAge } from '../../../lib/arrangements/summarizeArrangement';
import { FollowButton } from '../members/FollowButton';

const MIN_WIDTH_FOR_PREFIX = 360;

/** Who shared `arrangement` and when. The name opens the profile. */
export function OwnerRow({ arrangement: { owner, createdAt } }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { isTextCrowded } = useAppearance();
  const isOwn = useUid() === owner.id;
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_PREFIX;
  const ageText = formatAge(createdAt, clock.getTimestampMs());
  return (
    <Row gap="sm">
      <Touchable
        accessibilityLabel={`${owner.displayName}, @${owner.handle}`}
        accessibilityHint={`Shared ${ageText}`}
        onPress={() => navigation.dispatch(StackActions.push('Member', { userId: owner.id }))}
        style={styles.identity}
      >
        {!isTextCrowded && <Avatar name={owner.displayName} />}
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {owner.displayName}
            <AppText variant="caption" color="textMuted">
              {isOwn ? ' (you)' : ` @${owner.handle}`}
            </AppText>
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {isNarrow ? ageText : `Shared ${ageText}`}
          </AppText>
        </Column>
      </Touchable>
      <FollowButton member={owner} />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    minHeight: sizes.touchTarget,
  },
});

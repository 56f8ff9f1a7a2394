import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacingScale } from '../../../constants/tokens';

/** A player in a list. The name opens the profile, and `trailing` is a control beside it. */
export function MemberRow({ profile: { id, displayName, handle }, trailing }) {
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <Touchable
        accessibilityLabel={`${displayName}, @${handle}`}
        onPress={() => navigation.dispatch(StackActions.push('Member', { userId: id }))}
        style={styles.identity}
      >
        <Avatar name={displayName} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {displayName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            @{handle}
          </AppText>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    minHeight: sizes.row,
    paddingVertical: spacingScale.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import { spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { FLEXIBLE, Row } from './Stack';

/** The header of a tab. Children are actions, shown before the Settings button. */
export function TabHeader({ title, children }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="largeTitle" numberOfLines={1} style={FLEXIBLE}>
        {title}
      </AppText>
      {children}
      <IconButton
        icon="settings-outline"
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const createStyles = ({ gutter }) => ({
  header: {
    paddingLeft: gutter,
    paddingRight: gutter - spacingScale.sm,
    paddingVertical: spacingScale.sm,
  },
});

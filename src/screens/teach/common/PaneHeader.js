import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';

/** Names the subject of a second pane. Children are its actions. */
export function PaneHeader({ leading, title, children }) {
  return (
    <Row gap="md" style={styles.header}>
      {leading}
      <AppText role="heading" variant="title" numberOfLines={2} style={FLEXIBLE}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.touchTarget } });

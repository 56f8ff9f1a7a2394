import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AppText } from './AppText';
import { Row } from './Stack';

export function LoadingIndicator({ label }) {
  const { colors } = useAppearance();
  return (
    <Row role="status" gap="md" justify="center" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText color="textSecondary">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacingScale.md } });

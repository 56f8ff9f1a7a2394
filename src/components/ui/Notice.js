import { StyleSheet } from 'react-native';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { FLEXIBLE, Row } from './Stack';

const TONES = {
  info: { color: 'accentSecondaryText', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'alert-circle' },
  error: { color: 'error', icon: 'close-circle' },
};

/** A message that stays in the layout. `tone` is a key of TONES; `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', icon = TONES[tone].icon, message, action, style }) {
  const { colors } = useAppearance();
  const { color } = TONES[tone];
  useAnnouncement(message, { includesInitialText: tone !== 'info' });
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[color] + alphaSuffixes.tint }, style]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" style={[FLEXIBLE, styles.message, !action && styles.lastItem]}>
        {message}
      </AppText>
      {action && <Button variant="plain" isCompact style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, paddingLeft: spacingScale.md, borderRadius: radii.field },
  message: { paddingVertical: spacingScale.sm },
  action: { maxWidth: '48%' },
  lastItem: { paddingRight: spacingScale.md },
});

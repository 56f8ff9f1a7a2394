import { StyleSheet } from 'react-native';
import { alphaSuffixes, radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, FLEXIBLE, Row } from './Stack';

const MAX_CROWDED_INLINE_LENGTH = 40;
const TONES = {
  info: { color: 'accentSecondaryText', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'alert-circle' },
  error: { color: 'error', icon: 'close-circle' },
};

/** A message that stays in the layout. `tone` is a key of TONES; `action` is `{ label, onPress }`. */
export function Notice({ tone = 'info', icon = TONES[tone].icon, message, action, style }) {
  const { colors, isTextCrowded } = useAppearance();
  const { color } = TONES[tone];
  useAnnouncement(message, { includesInitialText: tone !== 'info' });
  const isActionBelow = isTextCrowded && message.length > MAX_CROWDED_INLINE_LENGTH;
  const Content = isActionBelow ? Column : Row;
  return (
    <Row
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[color] + alphaSuffixes.tint }, style]}
    >
      <Icon name={icon} color={color} />
      <Content isFlexible gap={isActionBelow ? undefined : 'sm'}>
        <AppText
          variant="caption"
          style={[
            styles.message,
            !isActionBelow && FLEXIBLE,
            (!action || isActionBelow) && styles.lastItem,
          ]}
        >
          {message}
        </AppText>
        {action && (
          <Button
            variant="plain"
            isCompact
            style={isActionBelow ? styles.actionBelow : styles.action}
            {...action}
          />
        )}
      </Content>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: sizes.touchTarget, paddingLeft: spacingScale.md, borderRadius: radii.field },
  message: { paddingVertical: spacingScale.sm },
  action: { maxWidth: '48%' },
  actionBelow: { alignSelf: 'flex-end', marginTop: -spacingScale.sm },
  lastItem: { paddingRight: spacingScale.md },
});

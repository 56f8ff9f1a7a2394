import { StyleSheet } from 'react-native';
import { spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Button } from './Button';
import { Headline } from './Headline';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';

const MAX_TEXT_WIDTH = 340;
const MIN_ACTION_WIDTH = 200;

/** Says why there is nothing to show and what to do next. `action` holds the props of a Button. */
export function EmptyView({ icon, color, artwork, title, message, action }) {
  const { isTablet } = useAppearance();
  const { isLandscape } = useWindowLayout();
  // A phone in landscape has the height for the text and the action only.
  const isShort = !isTablet && isLandscape;
  return (
    <Column align="center" gap="lg" style={[styles.view, isTablet && styles.spacious]}>
      {!isShort && (artwork ?? <IconCircle name={icon} color={color} isLarge />)}
      <Headline
        title={title}
        message={message}
        variant={artwork ? 'largeTitle' : 'title'}
        style={styles.text}
      />
      {action && <Button variant="tinted" style={styles.action} {...action} />}
    </Column>
  );
}

export function ErrorView({ title, message, onRetry }) {
  const action = onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry };
  return (
    <EmptyView
      icon="alert-circle-outline"
      color="error"
      title={title}
      message={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacingScale.xl,
    paddingHorizontal: spacingScale.lg,
  },
  spacious: { paddingVertical: spacingScale.xxxl },
  action: { minWidth: MIN_ACTION_WIDTH, marginTop: spacingScale.xs },
  text: { maxWidth: MAX_TEXT_WIDTH },
});

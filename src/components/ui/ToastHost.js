import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const TOAST_TIMEOUT_MS = 4000;
const LONG_TOAST_TIMEOUT_MS = 8000;
const MAX_TOAST_WIDTH = 480;
// Clears the tab bar and the footer or dock above it.
const BOTTOM_OFFSET = 148;

/** Displays the current toast. A sheet has its own host, because it covers the app's. */
export function ToastHost({ placement = 'bottom' }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { registerHost } = useStoreActions('toasts');
  const toast = useAppStore('toasts', (state) =>
    state.hostIds.at(-1) === hostId ? state.toast : null,
  );
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (!toast) return null;
  const position =
    placement === 'top'
      ? { top: insets.top + spacingScale.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.host, position]}>
      <Toast key={toast.id} toast={toast} />
    </View>
  );
}

function Toast({ toast }) {
  const styles = useStyles(createStyles);
  const { dismissToast } = useStoreActions('toasts');
  const { id, message, tone, action } = toast;
  const isError = tone === 'error';
  const timeoutMs = isError || action ? LONG_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timerId = setTimeout(() => dismissToast(id), timeoutMs);
    return () => clearTimeout(timerId);
  }, [id, message, timeoutMs, dismissToast]);

  function handleAction() {
    dismissToast(id);
    action.onPress();
  }

  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeIn.duration(durationsMs.exit)}
      style={styles.toast}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'error' : 'success'}
      />
      <AppText variant="caption" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && <Button label={action.label} variant="plain" isCompact onPress={handleAction} />}
      <IconButton icon="close" accessibilityLabel="Dismiss" onPress={() => dismissToast(id)} />
    </Animated.View>
  );
}

const createStyles = ({ colors, gutter }) => ({
  host: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_TOAST_WIDTH,
    minHeight: sizes.button,
    paddingLeft: spacingScale.md,
    borderRadius: radii.button,
    borderWidth: sizes.outline,
    borderColor: colors.textMuted,
    backgroundColor: colors.surfaceElevated,
  },
  message: { flex: 1, padding: spacingScale.sm },
});

import { useEffect, useEffectEvent, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durationsMs, maxFontScales, radii, sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { ToastHost } from './ToastHost';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];
const MAX_SHEET_WIDTH = 560;
// iOS dismisses a modal on its main thread after React's commit, and presents nothing until then.
const DISMISSAL_DELAY_MS = 50;

/**
 * A modal sheet, which is a centred dialog on a tablet.
 * `onClose` asks the parent to clear `isVisible`. `onClosed` runs after it has
 * unmounted: iOS presents one modal at a time, so open another sheet or screen only then.
 * `doneLabel` replaces the close icon with a filled button that calls `onDone`, or else `onClose`.
 */
export function BottomSheet({ isVisible, onClosed, ...sheetProps }) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    if (onClosed) setTimeout(onClosed, DISMISSAL_DELAY_MS);
  });
  useEffect(() => {
    if (isVisible || !isMounted) return undefined;
    const timerId = setTimeout(finishClosing, durationsMs.exit);
    return () => clearTimeout(timerId);
  }, [isVisible, isMounted]);

  return isMounted ? <SheetWindow isVisible={isVisible} {...sheetProps} /> : null;
}

function SheetWindow({
  isVisible,
  onClose,
  title,
  subtitle,
  doneLabel,
  onDone = onClose,
  children,
}) {
  const styles = useStyles(createStyles);
  const { isTablet } = useAppearance();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, { duration: durationsMs[isVisible ? 'enter' : 'exit'] }),
    );
  }, [isVisible, progress]);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, { paddingTop: insets.top + spacingScale.xl }]}
      >
        <Animated.View style={[styles.backdrop, backdropStyle]}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isTablet && styles.dialog, slideStyle]}
        >
          <Row gap="md" style={styles.header}>
            <Column isFlexible>
              <AppText
                role="heading"
                variant="title"
                numberOfLines={3}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {title}
              </AppText>
              {subtitle && (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </Column>
            {doneLabel ? (
              <Button label={doneLabel} isCompact onPress={onDone} />
            ) : (
              <IconButton
                icon="close"
                variant="raised"
                accessibilityLabel="Close"
                onPress={onClose}
              />
            )}
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
            <View style={{ height: isTablet ? 0 : insets.bottom }} />
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost placement="top" />
    </Modal>
  );
}

const createStyles = ({ colors, isTablet, gutter }) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: isTablet ? 'center' : 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  dialog: {
    marginBottom: spacingScale.xl,
    paddingBottom: spacingScale.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    borderBottomWidth: sizes.outline,
  },
  header: { padding: gutter, paddingBottom: spacingScale.sm },
  content: {
    gap: spacingScale.md,
    paddingHorizontal: gutter,
    paddingVertical: spacingScale.xs,
  },
});

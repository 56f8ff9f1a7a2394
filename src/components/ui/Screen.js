import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { FLEXIBLE } from './Stack';

const ALL_EDGES = ['top', 'left', 'right', 'bottom'];
const EDGES_ABOVE_BAR = ['top', 'left', 'right'];

/** The root of every screen. With `hasBottomBar`, a tab bar or dock handles the bottom inset. */
export function Screen({ hasBottomBar = false, children }) {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView edges={hasBottomBar ? EDGES_ABOVE_BAR : ALL_EDGES} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={FLEXIBLE}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Scrolling content within the gutters, limited to a readable width, or `isWide` for columns. */
export function ScreenBody({ isWide = false, children }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.body, isWide && styles.wide]}
    >
      {children}
    </ScrollView>
  );
}

/** The actions that stay at the bottom of a screen. */
export function ScreenFooter({ children }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.column, styles.footer]}>{children}</View>;
}

const createStyles = ({ colors, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  },
  wide: { maxWidth: sizes.wideContentWidth + 2 * gutter },
  body: {
    flexGrow: 1,
    gap: spacingScale.md,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
  footer: { gap: spacingScale.sm, paddingVertical: spacingScale.md },
});

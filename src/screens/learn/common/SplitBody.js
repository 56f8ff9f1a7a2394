import { ScrollView } from 'react-native';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useIsSplit } from '../hooks/useIsSplit';

// Keeps the footer near the content on a tablet in portrait.
const MAX_STACK_HEIGHT = 840;

/**
 * Stacks `lead`, `children` and a fixed `footer`. On a wide screen `children` get a column of their
 * own beside the other two, and both columns are centred unless `isTopAligned`.
 * `scrollProps` go to the ScrollView of the stacked layout.
 */
export function SplitBody({ lead, footer, isTopAligned = false, children, ...scrollProps }) {
  const styles = useStyles(createStyles);
  const isSplit = useIsSplit();
  const alignment = !isTopAligned && styles.centered;
  if (!isSplit || !children) {
    return (
      <Column isFlexible style={alignment}>
        <Column isFlexible style={!isTopAligned && styles.limited}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={FLEXIBLE}
            contentContainerStyle={[styles.content, styles.readable]}
            {...scrollProps}
          >
            {lead}
            {children}
          </ScrollView>
          {footer}
        </Column>
      </Column>
    );
  }
  return (
    <Row isFlexible align="stretch">
      <Column style={styles.leadColumn}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={FLEXIBLE}
          contentContainerStyle={[styles.content, alignment]}
        >
          {lead}
        </ScrollView>
        {footer}
      </Column>
      <Column style={styles.mainColumn}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.readable, alignment]}
        >
          {children}
        </ScrollView>
      </Column>
    </Row>
  );
}

const createStyles = ({ colors, gutter }) => ({
  content: {
    gap: spacingScale.lg,
    paddingHorizontal: gutter,
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.lg,
  },
  readable: { width: '100%', maxWidth: sizes.contentWidth + 2 * gutter, alignSelf: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  limited: { maxHeight: MAX_STACK_HEIGHT },
  leadColumn: { flex: 2 },
  mainColumn: { flex: 3, borderLeftWidth: sizes.outline, borderColor: colors.outline },
});

import { ScrollView } from 'react-native';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { Column, FLEXIBLE } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useIsBodySplit } from '../hooks/useIsBodySplit';

// Keeps the footer near the content on a tablet in portrait.
const MAX_STACK_HEIGHT = 840;

/**
 * Stacks `lead`, `children` and a fixed `footer`. On a wide screen `children` get a column of their
 * own beside the other two, and both columns are centred unless `isTopAligned`.
 * `scrollProps` go to the ScrollView of the stacked layout.
 */
export function SplitBody({ lead, footer, isTopAligned = false, children, ...scrollProps }) {
  const styles = useStyles(createStyles);
  const isSplit = useIsBodySplit();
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
    <SplitPanes
      isSecondPaneWide
      secondPane={
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.readable, alignment]}
        >
          {children}
        </ScrollView>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={FLEXIBLE}
        contentContainerStyle={[styles.content, alignment]}
      >
        {lead}
      </ScrollView>
      {footer}
    </SplitPanes>
  );
}

const createStyles = ({ gutter }) => ({
  content: {
    gap: spacingScale.lg,
    paddingHorizontal: gutter,
    paddingTop: spacingScale.sm,
    paddingBottom: spacingScale.lg,
  },
  readable: { width: '100%', maxWidth: sizes.contentWidth + 2 * gutter, alignSelf: 'center' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  limited: { maxHeight: MAX_STACK_HEIGHT },
});

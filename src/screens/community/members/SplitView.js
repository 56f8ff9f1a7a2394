import { ScrollView, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

const MIN_SPLIT_WIDTH = 700;

/** Whether the window has room for a SplitView: a tablet, or a phone in landscape. */
export const useIsSplit = () => useWindowDimensions().width >= MIN_SPLIT_WIDTH;

/** A scrolling side `panel` beside `children`, which scroll themselves. */
export function SplitView({ panel, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row isFlexible align="stretch" gap="xl" style={styles.row}>
      <Column style={styles.panel}>
        <ScrollView contentContainerStyle={styles.panelContent}>{panel}</ScrollView>
      </Column>
      <Column isFlexible>{children}</Column>
    </Row>
  );
}

const createStyles = ({ gutter }) => ({
  row: { paddingHorizontal: gutter },
  panel: { width: '44%' },
  panelContent: {
    gap: spacingScale.md,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
});

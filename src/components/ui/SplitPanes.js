import { sizes } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { Column, Row } from './Stack';

/**
 * Shows `children` beside `secondPane`, or alone if that is falsy, without remounting them.
 * Each pane scrolls itself and has its own gutters, as ScreenBody does. The panes are equally
 * wide unless `isSecondPaneWide`.
 */
export function SplitPanes({ secondPane, isSecondPaneWide = false, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row isFlexible align="stretch">
      <Column isFlexible>{children}</Column>
      {secondPane && (
        <Column isFlexible style={[styles.secondPane, isSecondPaneWide && styles.wide]}>
          {secondPane}
        </Column>
      )}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  secondPane: { borderLeftWidth: sizes.outline, borderColor: colors.outline },
  wide: { flex: 1.5 },
});

import { AppText } from '../../../components/ui/AppText';
import { Column, FLEXIBLE, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

/** Shows `children` beside `secondPane`, or alone if that is falsy. */
export function SplitPanes({ secondPane, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row isFlexible align="stretch">
      <Column isFlexible>{children}</Column>
      {secondPane && (
        <Column isFlexible style={styles.secondPane}>
          {secondPane}
        </Column>
      )}
    </Row>
  );
}

/** Names the subject of a second pane. Children are its actions. */
export function PaneHeader({ leading, title, children }) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="md" style={styles.header}>
      {leading}
      <AppText role="heading" variant="title" numberOfLines={2} style={FLEXIBLE}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  secondPane: { borderLeftWidth: sizes.outline, borderColor: colors.outline },
  header: { minHeight: sizes.touchTarget },
});

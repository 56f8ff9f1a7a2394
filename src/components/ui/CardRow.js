import { radii, sizes, spacingScale } from '../../constants/tokens';
import { useStyles } from '../../hooks/useStyles';
import { Row } from './Stack';

/** One row of a card in a virtualized list, which cannot wrap its items in a CardList. */
export function CardRow({ isFirst, isLast, ...rowProps }) {
  const styles = useStyles(createStyles);
  return <Row style={[styles.row, isFirst && styles.first, isLast && styles.last]} {...rowProps} />;
}

const createStyles = ({ colors }) => ({
  row: {
    padding: spacingScale.md,
    borderWidth: sizes.outline,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: sizes.outline,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});

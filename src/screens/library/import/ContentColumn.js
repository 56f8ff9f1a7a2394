import { Column } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

/** Fills the screen between header and footer, within the gutters and the width of ScreenBody. */
export function ContentColumn(columnProps) {
  return <Column isFlexible style={useStyles(createStyles).column} {...columnProps} />;
}

const createStyles = ({ gutter }) => ({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  },
});

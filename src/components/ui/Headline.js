import { AppText } from './AppText';
import { Column } from './Stack';

/** A centred heading above its `message`. `variant` is the heading's key of textStyles. */
export function Headline({ title, message, variant = 'largeTitle', style }) {
  return (
    <Column gap="sm" style={style}>
      <AppText role="heading" variant={variant} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

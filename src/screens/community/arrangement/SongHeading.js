import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';

const MAX_HEADING_LENGTH = 80;

/** Nothing is truncated, since the share preview must show all that becomes public. */
export function SongHeading({ title, subtitle }) {
  return (
    <Row gap="md">
      <SongCover title={title} size={sizes.button} />
      <Column isFlexible>
        <AppText
          role="heading"
          variant={title.length > MAX_HEADING_LENGTH ? 'captionStrong' : 'heading'}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

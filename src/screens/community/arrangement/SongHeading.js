import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { sizes } from '../../../constants/tokens';

export function SongHeading({ title, subtitle }) {
  return (
    <Row gap="md">
      <SongCover title={title} size={sizes.button} />
      <Column isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

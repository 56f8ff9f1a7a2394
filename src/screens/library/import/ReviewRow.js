import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { KeyBadge } from '../../../components/music/KeyBadge';
import { SongCover } from '../../../components/music/SongCover';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useHasRowCover } from '../../../hooks/useHasRowCover';
import { getAmbiguousSample } from '../../../lib/files/codePages';
import { joinDetails } from '../../../lib/format';
import { getSoundingKey } from '../../../lib/music/songKeys';
import { DUPLICATE_TEXTS } from './duplicateTexts';

/** One song of the review list. The checkbox selects it, and the rest of the row opens its preview. */
export const ReviewRow = memo(function ReviewRow({
  item,
  duplicateKind,
  isSelected,
  onToggle,
  onOpen,
}) {
  const { id, draft, error, sourceName, codePage } = item;
  const hasCover = useHasRowCover();
  const title = draft?.title ?? sourceName;
  const warning =
    error?.message ??
    DUPLICATE_TEXTS[duplicateKind]?.label ??
    (codePage && `Check the spelling: ${getAmbiguousSample(item.text, codePage)}`);
  const details = warning ?? joinDetails(draft.artist, sourceName);
  return (
    <Row testID="review-row">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={title}
        isDisabled={!draft}
        onPress={() => onToggle(id)}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'textMuted'}
          size="lg"
        />
      </Touchable>
      <Touchable
        accessibilityLabel={`Preview ${title}`}
        accessibilityHint={details}
        onPress={() => onOpen(id)}
        style={styles.song}
      >
        {hasCover && <SongCover title={title} size={sizes.touchTarget} />}
        <Column isFlexible>
          <AppText
            variant="bodyStrong"
            color={isSelected ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color={warning ? 'warning' : 'textSecondary'}
            numberOfLines={warning ? 2 : 1}
          >
            {details}
          </AppText>
        </Column>
        {draft && <KeyBadge musicalKey={getSoundingKey(draft)} />}
        <Icon name="chevron-forward" color="textMuted" />
      </Touchable>
    </Row>
  );
});

/** A file or song that was not read, with the cause. */
export function RefusalRow({ refusal: { name, error } }) {
  return (
    <Row testID="refusal-row" align="flex-start" style={styles.refusal}>
      <Column style={styles.refusalIcon}>
        <Icon name="close-circle" color="error" size="lg" />
      </Column>
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {error.message}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacingScale.xs,
  },
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.md,
  },
  refusal: { paddingVertical: spacingScale.md },
  refusalIcon: { width: sizes.touchTarget, paddingLeft: spacingScale.xs },
});

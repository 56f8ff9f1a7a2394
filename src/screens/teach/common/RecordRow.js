import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';

/**
 * The content of a GroupedList row. `trailing` is part of the row's control, and `action` is a second
 * control beside it. `valueText` says to a screen reader what `trailing` shows.
 */
export function RecordRow({
  leading,
  title,
  titleLineCount = 2,
  detail,
  detailColor = 'textSecondary',
  trailing,
  valueText,
  action,
  isSelected = false,
  onPress,
  testID,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { isNarrow } = useWindowLayout();
  const content = (
    <>
      {!isNarrow && leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color={detailColor} numberOfLines={3}>
            {detail}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  );
  return (
    <Row testID={testID} isFlexible style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={[title, detail, valueText].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const createStyles = ({ colors }) => ({
  // The control extends into the padding of its CardRow.
  row: { margin: -spacingScale.sm, borderRadius: radii.field },
  selected: { backgroundColor: colors.selected },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    minHeight: sizes.row,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
  },
});

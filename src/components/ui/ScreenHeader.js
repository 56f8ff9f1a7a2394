import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { maxFontScales, sizes, spacingScale } from '../../constants/tokens';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** The header of a pushed screen. `subtitle` is text or nested AppText; children are the actions. */
export function ScreenHeader({ title, subtitle, isModal = false, onBack, children }) {
  const navigation = useNavigation();
  const { isSplit } = useWindowLayout();
  const sideStyle = isSplit ? styles.wideSide : styles.side;
  return (
    <Row style={styles.header}>
      <Row style={sideStyle}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          accessibilityLabel={isModal ? 'Close' : 'Back'}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </Row>
      <Column isFlexible>
        {title && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      <Row justify="flex-end" style={sideStyle}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.row, paddingHorizontal: spacingScale.sm },
  side: { minWidth: sizes.touchTarget },
  // Equal sides keep the title above the divider of SplitPanes, with up to two actions.
  wideSide: { minWidth: 2 * sizes.touchTarget },
});

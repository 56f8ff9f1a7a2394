import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { maxFontScales, sizes, spacingScale } from '../../constants/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

/** The header of a pushed screen. `subtitle` is text or nested AppText; children are the actions. */
export function ScreenHeader({ title, subtitle, isModal = false, onBack, children }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        accessibilityLabel={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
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
      <Row justify="flex-end" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.row, paddingHorizontal: spacingScale.sm },
  actions: { minWidth: sizes.touchTarget },
});

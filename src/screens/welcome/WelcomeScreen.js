import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { sizes, spacingScale } from '../../constants/tokens';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useRemoveWhenCovered } from './useRemoveWhenCovered';
import { WelcomeArtwork } from './WelcomeArtwork';
import { WelcomeChoices } from './WelcomeChoices';

/** Opens over the tabs on the first launch. A choice, a link or an opened file replaces it. */
export function WelcomeScreen({ navigation }) {
  useRemoveWhenCovered();
  const { isTablet } = useAppearance();
  const { isLandscape } = useWindowLayout();
  return (
    <Screen>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="heading">Strumcue</AppText>
        <Button label="Skip" variant="plain" isCompact onPress={() => navigation.goBack()} />
      </Row>
      <ScreenBody isWide={isLandscape}>
        <Column gap="xl" style={[styles.content, isLandscape && styles.sideBySide]}>
          <WelcomeArtwork />
          <Column gap="xl" isFlexible={isLandscape} style={styles.choices}>
            <Column gap="sm">
              <AppText role="heading" variant={isTablet ? 'hero' : 'largeTitle'}>
                From first chord to first gig
              </AppText>
              <AppText color="textSecondary">
                Short lessons, and charts that move in time with you. No account needed.
              </AppText>
            </Column>
            <WelcomeChoices />
          </Column>
        </Column>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.row, paddingLeft: spacingScale.lg, paddingRight: spacingScale.xs },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', columnGap: spacingScale.xxxl },
  choices: { justifyContent: 'center' },
});

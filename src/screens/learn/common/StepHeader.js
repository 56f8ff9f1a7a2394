import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { radii, sizes, spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';

const SEGMENT_HEIGHT = 6;

/** A close button and one segment for each of `stepColors`, which are keys of a colour scheme. */
export function StepHeader({ accessibilityLabel, stepColors, stepIndex }) {
  const navigation = useNavigation();
  const { colors, gutter } = useAppearance();
  return (
    <Row gap="md" style={[styles.header, { paddingRight: gutter }]}>
      <IconButton icon="close" accessibilityLabel="Close" onPress={() => navigation.goBack()} />
      <Row
        accessible
        role="progressbar"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={stepColors.length}
        aria-valuenow={stepIndex + 1}
        gap="xs"
        isFlexible
      >
        {stepColors.map((color, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: colors[color] },
              color === 'error' && styles.errorSegment,
            ]}
          />
        ))}
      </Row>
      <AppText variant="captionStrong" color="textSecondary" isTabular>
        {`${stepIndex + 1} of ${stepColors.length}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.row, paddingLeft: spacingScale.sm },
  // A wrong answer differs in shape as well as in colour.
  errorSegment: { height: SEGMENT_HEIGHT / 3 },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: radii.full },
});

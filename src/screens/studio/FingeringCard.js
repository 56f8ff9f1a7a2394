import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FingeringDiagram } from '../../components/music/FingeringDiagram';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { radii, spacingScale } from '../../constants/tokens';
import { useSetting } from '../../hooks/useSetting';
import { getChartFingerings } from '../../lib/music/fingerings';
import { formatAccidentals } from '../../lib/music/notes';

const MIN_LARGE_DIAGRAM_WIDTH = 80;

export const FingeringCard = memo(function FingeringCard({
  chart,
  symbol,
  diagramWidth,
  isCurrent = false,
  onPress,
}) {
  const [isLeftHanded] = useSetting('isLeftHanded');
  const [fingering] = getChartFingerings(chart, symbol);
  const isLarge = diagramWidth >= MIN_LARGE_DIAGRAM_WIDTH;
  return (
    <Card
      accessibilityLabel={`${symbol} fingering`}
      isSelected={isCurrent}
      onPress={() => onPress(symbol)}
      style={[styles.card, isLarge && styles.largeCard]}
    >
      <AppText
        variant={isLarge ? 'heading' : 'captionStrong'}
        color={isCurrent ? 'accentText' : 'text'}
        allowFontScaling={false}
      >
        {formatAccidentals(symbol)}
      </AppText>
      {fingering ? (
        <FingeringDiagram
          fingering={fingering}
          width={diagramWidth}
          isHighlighted={isCurrent}
          isMirrored={isLeftHanded}
        />
      ) : (
        <View style={[styles.unknown, { width: diagramWidth, height: diagramWidth }]}>
          <Icon name="help" color="textMuted" />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 0,
    padding: spacingScale.xs,
    paddingHorizontal: 2,
    borderRadius: radii.field,
  },
  largeCard: {
    padding: spacingScale.sm,
    paddingHorizontal: spacingScale.sm,
    borderRadius: radii.card,
  },
  unknown: { alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet } from 'react-native';
import { FingeringDiagram } from '../../../components/music/FingeringDiagram';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FittedGrid } from '../../../components/ui/FittedGrid';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { spacingScale } from '../../../constants/tokens';
import { useSetting } from '../../../hooks/useSetting';
import { listDistinctChordSymbols } from '../../../lib/chart/chartChords';
import { getFingerings } from '../../../lib/music/fingerings';
import { formatAccidentals } from '../../../lib/music/notes';

const DIAGRAM_WIDTH = 80;
const MIN_CARD_WIDTH = 98;
const MAX_CHORD_COUNT = 12;

/** The diagrams of the first chords of `chart`. */
export function ChordShapes({ chart }) {
  const [isLeftHanded] = useSetting('isLeftHanded');
  const symbols = listDistinctChordSymbols(chart)
    .slice(0, MAX_CHORD_COUNT)
    .filter((symbol) => getFingerings(symbol).length > 0);
  if (symbols.length === 0) return null;
  return (
    <>
      <SectionLabel label="Chords" />
      <FittedGrid minColumnWidth={MIN_CARD_WIDTH}>
        {symbols.map((symbol) => (
          <Card key={symbol} style={styles.card}>
            <AppText variant="heading">{formatAccidentals(symbol)}</AppText>
            <FingeringDiagram
              fingering={getFingerings(symbol)[0]}
              width={DIAGRAM_WIDTH}
              isMirrored={isLeftHanded}
            />
          </Card>
        ))}
      </FittedGrid>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', gap: 0, padding: spacingScale.sm },
});

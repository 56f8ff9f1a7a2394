import { StyleSheet } from 'react-native';
import { FingeringDiagram } from '../../../components/music/FingeringDiagram';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { EmptyView } from '../../../components/ui/EmptyView';
import { Column, Row } from '../../../components/ui/Stack';
import { listDistinctChordSymbols } from '../../../lib/chart/chartChords';
import { describeFingering, getChartFingerings } from '../../../lib/music/fingerings';
import { formatAccidentals } from '../../../lib/music/notes';
import { FingeringCard } from '../FingeringCard';

const CARD_DIAGRAM_WIDTH = 84;
const DIAGRAM_WIDTH = 132;

function SongChords({ chart, onSelectSymbol }) {
  const symbols = listDistinctChordSymbols(chart);
  if (symbols.length === 0)
    return (
      <EmptyView
        icon="musical-notes-outline"
        title="No chords yet"
        message="Edit the song and put each chord in brackets, like [G]."
      />
    );
  return (
    <Row gap="sm" justify="center" style={styles.grid}>
      {symbols.map((symbol) => (
        <FingeringCard
          key={symbol}
          chart={chart}
          symbol={symbol}
          diagramWidth={CARD_DIAGRAM_WIDTH}
          onPress={onSelectSymbol}
        />
      ))}
    </Row>
  );
}

function ChordFingerings({ chart, symbol }) {
  const fingerings = getChartFingerings(chart, symbol);
  if (fingerings.length === 0)
    return (
      <EmptyView
        icon="help"
        title="No diagram for this chord"
        message="Add your own with a {define} line in the song’s text."
      />
    );
  return (
    <Row gap="lg" justify="center" style={styles.grid}>
      {fingerings.map((fingering, index) => (
        <Column key={index} accessible role="img" aria-label={describeFingering(fingering)}>
          <FingeringDiagram fingering={fingering} width={DIAGRAM_WIDTH} />
        </Column>
      ))}
    </Row>
  );
}

/** The fingerings of `symbol`, or every chord of the chart if `symbol` is undefined. */
export function ChordSheet({ chart, symbol, onSelectSymbol, ...sheetProps }) {
  return (
    <BottomSheet
      title={symbol ? formatAccidentals(symbol) : 'Chords in this song'}
      subtitle={symbol && 'Ways to play it'}
      {...sheetProps}
    >
      {symbol ? (
        <ChordFingerings chart={chart} symbol={symbol} />
      ) : (
        <SongChords chart={chart} onSelectSymbol={onSelectSymbol} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ grid: { flexWrap: 'wrap' } });

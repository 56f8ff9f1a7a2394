import { BottomSheet } from '../../../components/ui/BottomSheet';
import { EmptyView } from '../../../components/ui/EmptyView';
import { FittedGrid } from '../../../components/ui/FittedGrid';
import { listDistinctChordSymbols } from '../../../lib/chart/chartChords';
import { formatAccidentals } from '../../../lib/music/notes';
import { createChordTransposer } from '../../../lib/music/transposeChord';
import { FingeringCard } from '../FingeringCard';
import { ChordDetails } from './ChordDetails';

const CARD_DIAGRAM_WIDTH = 84;
const MIN_CARD_WIDTH = 102;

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
    <FittedGrid minColumnWidth={MIN_CARD_WIDTH}>
      {symbols.map((symbol) => (
        <FingeringCard
          key={symbol}
          chart={chart}
          symbol={symbol}
          diagramWidth={CARD_DIAGRAM_WIDTH}
          onPress={onSelectSymbol}
        />
      ))}
    </FittedGrid>
  );
}

function describeSound(chart, symbol, capo) {
  if (capo === 0) return 'Tap a fingering to hear it';
  const soundingSymbol = createChordTransposer(chart.shapeKey, capo)(symbol);
  return `Sounds as ${formatAccidentals(soundingSymbol)} with capo ${capo}`;
}

/** The details of `symbol`, or every chord of the chart if `symbol` is undefined. */
export function ChordSheet({ chart, symbol, capo, onSelectSymbol, ...sheetProps }) {
  return (
    <BottomSheet
      title={symbol ? formatAccidentals(symbol) : 'Chords in this song'}
      subtitle={symbol && describeSound(chart, symbol, capo)}
      {...sheetProps}
    >
      {symbol ? (
        <ChordDetails key={symbol} chart={chart} symbol={symbol} capo={capo} />
      ) : (
        <SongChords chart={chart} onSelectSymbol={onSelectSymbol} />
      )}
    </BottomSheet>
  );
}

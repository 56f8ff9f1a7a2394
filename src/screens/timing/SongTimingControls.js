import { CardList } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { formatCount, formatDuration, joinDetails } from '../../lib/format';
import { TempoCard } from './TempoCard';

const TIME_SIGNATURES = ['2/4', '3/4', '4/4', '6/8', '12/8'];

const listTimeSignatureOptions = (savedTimeSig) =>
  [...new Set([...TIME_SIGNATURES, savedTimeSig])].map((value) => ({ value, label: value }));

/** The timing that applies to the whole of `draft`, which is `song` with its unsaved changes. */
export function SongTimingControls({ song, draft, chart, sections, onChangeDraft, onOpenScope }) {
  return (
    <>
      <TempoCard bpm={draft.bpm} onChange={(bpm) => onChangeDraft({ bpm })} />
      <SegmentedControl
        accessibilityLabel="Time signature"
        options={listTimeSignatureOptions(song.timeSig)}
        value={draft.timeSig}
        onChange={(timeSig) => onChangeDraft({ timeSig })}
      />
      <SectionLabel
        label="Bars per line"
        value={joinDetails(formatCount(chart.bars.length, 'bar'), formatDuration(chart.durationMs))}
        valueColor="textSecondary"
      />
      {sections.length === 0 ? (
        <Notice message="This song has no lines to time yet. Add lyrics or chords in the editor." />
      ) : (
        <CardList>
          <ListRow
            title="Whole song"
            subtitle="The same bars for every line"
            onPress={() =>
              onOpenScope({
                name: 'Whole song',
                lineIndexes: sections.flatMap(({ lineIndexes }) => lineIndexes),
              })
            }
          />
        </CardList>
      )}
    </>
  );
}

import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Row } from '../../components/ui/Stack';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useChart } from '../../hooks/useChart';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRunAction } from '../../hooks/useRunAction';
import { formatCount, formatDuration, joinDetails } from '../../lib/format';
import { resetBarCounts, setBarCounts } from '../../lib/timing/editTiming';
import { listTimedSections } from '../../lib/timing/timedSections';
import { BarCountSheet } from './BarCountSheet';
import { LineTimingList } from './LineTimingList';
import { TempoCard } from './TempoCard';
import { useTimingDraft } from './useTimingDraft';

const TIME_SIGNATURES = ['2/4', '3/4', '4/4', '6/8', '12/8'];

const listTimeSignatureOptions = (savedTimeSig) =>
  [...new Set([...TIME_SIGNATURES, savedTimeSig])].map((value) => ({ value, label: value }));

/** Edits the tempo, time signature and bars per line of the song `route.params.songId`. */
export function TimingScreen({ navigation }) {
  const { song, changes, draft } = useTimingDraft();
  const chart = useChart(draft);
  const sections = useMemo(() => listTimedSections(chart), [chart]);
  const runAction = useRunAction();
  const { updateSong } = useStoreActions('songs');
  const hasChanges = Object.keys(changes).some((field) => changes[field] !== song[field]);
  const { leaveScreen, confirmProps } = useLeaveGuard(hasChanges);
  // `scope` stays set while the sheet closes.
  const [sheet, setSheet] = useState({ isVisible: false, scope: null });

  const changeDraft = (fields) => navigation.setParams({ changes: { ...changes, ...fields } });
  const openSheet = (scope) => setSheet({ isVisible: true, scope });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });
  const changeBars = (lineIndexes, barCount) =>
    runAction(() =>
      changeDraft({
        chordPro: setBarCounts(
          draft,
          lineIndexes.map((lineIndex) => [lineIndex, barCount]),
        ),
      }),
    );

  function handleChoose(barCount) {
    closeSheet();
    changeBars(sheet.scope.lineIndexes, barCount);
  }

  function handleReset() {
    closeSheet();
    changeDraft({ chordPro: resetBarCounts(draft, sheet.scope.lineIndexes) });
  }

  const [handleSave, isSaving] = useBusyAction(async () => {
    // No toast here: it would replace the studio's notice about a loop that no longer fits.
    if (hasChanges) await updateSong(song.id, changes);
    leaveScreen(() => navigation.goBack());
  });

  const header = (
    <>
      <TempoCard bpm={draft.bpm} onChange={(bpm) => changeDraft({ bpm })} />
      <SegmentedControl
        accessibilityLabel="Time signature"
        options={listTimeSignatureOptions(song.timeSig)}
        value={draft.timeSig}
        onChange={(timeSig) => changeDraft({ timeSig })}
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
              openSheet({
                name: 'Whole song',
                lineIndexes: sections.flatMap(({ lineIndexes }) => lineIndexes),
              })
            }
          />
        </CardList>
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Timing" subtitle={song.title} />
      <LineTimingList
        chart={chart}
        sections={sections}
        header={header}
        onPressSection={openSheet}
        onChangeLine={(lineIndex, barCount) => changeBars([lineIndex], barCount)}
      />
      <ScreenFooter>
        <Row gap="sm" align="stretch">
          <Button
            label="Tap the lines"
            icon="hand-left"
            variant="raised"
            isDisabled={chart.bars.length === 0}
            style={styles.action}
            onPress={() => navigation.navigate('TapLines', { songId: song.id, changes })}
          />
          <Button
            label="Save timing"
            isBusy={isSaving}
            style={styles.action}
            onPress={handleSave}
          />
        </Row>
      </ScreenFooter>
      {sheet.scope && (
        <BarCountSheet
          chart={chart}
          {...sheet}
          onChoose={handleChoose}
          onReset={handleReset}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        title="Discard your changes?"
        message="This timing is not saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        {...confirmProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });

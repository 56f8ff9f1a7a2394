import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen, ScreenBody, ScreenFooter } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { Row } from '../../components/ui/Stack';
import { useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useChart } from '../../hooks/useChart';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePauseSync } from '../../hooks/usePauseSync';
import { useRunAction } from '../../hooks/useRunAction';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { resetBarCounts, setBarCounts } from '../../lib/timing/editTiming';
import { listTimedSections } from '../../lib/timing/timedSections';
import { BarCountSheet } from './BarCountSheet';
import { LineTimingList } from './LineTimingList';
import { SongTimingControls } from './SongTimingControls';
import { useTimingDraft } from './useTimingDraft';

/** Edits the tempo, time signature and bars per line of the song `route.params.songId`. */
export function TimingScreen({ navigation }) {
  usePauseSync();
  const { song, changes, draft } = useTimingDraft();
  const chart = useChart(draft);
  const sections = useMemo(() => listTimedSections(chart), [chart]);
  const { isSplit } = useWindowLayout();
  const runAction = useRunAction();
  const { updateSong } = useStoreActions('songs');
  const hasChanges = Object.keys(changes).some((field) => changes[field] !== song[field]);
  const { leaveScreen, confirmProps } = useLeaveGuard(hasChanges);
  // `scope` stays set while the sheet closes.
  const [sheet, setSheet] = useState({ isVisible: false, scope: null });

  const changeDraft = (fields) => navigation.setParams({ changes: { ...changes, ...fields } });
  const openSheet = (scope) => setSheet({ isVisible: true, scope });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  function changeBars(lineIndexes, barCount) {
    const entries = lineIndexes.map((lineIndex) => [lineIndex, barCount]);
    runAction(() => changeDraft({ chordPro: setBarCounts(draft, entries, chart) }));
  }

  function handleChoose(barCount) {
    closeSheet();
    changeBars(sheet.scope.lineIndexes, barCount);
  }

  function handleReset() {
    closeSheet();
    runAction(() => changeDraft({ chordPro: resetBarCounts(draft, sheet.scope.lineIndexes) }));
  }

  const [handleSave, isSaving] = useBusyAction(async () => {
    // No toast here: it would replace the studio's notice about a loop that no longer fits.
    if (hasChanges) await updateSong(song.id, changes);
    leaveScreen(() => navigation.goBack());
  });

  const songControls = (
    <SongTimingControls
      song={song}
      draft={draft}
      chart={chart}
      sections={sections}
      onChangeDraft={changeDraft}
      onOpenScope={openSheet}
    />
  );
  const hasTwoPanes = isSplit && sections.length > 0;
  const linesPane = (
    <>
      <LineTimingList
        chart={chart}
        sections={sections}
        header={!hasTwoPanes && songControls}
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
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Timing" subtitle={song.title} />
      {hasTwoPanes ? (
        <SplitPanes secondPane={linesPane}>
          <ScreenBody>{songControls}</ScreenBody>
        </SplitPanes>
      ) : (
        linesPane
      )}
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

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen, ScreenBody } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SplitPanes } from '../../components/ui/SplitPanes';
import { Column } from '../../components/ui/Stack';
import { spacingScale } from '../../constants/tokens';
import { useAppStore, useStoreActions } from '../../contexts/StoresContext';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePauseSync } from '../../hooks/usePauseSync';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getSongFormValues, replaceDefaultKey, songFormSchema } from '../../lib/library/songForm';
import { BLANK_DRAFT } from '../../lib/library/songs';
import { ChartTextEditor } from './editor/ChartTextEditor';
import { DraftPreview } from './editor/DraftPreview';
import { FullLibraryNotice } from './editor/FullLibraryNotice';
import { MetadataLookup } from './editor/MetadataLookup';
import { SongDetailsFields } from './SongDetailsFields';

const PANES = [
  { value: 'details', label: 'Details' },
  { value: 'chart', label: 'Chart' },
  { value: 'preview', label: 'Preview' },
];

/** Edits the song `route.params.songId`, or a new song if there is none. */
export function SongEditorScreen({ route, navigation }) {
  usePauseSync();
  const styles = useStyles(createStyles);
  const song = useAppStore('songs', ({ songsById }) => songsById.get(route.params?.songId));
  const { addSongs, updateSong } = useStoreActions('songs');
  const form = useForm({
    defaultValues: getSongFormValues(song ?? BLANK_DRAFT),
    resolver: zodResolver(songFormSchema),
    shouldFocusError: false,
  });
  const { leaveScreen, confirmProps } = useLeaveGuard(form.formState.isDirty);
  const { isSplit } = useWindowLayout();
  const [selectedPane, setSelectedPane] = useState(song ? 'chart' : 'details');
  const pane = isSplit && selectedPane === 'preview' ? 'chart' : selectedPane;
  const transpose = song?.transpose ?? 0;

  const [saveSong, isSaving] = useBusyAction(async (formFields) => {
    // A song's first chart sets its key, unless the user chose one.
    const infersKey = !song?.chordPro && !form.getFieldState('originalKey').isTouched;
    const fields = infersKey ? replaceDefaultKey(formFields) : formFields;
    if (song) {
      await updateSong(song.id, fields);
      leaveScreen(() => navigation.goBack());
    } else {
      const [addedSong] = await addSongs([{ ...BLANK_DRAFT, ...fields }]);
      leaveScreen(() => navigation.replace('Studio', { songId: addedSong.id }));
    }
  });
  const showFirstError = (errors) => setSelectedPane(errors.chordPro ? 'chart' : 'details');
  const preview = <DraftPreview control={form.control} transpose={transpose} />;

  return (
    <Screen>
      <ScreenHeader title={song ? 'Edit song' : 'New song'}>
        <Button
          label="Save"
          isCompact
          isBusy={isSaving}
          onPress={form.handleSubmit((fields) => saveSong(fields), showFirstError)}
          style={styles.save}
        />
      </ScreenHeader>
      <SplitPanes secondPane={isSplit && preview}>
        <Column isFlexible gap="sm">
          <SegmentedControl
            accessibilityLabel="Editor section"
            options={isSplit ? PANES.slice(0, -1) : PANES}
            value={pane}
            onChange={setSelectedPane}
            style={styles.panes}
          />
          {pane === 'details' && (
            <ScreenBody>
              {!song && <FullLibraryNotice />}
              <SongDetailsFields
                control={form.control}
                transpose={transpose}
                lookup={<MetadataLookup form={form} trackId={song?.backingTrackId} />}
              />
            </ScreenBody>
          )}
          {pane === 'chart' && <ChartTextEditor form={form} showsLinePreview={!isSplit} />}
          {pane === 'preview' && preview}
        </Column>
      </SplitPanes>
      <ConfirmSheet
        title="Discard your changes?"
        message="This song has changes that are not saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        {...confirmProps}
      />
    </Screen>
  );
}

const createStyles = ({ gutter }) => ({
  save: { marginRight: spacingScale.sm },
  panes: { marginHorizontal: gutter },
});

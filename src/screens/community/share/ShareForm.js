import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { prepareShare } from '../../../lib/arrangements/prepareShare';
import { captureUserError } from '../../../lib/errors';
import { ChartPreview } from '../arrangement/ChartPreview';
import { SongHeading } from '../arrangement/SongHeading';
import { useOwnProfile } from '../members/useOwnProfile';
import { useFindShare } from './useFindShare';

const CONTENT_OPTIONS = [
  { value: false, label: 'Chords only' },
  { value: true, label: 'With lyrics' },
];

/** Previews exactly what is uploaded for `song`, and shares it. */
export function ShareForm({ song }) {
  const navigation = useNavigation();
  const { shareSong } = useStoreActions('arrangements');
  const { showToast } = useStoreActions('toasts');
  const { profile, result: profileResult } = useOwnProfile();
  const findShare = useFindShare();
  const currentShare = findShare(song.id);
  const [lyricsChoice, setLyricsChoice] = useState(null);
  const includesLyrics = lyricsChoice ?? currentShare?.hasLyrics ?? false;
  const { value: share, error } = useMemo(
    () => captureUserError(() => prepareShare(song, { includesLyrics })),
    [song, includesLyrics],
  );

  const [startShare, isBusy] = useBusyAction(async () => {
    await shareSong(song.id, share.fields);
    const confirmation = `${currentShare ? 'Updated' : 'Shared'} “${share.fields.title}”`;
    showToast({
      message:
        profileResult.status === 'offline'
          ? 'It will be shared when you’re back online'
          : confirmation,
    });
    navigation.popToTop();
  });

  const details = (
    <>
      <SongHeading title={song.title} subtitle={song.artist || null} />
      <SegmentedControl
        accessibilityLabel="What to share"
        options={CONTENT_OPTIONS}
        value={includesLyrics}
        onChange={setLyricsChoice}
      />
    </>
  );
  const actions = error ? (
    <Button
      label="Edit the song"
      icon="create-outline"
      onPress={() => navigation.navigate('SongEditor', { songId: song.id })}
    />
  ) : (
    <>
      <Notice
        icon="globe-outline"
        message={`This becomes public as @${profile.handle}, and any member can copy it.${includesLyrics ? ' Share only lyrics you have the right to.' : ''}`}
      />
      <Button
        label={currentShare ? 'Update shared version' : 'Share publicly'}
        icon="people"
        isBusy={isBusy}
        onPress={startShare}
      />
    </>
  );
  return (
    <ChartPreview
      {...share}
      error={error}
      errorTitle="This can’t be shared"
      details={details}
      actions={actions}
    />
  );
}

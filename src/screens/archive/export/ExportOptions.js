import { CardList } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { formatByteCount } from '../../../lib/archive/formatByteCount';
import { formatCount, joinDetails } from '../../../lib/format';

/** Lists what `description` (describeExport) holds, with the switch for its audio. */
export function ExportOptions({ description, includesAudio, onIncludesAudioChange }) {
  const { scope, songs, setlists, trackCount, missingTrackCount, audioByteCount } = description;
  return (
    <>
      <SectionLabel label="In the zip" />
      <CardList>
        {trackCount > 0 && (
          <SwitchRow
            icon="headset"
            iconColor="accentSecondaryText"
            title="Include audio"
            subtitle={joinDetails(
              formatCount(trackCount, 'track'),
              formatByteCount(audioByteCount),
            )}
            isOn={includesAudio}
            onChange={onIncludesAudioChange}
          />
        )}
        <ListRow
          icon="musical-notes"
          title={formatCount(songs.length, 'song')}
          subtitle="ChordPro files that other apps open"
        />
        <ListRow
          icon="list"
          iconColor="warning"
          title={formatCount(setlists.length, 'setlist')}
          subtitle="Running order, keys, capos and notes"
        />
        {scope === 'library' && (
          <ListRow
            icon="school"
            iconColor="violet"
            title="Practice and lessons"
            subtitle="Loops, own lessons and progress"
          />
        )}
      </CardList>
      {missingTrackCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(missingTrackCount, 'backing track')} could not be found on this device and will be left out.`}
        />
      )}
    </>
  );
}

import { SongCover } from '../../../components/music/SongCover';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { sizes } from '../../../constants/tokens';
import { formatCount, joinDetails } from '../../../lib/format';

const STATUS_TEXTS = {
  updated: 'Newer than yours, and replaces it',
  unchanged: 'Already on this device',
  kept: 'Yours is newer, and stays',
};

function getRowProps({ kind, record, status }) {
  if (kind === 'setlist')
    return {
      icon: 'list',
      iconColor: 'warning',
      title: record.name,
      subtitle: STATUS_TEXTS[status] ?? formatCount(record.entries.length, 'song'),
    };
  return {
    leading: <SongCover title={record.title} size={sizes.iconCircle} />,
    title: record.title,
    subtitle:
      STATUS_TEXTS[status] ??
      (joinDetails(record.artist, record.bpm && `${record.bpm} BPM`) || null),
  };
}

/** One `item` of reviewArchive. It is a checkbox if restoring it would change something. */
export function RestoreRow({ item, isSelected, onChange }) {
  if (!item.isSelectable) return <ListRow {...getRowProps(item)} titleColor="textSecondary" />;
  return (
    <ListRow
      {...getRowProps(item)}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'textMuted'}
          size="lg"
        />
      }
      onPress={() => onChange([item], !isSelected)}
    />
  );
}

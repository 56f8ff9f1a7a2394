import { KeyBadge } from '../../../components/music/KeyBadge';
import { AppText } from '../../../components/ui/AppText';
import { CardList } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenBody } from '../../../components/ui/Screen';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { formatCount } from '../../../lib/format';
import { formatItemLength } from '../../../lib/stage/setlistItems';
import { useSetlistSummary } from './useSetlistSummary';

const MAX_ROW_COUNT = 20;

/** The first songs of `setlist`, with their keys. */
export function RunningOrder({ setlist }) {
  const { items, isPending } = useSetlistSummary(setlist);
  if (isPending) return null;
  if (items.length === 0)
    return (
      <EmptyView
        icon="list"
        title="No running order yet"
        message={`The songs of “${setlist.name}” appear here.`}
      />
    );
  return (
    <ScreenBody>
      <SectionLabel label="Running order" />
      <CardList>
        {items.slice(0, MAX_ROW_COUNT).map((item, index) => (
          <ListRow
            key={item.id}
            title={`${index + 1}. ${item.title}`}
            subtitle={formatItemLength(item)}
            trailing={item.hasChords && <KeyBadge musicalKey={item.soundingKey} />}
          />
        ))}
      </CardList>
      {items.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="textSecondary" align="center">
          And {formatCount(items.length - MAX_ROW_COUNT, 'more song')}
        </AppText>
      )}
    </ScreenBody>
  );
}

import { memo } from 'react';
import { Divider } from '../../../components/ui/Card';
import { EmptyView } from '../../../components/ui/EmptyView';
import { ReorderableList } from '../../../components/ui/ReorderableList';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { useStyles } from '../../../hooks/useStyles';
import { EntryRow } from './EntryRow';

const getItemTitle = (item) => item.title;

/** The reorderable `items` of a setlist. Memoized, so that opening a sheet renders no row. */
export const EntryList = memo(function EntryList({ setlistId, items, onOpenEntry, onAddSongs }) {
  const styles = useStyles(createStyles);
  const { moveEntry } = useStoreActions('setlists');
  const runAction = useRunAction();
  return (
    <ReorderableList
      items={items}
      getItemLabel={getItemTitle}
      renderItem={(rowProps) => <EntryRow {...rowProps} onOpen={onOpenEntry} />}
      onMove={(fromIndex, toIndex) =>
        runAction(() => moveEntry(setlistId, items[fromIndex].id, toIndex))
      }
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyView
          icon="list"
          title="No songs in this setlist"
          message="Add songs from your library, then drag them into order."
          action={{
            label: 'Choose songs',
            icon: 'add',
            variant: 'filled',
            onPress: onAddSongs,
          }}
        />
      }
      contentContainerStyle={styles.list}
    />
  );
});

const createStyles = ({ gutter }) => ({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
    padding: spacingScale.sm,
  },
});

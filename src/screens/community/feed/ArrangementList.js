import { useCallback, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { ConnectionNotice } from '../../../components/remote/ConnectionNotice';
import { RemoteContent } from '../../../components/remote/RemoteContent';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Stack';
import { VirtualList } from '../../../components/ui/VirtualList';
import { spacingScale } from '../../../constants/tokens';
import { useAppearance } from '../../../contexts/AppearanceContext';
import { useStyles } from '../../../hooks/useStyles';
import { ArrangementCard } from './ArrangementCard';

const MIN_COLUMN_WIDTH = 340;
const CELL_PADDING = spacingScale.md / 2;
const NO_ENTRIES = [];

const getEntryId = ({ id }) => id;

function NextPageButton({ status, load }) {
  const label = ['offline', 'failed'].includes(status)
    ? 'Could not load more. Try again'
    : 'Show more';
  return <Button label={label} variant="plain" isBusy={status === 'loading'} onPress={load} />;
}

/**
 * Cards in as many columns as fit, under `header`. They appear once all `results` (useRemoteQuery) have
 * loaded. `nextPage` is `{ status, load }`, or null at the end.
 */
export function ArrangementList({
  entries,
  results,
  nextPage,
  onRefresh,
  header,
  emptyView,
  showsOwner = true,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useAppearance();
  const [width, setWidth] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isLoaded = results.every(({ documents }) => documents !== null);
  const columnCount = Math.max(Math.floor(width / MIN_COLUMN_WIDTH), 1);

  const renderCard = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        <ArrangementCard arrangement={item} showsOwner={showsOwner} />
      </View>
    ),
    [showsOwner, styles],
  );

  // A hidden tab reports a width of 0.
  const handleLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );

  return (
    <Column isFlexible onLayout={handleLayout}>
      {width > 0 && (
        <VirtualList
          key={columnCount}
          data={isLoaded ? entries : NO_ENTRIES}
          numColumns={columnCount}
          keyExtractor={getEntryId}
          renderItem={renderCard}
          ListHeaderComponent={
            <View style={styles.header}>
              <ConnectionNotice results={isLoaded ? results : []} style={styles.notice} />
              {header}
            </View>
          }
          ListEmptyComponent={
            <RemoteContent results={results} subject="arrangements">
              {() => !nextPage && emptyView}
            </RemoteContent>
          }
          ListFooterComponent={isLoaded && nextPage ? <NextPageButton {...nextPage} /> : null}
          onEndReached={nextPage?.status === 'ready' ? nextPage.load : undefined}
          refreshControl={refreshControl}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.gutters}
        />
      )}
    </Column>
  );
}

const createStyles = ({ gutter }) => ({
  gutters: { paddingHorizontal: gutter - CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  notice: { marginBottom: spacingScale.md },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacingScale.md },
});

import { View } from 'react-native';
import { CardRow } from '../../../components/ui/CardRow';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { VirtualList } from '../../../components/ui/VirtualList';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';

const getRowKey = ({ key }) => key;
const getRowType = ({ item }) => (item ? 'item' : 'heading');

function flattenSections(sections) {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap((section) => [
      { key: section.id, section },
      ...section.items.map((item, index) => ({
        key: `${section.id}/${item.id}`,
        item,
        isFirst: index === 0,
        isLast: index === section.items.length - 1,
      })),
    ]);
}

/**
 * A virtualized list with a card for each of `sections`, which are `{ id, label | heading, items }`.
 * `renderItem(item)` returns a RecordRow. `emptyView` appears when no section has items.
 */
export function GroupedList({ sections, renderItem, header, footer, emptyView }) {
  const styles = useStyles(createStyles);

  function renderRow({ item: { section, item, isFirst, isLast } }) {
    if (section)
      return (
        <View style={styles.heading}>
          {section.heading ?? <SectionLabel label={section.label} />}
        </View>
      );
    return (
      <CardRow isFirst={isFirst} isLast={isLast}>
        {renderItem(item)}
      </CardRow>
    );
  }

  return (
    <View style={styles.column}>
      <VirtualList
        data={flattenSections(sections)}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={header && <Column gap="md">{header}</Column>}
        ListFooterComponent={
          footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )
        }
        ListEmptyComponent={emptyView}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const createStyles = ({ gutter }) => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentWidth + 2 * gutter,
    alignSelf: 'center',
  },
  content: {
    paddingHorizontal: gutter,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.lg,
  },
  heading: { paddingVertical: spacingScale.sm },
  footer: { paddingTop: spacingScale.md },
});

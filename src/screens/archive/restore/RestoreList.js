import { StyleSheet } from 'react-native';
import { SummaryList } from '../../../components/SummaryLayout';
import { AppText } from '../../../components/ui/AppText';
import { Button, FLUSH_END } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Stack';
import { sizes, spacingScale } from '../../../constants/tokens';
import { formatCount } from '../../../lib/format';
import { RestoreRow } from './RestoreRow';

function GroupHeading({ noun, items, selectedKeys, onChange }) {
  const selectableItems = items.filter(({ isSelectable }) => isSelectable);
  const hasSelection = selectableItems.some(({ key }) => selectedKeys.has(key));
  const label = hasSelection ? 'Clear' : 'Select all';
  return (
    <Row justify="space-between" style={styles.heading}>
      <AppText role="heading" variant="overline" color="textMuted">
        {formatCount(items.length, noun)}
      </AppText>
      {selectableItems.length > 1 && (
        <Button
          label={label}
          accessibilityLabel={`${label} ${noun}s`}
          variant="plain"
          isCompact
          onPress={() => onChange(selectableItems, !hasSelection)}
          style={FLUSH_END}
        />
      )}
    </Row>
  );
}

// The items that a restore would change come first.
function listGroupRows(noun, { items }) {
  if (items.length === 0) return [];
  const sortedItems = [...items].sort((a, b) => b.isSelectable - a.isSelectable);
  return [{ key: noun, kind: 'heading', noun, items }, ...sortedItems];
}

/** The setlists and songs of `review` (reviewArchive). Calls `onChange(items, isSelected)`. */
export function RestoreList({ review, selectedKeys, summary, actions, onChange }) {
  const renderRow = ({ item }) =>
    item.kind === 'heading' ? (
      <GroupHeading
        noun={item.noun}
        items={item.items}
        selectedKeys={selectedKeys}
        onChange={onChange}
      />
    ) : (
      <>
        <Divider />
        <RestoreRow item={item} isSelected={selectedKeys.has(item.key)} onChange={onChange} />
      </>
    );
  return (
    <SummaryList
      summary={summary}
      actions={actions}
      data={[...listGroupRows('setlist', review.setlists), ...listGroupRows('song', review.songs)]}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, marginTop: spacingScale.sm },
});

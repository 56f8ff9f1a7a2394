import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SummaryList } from '../../../components/SummaryLayout';
import { AppText } from '../../../components/ui/AppText';
import { Button, FLUSH_END } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { spacingScale } from '../../../constants/tokens';
import { formatCount, formatNumber } from '../../../lib/format';
import { RefusalRow, ReviewRow } from './ReviewRow';
import { ReviewSummary } from './ReviewSummary';

const REFUSALS_LABEL = { type: 'label' };

function listEntries(items, refusals) {
  return [
    ...items.map((item) => ({ type: 'song', item })),
    ...(refusals.length > 0 ? [REFUSALS_LABEL] : []),
    ...refusals.map((refusal) => ({ type: 'refusal', refusal })),
  ];
}

function SelectionBar({ selection: { selectedIds, selectAll, selectNone } }) {
  const hasSelection = selectedIds.size > 0;
  return (
    <Row>
      <AppText variant="overline" color="textMuted" style={FLEXIBLE}>
        {formatNumber(selectedIds.size)} selected
      </AppText>
      <Button
        label={hasSelection ? 'Select none' : 'Select all'}
        variant="plain"
        isCompact
        onPress={hasSelection ? selectNone : selectAll}
        style={FLUSH_END}
      />
    </Row>
  );
}

/** Every song of a batch, then every refused file. `selection` comes from useItemSelection. */
export function ReviewList({
  batch: { items, refusals },
  duplicates,
  selection,
  actions,
  onOpenItem,
}) {
  const listRef = useRef(null);
  const entries = useMemo(() => listEntries(items, refusals), [items, refusals]);
  const isMotionReduced = useReducedMotion();
  const showRefusals = () =>
    listRef.current.scrollToIndex({ index: items.length, animated: !isMotionReduced });

  function renderEntry({ item: { type, item, refusal } }) {
    if (type === 'label')
      return (
        <View style={styles.label}>
          <SectionLabel label="Not imported" />
        </View>
      );
    return (
      <>
        {refusal ? (
          <RefusalRow refusal={refusal} />
        ) : (
          <ReviewRow
            item={item}
            duplicateKind={duplicates.get(item.id)}
            isSelected={selection.selectedIds.has(item.id)}
            onToggle={selection.toggleItem}
            onOpen={onOpenItem}
          />
        )}
        <Divider />
      </>
    );
  }

  const summary = (
    <>
      <ReviewSummary
        songCount={items.length}
        duplicateCount={duplicates.size}
        refusalCount={refusals.length}
      />
      {items.length > 0 && refusals.length > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(refusals.length, 'chord sheet')} could not be read.`}
          action={{ label: 'See why', onPress: showRefusals }}
        />
      )}
    </>
  );

  return (
    <SummaryList
      summary={summary}
      actions={actions}
      listLabel={items.length > 0 && <SelectionBar selection={selection} />}
      ref={listRef}
      data={entries}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
    />
  );
}

const styles = StyleSheet.create({ label: { paddingTop: spacingScale.lg } });

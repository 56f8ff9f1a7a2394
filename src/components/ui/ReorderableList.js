import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { sizes } from '../../constants/tokens';
import { Icon } from './Icon';
import { FLEXIBLE } from './Stack';
import { Touchable } from './Touchable';

const ACTIVATION_DISTANCE = 5;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up', getIndex: (index) => index - 1 },
  { name: 'moveDown', label: 'Move down', getIndex: (index) => index + 1 },
  { name: 'moveToTop', label: 'Move to the top', getIndex: () => 0 },
  { name: 'moveToEnd', label: 'Move to the end', getIndex: (_, itemCount) => itemCount - 1 },
];

const getItemId = (item) => item.id;

function DragHandle({ itemLabel, index, itemCount, onDragStart, onMove }) {
  const actions = MOVE_ACTIONS.map(({ getIndex, ...action }) => ({
    ...action,
    toIndex: getIndex(index, itemCount),
  })).filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < itemCount);
  function handleAction({ nativeEvent }) {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) onMove(action.toIndex);
  }
  return (
    <Touchable
      testID="drag-handle"
      accessibilityLabel={`Reorder ${itemLabel}`}
      accessibilityHint={`Position ${index + 1} of ${itemCount}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAction}
      onPressIn={onDragStart}
      style={styles.handle}
    >
      <Icon name="reorder-three" size="lg" color="textSecondary" />
    </Touchable>
  );
}

/**
 * A scrolling list of `items` with ids, reordered by a drag or a screen reader's move actions.
 * `renderItem({ item, index, isDragging, handle })` places `handle` in its row.
 * `onMove(fromIndex, toIndex)` may be asynchronous; the dropped order is shown until it settles.
 * Other props are those of FlatList.
 */
export function ReorderableList({ items, getItemLabel, renderItem, onMove, ...listProps }) {
  const [droppedItems, setDroppedItems] = useState(null);

  async function handleDragEnd({ from, to, data }) {
    if (from === to) return;
    setDroppedItems(data);
    try {
      await onMove(from, to);
    } finally {
      setDroppedItems(null);
    }
  }

  const shownItems = droppedItems ?? items;
  function renderRow({ item, drag, isActive }) {
    const index = shownItems.indexOf(item);
    const handle = (
      <DragHandle
        itemLabel={getItemLabel(item)}
        index={index}
        itemCount={shownItems.length}
        onDragStart={drag}
        onMove={(toIndex) => onMove(index, toIndex)}
      />
    );
    return <View>{renderItem({ item, index, isDragging: isActive, handle })}</View>;
  }

  return (
    <DraggableFlatList
      data={shownItems}
      keyExtractor={getItemId}
      renderItem={renderRow}
      onDragEnd={handleDragEnd}
      activationDistance={ACTIVATION_DISTANCE}
      containerStyle={FLEXIBLE}
      style={FLEXIBLE}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { useRef, useState } from 'react';
import { get, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { SplitBody } from '../common/SplitBody';
import { useIsBodySplit } from '../hooks/useIsBodySplit';
import { ItemCard } from './ItemCard';

/**
 * The pages or exercises at the field `name`, of which one is open. `fieldArray` comes from
 * useFieldArray, `noun` names one item, and `renderEditor(index)` returns its fields.
 */
export function ItemList({
  name,
  noun,
  fieldArray,
  maxCount,
  openIndex,
  onOpenIndex,
  getTitle,
  renderEditor,
  emptyView,
  onAdd,
}) {
  const { fields, move, insert, remove } = fieldArray;
  const { getValues } = useFormContext();
  const items = useWatch({ name });
  const { errors } = useFormState({ name });
  const isSplit = useIsBodySplit();
  const [removed, setRemoved] = useState(null);
  const scrollRef = useRef(null);
  const scrolledKeyRef = useRef(null);
  const openKey = `${fields[openIndex]?.id}-${openIndex}`;
  const listError = errors[name]?.message ?? errors[name]?.root?.message;
  const isFull = fields.length >= maxCount;

  // Scrolls once for each opened card, so that typing in it does not move the list.
  function revealOpenCard({ nativeEvent }) {
    if (scrolledKeyRef.current === openKey) return;
    scrolledKeyRef.current = openKey;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }
  function moveItem(index, toIndex) {
    move(index, toIndex);
    onOpenIndex(toIndex);
  }
  function insertItem(index, item) {
    insert(index, item, { shouldFocus: false });
    setRemoved(null);
    onOpenIndex(index);
  }
  function removeItem(index) {
    const item = getValues(`${name}.${index}`);
    remove(index);
    onOpenIndex(null);
    setRemoved({ index, item });
  }

  const lead = (
    <Column gap="sm">
      {listError && <Notice tone="error" message={listError} />}
      {fields.length === 0 && emptyView}
      {fields.map((field, index) => (
        <ItemCard
          key={`${field.id}-${index}`}
          label={`${noun} ${index + 1}`}
          title={getTitle(items[index] ?? field)}
          isOpen={index === openIndex}
          onLayout={(event) => index === openIndex && revealOpenCard(event)}
          hasError={Boolean(get(errors, `${name}.${index}`))}
          onToggle={() => onOpenIndex(index === openIndex ? null : index)}
          onMoveUp={index > 0 ? () => moveItem(index, index - 1) : null}
          onMoveDown={index < fields.length - 1 ? () => moveItem(index, index + 1) : null}
          onDuplicate={isFull ? null : () => insertItem(index + 1, getValues(`${name}.${index}`))}
          onRemove={() => removeItem(index)}
        >
          {!isSplit && index === openIndex && renderEditor(index)}
        </ItemCard>
      ))}
      {removed && !isFull && (
        <Notice
          icon="trash-outline"
          message={`Removed “${getTitle(removed.item)}”`}
          action={{
            label: 'Undo',
            onPress: () => insertItem(Math.min(removed.index, fields.length), removed.item),
          }}
        />
      )}
      {isFull ? (
        <Notice message={`A lesson holds up to ${maxCount} ${name}.`} />
      ) : (
        <Button label={`Add ${noun.toLowerCase()}`} icon="add" variant="tinted" onPress={onAdd} />
      )}
    </Column>
  );
  return (
    <SplitBody ref={scrollRef} isTopAligned lead={lead}>
      {isSplit && fields[openIndex] && (
        <Column key={openKey} gap="md">
          {renderEditor(openIndex)}
        </Column>
      )}
    </SplitBody>
  );
}

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SummaryList } from '../../../components/SummaryLayout';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { spacingScale } from '../../../constants/tokens';
import {
  listPreviewRows,
  replaceItemText,
  updateImportItem,
} from '../../../lib/library/importPreview';
import { CodePageNotice } from './CodePageNotice';
import { DraftSummary } from './DraftSummary';
import { DUPLICATE_TEXTS } from './duplicateTexts';
import { ItemTextEditor } from './ItemTextEditor';
import { PreviewRow } from './PreviewRow';
import { useHardwareBack } from './useHardwareBack';

function ItemPreview({ item, duplicateKind, actions, onUpdate, onEditText, onBack }) {
  useHardwareBack(onBack);
  const rows = useMemo(() => listPreviewRows(item), [item]);
  const setLineKind = (lineIndex, kind) =>
    onUpdate({ lineOverrides: { ...item.lineOverrides, [lineIndex]: kind } });

  const summary = item.error ? (
    <Notice tone="error" message={item.error.message} />
  ) : (
    <>
      <DraftSummary
        draft={item.draft}
        onChangeDetails={(details) => onUpdate({ details: { ...item.details, ...details } })}
      />
      {duplicateKind && (
        <Notice tone="warning" icon="copy" message={DUPLICATE_TEXTS[duplicateKind].message} />
      )}
      {item.codePage && <CodePageNotice item={item} onUpdate={onUpdate} />}
    </>
  );
  const listLabel = (
    <View style={styles.listLabel}>
      <SectionLabel
        label="Preview"
        value={rows.some(({ toggle }) => toggle) && 'Switch a line: chords or lyrics'}
        valueColor="textSecondary"
      />
    </View>
  );

  return (
    <>
      <ScreenHeader title="Check your import" subtitle={item.sourceName} onBack={onBack}>
        <IconButton icon="create-outline" accessibilityLabel="Edit the text" onPress={onEditText} />
      </ScreenHeader>
      <SummaryList
        summary={summary}
        actions={actions}
        listLabel={listLabel}
        data={rows}
        getItemType={(row) => row.kind}
        renderItem={({ item: row, index }) => (
          <PreviewRow
            row={row}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            onSetKind={setLineKind}
          />
        )}
      />
    </>
  );
}

/** Shows an `item` of createImportItem as it will be saved, and passes corrections to `onChangeItem`. */
export function ImportPreview({ item, onChangeItem, ...previewProps }) {
  const [isEditingText, setIsEditingText] = useState(false);
  const updateItem = (changes) => onChangeItem(updateImportItem(item, changes));

  function handleTextDone(text) {
    if (text !== item.text) onChangeItem(replaceItemText(item, text));
    setIsEditingText(false);
  }

  // The first keystroke reports the unchanged item, which arms the screen's leave guard.
  return isEditingText ? (
    <ItemTextEditor item={item} onEdit={() => onChangeItem(item)} onDone={handleTextDone} />
  ) : (
    <ItemPreview
      item={item}
      onUpdate={updateItem}
      onEditText={() => setIsEditingText(true)}
      {...previewProps}
    />
  );
}

const styles = StyleSheet.create({ listLabel: { paddingBottom: spacingScale.md } });

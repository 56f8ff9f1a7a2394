import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { ScreenFooter } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { Column } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { PLANS } from '../../../constants/plans';
import { sizes, spacingScale } from '../../../constants/tokens';
import { useAppStore, useStoreActions } from '../../../contexts/StoresContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useStyles } from '../../../hooks/useStyles';
import { formatCount } from '../../../lib/format';
import { createImportPreview } from '../../../lib/library/importPreview';
import { DraftSummary } from './DraftSummary';
import { PreviewRow } from './PreviewRow';
import { SongPager } from './SongPager';

function CapHint({ addedCount }) {
  const { name, songCap } = PLANS[useAppStore('plan', (plan) => plan.tier)];
  const totalCount = useAppStore('songs', ({ songs }) => songs.length) + addedCount;
  if (songCap === Infinity) return null;
  return (
    <AppText
      variant="caption"
      color={totalCount > songCap ? 'warning' : 'textSecondary'}
      align="center"
    >
      {totalCount > songCap
        ? `This needs room for ${totalCount} songs. Your ${name} plan holds ${songCap}.`
        : `You will have ${totalCount} of ${songCap} songs on your ${name} plan`}
    </AppText>
  );
}

/** Shows each item of createImportItems as it will be saved, and lets the user correct it. */
export function ImportPreview({ sourceName, items, onChangeItems, onBack, onSaved }) {
  const styles = useStyles(createStyles);
  const { addSongs } = useStoreActions('songs');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isEditingText, setIsEditingText] = useState(false);
  const itemIndex = Math.min(selectedIndex, items.length - 1);
  const item = items[itemIndex];
  const preview = useMemo(
    () => (isEditingText ? null : createImportPreview(item)),
    [item, isEditingText],
  );

  const updateItem = (changes) =>
    onChangeItems(items.map((other) => (other === item ? { ...item, ...changes } : other)));
  const setLineKind = (lineIndex, kind) =>
    updateItem({ lineOverrides: { ...item.lineOverrides, [lineIndex]: kind } });

  const [saveSongs, isSaving] = useBusyAction(async () => {
    const previews = items.map(createImportPreview);
    const refusedIndex = previews.findIndex(({ error }) => error);
    if (refusedIndex >= 0) setSelectedIndex(refusedIndex);
    else onSaved(await addSongs(previews.map(({ draft }) => draft)));
  });

  if (isEditingText) {
    return (
      <>
        <ScreenHeader
          title="Edit the text"
          subtitle={sourceName}
          onBack={() => setIsEditingText(false)}
        />
        <Column isFlexible style={styles.content}>
          <TextField
            label="Chord sheet"
            isLabelHidden
            isSource
            value={item.text}
            onChangeText={(text) => updateItem({ text, lineOverrides: {} })}
          />
        </Column>
        <ScreenFooter>
          <Button label="Preview" onPress={() => setIsEditingText(false)} />
        </ScreenFooter>
      </>
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      {items.length > 1 && (
        <SongPager
          index={itemIndex}
          count={items.length}
          onSelect={setSelectedIndex}
          onRemove={() => onChangeItems(items.filter((other) => other !== item))}
        />
      )}
      {preview.error ? (
        <Notice tone="error" message={preview.error.message} />
      ) : (
        <>
          <DraftSummary
            draft={preview.draft}
            onChangeDetails={(details) => updateItem({ details: { ...item.details, ...details } })}
          />
          <SectionLabel
            label="Preview"
            value="Switch a line: chords or lyrics"
            valueColor="textSecondary"
          />
        </>
      )}
    </Column>
  );

  return (
    <>
      <ScreenHeader title="Check your import" subtitle={sourceName} onBack={onBack}>
        <IconButton
          icon="create-outline"
          accessibilityLabel="Edit the text"
          onPress={() => setIsEditingText(true)}
        />
      </ScreenHeader>
      <Column isFlexible style={styles.column}>
        <FlashList
          key={itemIndex}
          data={preview.rows}
          getItemType={(row) => row.kind}
          renderItem={({ item: row, index }) => (
            <PreviewRow
              row={row}
              isFirst={index === 0}
              isLast={index === preview.rows.length - 1}
              onSetKind={setLineKind}
            />
          )}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
        />
      </Column>
      <ScreenFooter>
        <CapHint addedCount={items.length} />
        <Button
          label={
            items.length === 1 ? 'Save to library' : `Save ${formatCount(items.length, 'song')}`
          }
          icon="checkmark"
          isBusy={isSaving}
          isDisabled={Boolean(preview.error)}
          onPress={saveSongs}
        />
      </ScreenFooter>
    </>
  );
}

const createStyles = ({ gutter }) => ({
  column: { width: '100%', maxWidth: sizes.contentWidth + 2 * gutter, alignSelf: 'center' },
  content: { paddingHorizontal: gutter },
  header: { paddingBottom: spacingScale.md },
});

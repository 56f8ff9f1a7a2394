import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { CapoPicker } from '../../../components/music/CapoPicker';
import { KeyShiftControl } from '../../../components/music/KeyShiftControl';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { useStoreActions } from '../../../contexts/StoresContext';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatItemKey } from '../../../lib/stage/setlistItems';
import { MAX_ENTRY_NOTES_LENGTH } from '../../../lib/stage/setlistSchema';

// The stored notes are trimmed and arrive asynchronously, so the field keeps its own text.
function NotesField({ initialNotes, onChange }) {
  const [text, setText] = useState(initialNotes ?? '');
  function handleChangeText(nextText) {
    setText(nextText);
    onChange(nextText.trim() || null);
  }
  return (
    <TextField
      label="Notes"
      placeholder="Shown on stage, such as “Start soft”"
      maxLength={MAX_ENTRY_NOTES_LENGTH}
      enterKeyHint="done"
      value={text}
      onChangeText={handleChangeText}
    />
  );
}

function KeyFields({ item: { song, entry, soundingKey }, onChange }) {
  const hasOverride = entry.keyOverride !== null || entry.capoOverride !== null;
  return (
    <>
      <SectionLabel label="Key in this setlist" />
      <KeyShiftControl
        transpose={song.transpose}
        soundingKey={soundingKey}
        onChange={(keyOverride) => onChange({ keyOverride })}
      />
      <SectionLabel label="Capo in this setlist" />
      <CapoPicker capo={song.capo} onChange={(capoOverride) => onChange({ capoOverride })} />
      <Button
        label="Use the library’s key and capo"
        variant="plain"
        isCompact
        isDisabled={!hasOverride}
        onPress={() => onChange({ keyOverride: null, capoOverride: null })}
      />
    </>
  );
}

/** Edits one entry. Each change is saved at once. */
export function EntrySheet({ setlistId, item, index, isVisible, onClose }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { updateEntry, removeEntry, insertEntry } = useStoreActions('setlists');
  const { showToast } = useStoreActions('toasts');
  const afterCloseRef = useRef(null);
  const saveChanges = (changes) => runAction(() => updateEntry(setlistId, item.id, changes));

  function closeAndRun(action) {
    afterCloseRef.current = action;
    onClose();
  }

  function handleClosed() {
    afterCloseRef.current?.();
    afterCloseRef.current = null;
  }

  async function removeWithUndo() {
    await removeEntry(setlistId, item.id);
    showToast({
      message: `Removed “${item.title}”`,
      action: {
        label: 'Undo',
        onPress: () => runAction(() => insertEntry(setlistId, index, item.entry)),
      },
    });
  }

  return (
    <BottomSheet
      title={item.title}
      subtitle={formatItemKey(item, { includesShapes: true })}
      doneLabel="Done"
      isVisible={isVisible}
      onClose={onClose}
      onClosed={handleClosed}
    >
      <NotesField
        key={item.id}
        initialNotes={item.entry.notes}
        onChange={(notes) => saveChanges({ notes })}
      />
      {item.song && <KeyFields item={item} onChange={saveChanges} />}
      <Row gap="sm" align="stretch">
        <Button
          label="Start here"
          icon="play"
          variant="raised"
          style={FLEXIBLE}
          onPress={() =>
            closeAndRun(() => navigation.navigate('Gig', { setlistId, startIndex: index }))
          }
        />
        <Button
          label="Remove"
          icon="trash-outline"
          variant="destructive"
          style={FLEXIBLE}
          onPress={() => closeAndRun(() => runAction(removeWithUndo))}
        />
      </Row>
    </BottomSheet>
  );
}

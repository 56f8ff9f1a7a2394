import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ScreenFooter } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { TextField } from '../../../components/ui/TextField';
import { ContentColumn } from './ContentColumn';
import { useHardwareBack } from './useHardwareBack';

/** Edits the source text of an import item. `onDone` receives the text, which is converted only then. */
export function ItemTextEditor({ item, onEdit, onDone }) {
  const [text, setText] = useState(item.text);
  const finishEditing = () => onDone(text);
  useHardwareBack(finishEditing);

  function handleChangeText(nextText) {
    if (text === item.text) onEdit();
    setText(nextText);
  }

  return (
    <>
      <ScreenHeader title="Edit the text" subtitle={item.sourceName} onBack={finishEditing} />
      <ContentColumn>
        <TextField
          label="Chord sheet"
          isLabelHidden
          isSource
          value={text}
          onChangeText={handleChangeText}
        />
      </ContentColumn>
      <ScreenFooter>
        <Button label="Preview" onPress={finishEditing} />
      </ScreenFooter>
    </>
  );
}

import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { ScreenFooter } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SplitPanes } from '../../../components/ui/SplitPanes';
import { TextField } from '../../../components/ui/TextField';
import { spacingScale } from '../../../constants/tokens';
import { useStyles } from '../../../hooks/useStyles';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { TextPreview } from './TextPreview';
import { useHardwareBack } from './useHardwareBack';

/** Edits the source text of an import item. `onDone` receives the text, and a split window previews it meanwhile. */
export function ItemTextEditor({ item, onEdit, onDone }) {
  const styles = useStyles(createStyles);
  const { isSplit, isLandscape } = useWindowLayout();
  const [text, setText] = useState(item.text);
  const finishEditing = () => onDone(text);
  useHardwareBack(finishEditing);

  function handleChangeText(nextText) {
    if (text === item.text) onEdit();
    setText(nextText);
  }

  const preview = isSplit && <TextPreview item={item} text={text} />;

  // In portrait, half the width would wrap the lines and separate chords from their lyrics.
  return (
    <>
      <ScreenHeader title="Edit the text" subtitle={item.sourceName} onBack={finishEditing} />
      <SplitPanes secondPane={isLandscape && preview}>
        <TextField
          label="Chord sheet"
          isLabelHidden
          isSource
          value={text}
          onChangeText={handleChangeText}
          style={styles.field}
        />

        {!isLandscape && preview}
        <ScreenFooter>
          <Button label={isSplit ? 'Done' : 'Preview'} onPress={finishEditing} />
        </ScreenFooter>
      </SplitPanes>
    </>
  );
}

const createStyles = ({ gutter }) => ({
  field: { marginHorizontal: gutter, marginTop: spacingScale.xs },
});

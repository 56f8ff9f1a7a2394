import { useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChartView } from '../../../components/music/chart/ChartView';
import { Notice } from '../../../components/ui/Notice';
import { Column } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { defaultChartFontSizes, spacingScale } from '../../../constants/tokens';
import { useRunAction } from '../../../hooks/useRunAction';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useStyles } from '../../../hooks/useStyles';
import { getLineAt, hasUnconvertedLines, insertSnippet } from '../../../lib/library/editText';
import { buildFormChart, convertFormText } from '../../../lib/library/songForm';
import { ChordToolbar } from './ChordToolbar';
import { useSettledText } from './useSettledText';

const PLACEHOLDER = 'Verse 1:\n[G]Amazing [C]grace, how [G]sweet the sound';
const LINE_PREVIEW_HEIGHT = 64;

function LinePreview({ line }) {
  const styles = useStyles(createStyles);
  const chart = useMemo(() => buildFormChart({ chordPro: line }).value, [line]);
  return (
    <View aria-hidden style={styles.linePreview}>
      {chart && (
        <ChartView chart={chart} fontSize={defaultChartFontSizes.phone} showsBarNumbers={false} />
      )}
    </View>
  );
}

/** The ChordPro field with its toolbar. `showsLinePreview` renders the line at the cursor. */
export function ChartTextEditor({ form, showsLinePreview }) {
  const styles = useStyles(createStyles);
  const runAction = useRunAction();
  const { field, fieldState } = useController({ control: form.control, name: 'chordPro' });
  const { value: text, onChange } = field;
  const originalKey = useWatch({ control: form.control, name: 'originalKey' });
  const [cursor, setCursor] = useState(text.length);
  // The selection is controlled only until the input reports it: a permanently controlled
  // selection makes the cursor jump on Android.
  const [requestedSelection, setRequestedSelection] = useState();
  const settledText = useSettledText(text);
  const needsConversion = useMemo(() => hasUnconvertedLines(settledText), [settledText]);

  const handleInsert = useStableCallback((snippet) => {
    const result = insertSnippet(text, cursor, snippet);
    onChange(result.text);
    setCursor(result.cursor);
    setRequestedSelection({ start: result.cursor, end: result.cursor });
  });

  function handleSelectionChange({ nativeEvent }) {
    setCursor(nativeEvent.selection.start);
    setRequestedSelection(undefined);
  }

  const handleConvert = () =>
    runAction(() => form.reset(convertFormText(form.getValues()), { keepDefaultValues: true }));

  return (
    <Column isFlexible gap="sm">
      <Column isFlexible gap="sm" style={styles.text}>
        <TextField
          label="Chart text"
          isLabelHidden
          isSource
          placeholder={PLACEHOLDER}
          value={text}
          onChangeText={onChange}
          selection={requestedSelection}
          onSelectionChange={handleSelectionChange}
          error={fieldState.error?.message}
        />
        {needsConversion && (
          <Notice
            message="This text has chords above the lyrics, or a header."
            action={{ label: 'Convert', onPress: handleConvert }}
          />
        )}
      </Column>
      {showsLinePreview && <LinePreview line={getLineAt(text, cursor)} />}
      <ChordToolbar musicalKey={originalKey} onInsert={handleInsert} />
    </Column>
  );
}

const createStyles = ({ gutter }) => ({
  text: { paddingHorizontal: gutter },
  linePreview: { height: LINE_PREVIEW_HEIGHT, marginVertical: -spacingScale.xs },
});

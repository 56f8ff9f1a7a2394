import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { FLEXIBLE, Row } from '../../../components/ui/Stack';
import { TextField } from '../../../components/ui/TextField';
import { findLoopError, suggestLoop } from '../../../lib/playback/loops';
import { SectionLoops } from '../controls/SectionLoops';

/** Sets the loop by bar numbers, or starts choosing it in the chart. */
export function LoopForm({ studio, onDone }) {
  const { chart, player, loop, saveLoop, startLoopSelection } = studio;
  const [texts, setTexts] = useState(() => {
    const { startBar, endBar } = loop ?? suggestLoop(chart, player.getState().barIndex);
    return { startBar: String(startBar), endBar: String(endBar) };
  });
  const [errorMessage, setErrorMessage] = useState(null);

  async function applyLoop(nextLoop) {
    const message = nextLoop && findLoopError(nextLoop, chart.bars.length);
    setErrorMessage(message);
    if (!message && (await saveLoop(nextLoop))) onDone();
  }

  function handleTapBars() {
    startLoopSelection();
    onDone();
  }

  const renderField = (name, label) => (
    <TextField
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={texts[name]}
      onChangeText={(text) => setTexts({ ...texts, [name]: text })}
      style={FLEXIBLE}
    />
  );

  return (
    <>
      <SectionLoops chart={chart} loop={loop} onChange={applyLoop} />
      <Row gap="md">
        {renderField('startBar', 'First bar')}
        {renderField('endBar', 'Last bar')}
      </Row>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label="Loop these bars"
        icon="repeat"
        onPress={() =>
          applyLoop({ startBar: Number(texts.startBar), endBar: Number(texts.endBar) })
        }
      />
      <Row gap="sm">
        <Button
          label="Tap the bars"
          icon="hand-left-outline"
          variant="raised"
          onPress={handleTapBars}
          style={FLEXIBLE}
        />
        {loop && (
          <Button
            label="Clear loop"
            variant="raised"
            onPress={() => applyLoop(null)}
            style={FLEXIBLE}
          />
        )}
      </Row>
    </>
  );
}

import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../tests/support/renderApp';

const BOARD_LAYOUT = { x: 0, y: 0, width: 358, height: 288 };
const C3_MIDI_NOTE = 48;

it('plays the note of a tapped fret', async () => {
  const { synthesizer } = await renderApp();
  await pressControl('Learn', 'tab');
  await pressControl('Start lesson');
  fireEvent(await screen.findByTestId('fretboard'), 'layout', {
    nativeEvent: { layout: BOARD_LAYOUT },
  });
  await pressControl('String 5, fret 3');
  expect(synthesizer.playNotes).toHaveBeenCalledWith([C3_MIDI_NOTE], { intervalMs: 0 });
});

import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';
import { PedalListener } from './PedalListener';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

function renderListener() {
  const controls = { startListening: jest.fn(), stopListening: jest.fn() };
  const onKeyPress = jest.fn();
  useKeyEventListener.mockReturnValue(controls);
  render(<PedalListener onKeyPress={onKeyPress} />);
  const [emitEvent, options] = useKeyEventListener.mock.lastCall;
  return { controls, onKeyPress, emitEvent, options };
}

it('reports a held key once', () => {
  const { emitEvent, onKeyPress } = renderListener();
  emitEvent({ key: 'PageDown', repeat: false });
  emitEvent({ key: 'PageDown', repeat: true });
  expect(onKeyPress.mock.calls).toEqual([['PageDown']]);
});

it('requests the repeat flag', () => {
  expect(renderListener().options.captureModifiers).toBe(true);
});

it('regains the focus after an arrow key on Android only', () => {
  const { emitEvent, controls } = renderListener();
  emitEvent({ key: 'ArrowDown', repeat: false });
  expect(controls.startListening).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestMicrophoneServices } from '../../tests/support/services/createTestMicrophoneServices';
import { ServicesContext } from '../contexts/ServicesContext';
import { usePitch } from './usePitch';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function renderPitch({ isEnabled = true, status = 'listening' } = {}) {
  const services = createTestMicrophoneServices();
  services.microphone.status = status;
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return { ...services, ...renderHook(() => usePitch({ isEnabled }), { wrapper }) };
}

function changeAppState(appState) {
  AppState.currentState = appState;
  act(() => AppState.addEventListener.mock.calls.at(-1)[1](appState));
}

const listPromptFlags = (microphone) =>
  microphone.startListening.mock.calls.map(([{ canPrompt }]) => canPrompt);

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  AppState.currentState = 'active';
});

describe('usePitch', () => {
  it('returns the pitch that the microphone hears', () => {
    const { microphone, result } = renderPitch();
    act(() => microphone.emitNote(45));
    expect(result.current).toMatchObject({ status: 'listening', pitch: { midiNote: 45 } });
  });

  it('does not open the microphone while disabled', () => {
    expect(renderPitch({ isEnabled: false }).microphone.startListening).not.toHaveBeenCalled();
  });

  it('releases the microphone on blur', () => {
    const { microphone, rerender } = renderPitch();
    useIsFocused.mockReturnValue(false);
    rerender();
    expect(microphone.isListening()).toBe(false);
  });

  it('releases the microphone in the background', () => {
    const { microphone } = renderPitch();
    changeAppState('background');
    expect(microphone.isListening()).toBe(false);
  });

  it('listens again without a prompt on returning to the foreground', () => {
    const { microphone } = renderPitch();
    changeAppState('background');
    changeAppState('active');
    expect(listPromptFlags(microphone)).toEqual([true, false]);
  });

  it('prompts again on retryListening', () => {
    const { microphone, result } = renderPitch({ status: 'refused' });
    act(() => result.current.retryListening());
    expect(listPromptFlags(microphone)).toEqual([true, true]);
  });
});

import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../tests/support/renderApp';

async function playLowString() {
  const services = await renderApp({ settings: { tuningId: 'dropD' } });
  await pressControl('Settings');
  await pressControl('Tuner');
  await pressControl('String 6, D');
  return services;
}

it('plays the reference tone of the pressed string', async () => {
  const { synthesizer } = await playLowString();
  expect(synthesizer.playNotes).toHaveBeenCalledWith([38], expect.anything());
});

it('does not mark a string from its own reference tone', async () => {
  const { microphone } = await playLowString();
  act(() => microphone.emitNote(38, 20));
  expect(screen.queryByLabelText('String 6, D, in tune')).toBeNull();
});

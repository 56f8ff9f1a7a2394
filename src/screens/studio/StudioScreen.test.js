import { screen } from '@testing-library/react-native';
import { layOutChart, pressControl, renderApp } from '../../../tests/support/renderApp';
import { createSampleSongs } from '../../../tests/support/songFixtures';

async function openStudio() {
  const services = await renderApp({ songs: createSampleSongs() });
  await pressControl('Amazing Grace');
  await layOutChart();
  return services;
}

it('goes to a tapped bar', async () => {
  await openStudio();
  await pressControl(/^Bar 6,/);
  expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({
    text: 'Bar 6 of 64',
  });
});

it('keeps the screen awake while playing', async () => {
  const { screenLock } = await openStudio();
  await pressControl('Play');
  await screen.findByRole('button', { name: 'Pause' });
  expect(screenLock.keepAwake).toHaveBeenCalledTimes(1);
});

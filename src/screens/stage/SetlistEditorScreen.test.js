import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGigData } from '../../../tests/support/gigFixtures';
import { pressControl, renderApp } from '../../../tests/support/renderApp';

async function openEditor(options) {
  const services = await renderApp(createGigData(options));
  await pressControl('Stage', 'tab');
  await pressControl('Edit Friday');
  return services;
}

async function chooseOption(name) {
  await pressControl('Setlist options');
  await pressControl(name);
}

it('renames the setlist', async () => {
  await openEditor();
  await chooseOption('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Saturday');
  await pressControl('Save');
  expect(await screen.findByRole('heading', { name: 'Saturday' })).toBeOnTheScreen();
});

it('opens the copy of a duplicated setlist', async () => {
  await openEditor();
  await chooseOption('Duplicate');
  expect(await screen.findByRole('heading', { name: 'Friday (copy)' })).toBeOnTheScreen();
});

it('returns a removed entry to its index with Undo', async () => {
  await openEditor();
  await pressControl('2. Ballad');
  await pressControl('Remove');
  await screen.findByLabelText('2. Closer');
  await pressControl('Undo');
  expect(await screen.findByLabelText('2. Ballad')).toBeOnTheScreen();
});

it('prints the charts in the keys of the entries', async () => {
  const { printer } = await openEditor({
    entries: [{ songId: 'Opener', keyOverride: 2 }, 'erased-song'],
  });
  await chooseOption('Print all charts');
  await waitFor(() =>
    expect(printer.printHtml).toHaveBeenCalledWith(expect.stringContaining('Sounds in A')),
  );
});

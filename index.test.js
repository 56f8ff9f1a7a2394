import { screen } from '@testing-library/react-native';
import { launchProductionApp } from './tests/support/launchProductionApp';
import { pressControl } from './tests/support/renderApp';

it.each(['Learn', 'Stage'])(
  'opens %s on the production services without build settings',
  async (tabName) => {
    await launchProductionApp();
    await pressControl(tabName, 'tab');
    expect(await screen.findByRole('heading', { name: tabName })).toBeOnTheScreen();
  },
);

it('says that accounts are not set up', async () => {
  await launchProductionApp();
  await pressControl('Settings');
  expect(await screen.findByText('Accounts are not set up')).toBeOnTheScreen();
});

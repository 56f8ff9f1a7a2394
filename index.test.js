import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

it('starts on the production services with an empty library', async () => {
  require('./index');
  const [Root] = registerRootComponent.mock.calls[0];
  render(<Root />);
  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});

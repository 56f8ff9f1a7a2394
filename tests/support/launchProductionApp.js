import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));

/**
 * Renders the production index.js with the build's `settings`, and waits for the empty library.
 * index.js reads them once, so all tests of one file must pass the same `settings`.
 */
export async function launchProductionApp(settings = {}) {
  // For the same reason as in renderApp.
  jest.useFakeTimers();
  Object.assign(process.env, settings);
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await screen.findByText('No songs yet', { includeHiddenElements: true });
  const skipButton = screen.queryByRole('button', { name: 'Skip' });
  if (skipButton) fireEvent.press(skipButton);
}

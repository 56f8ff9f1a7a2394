import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { pressControl, renderApp } from '../../tests/support/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

it.each([
  ['slide_from_bottom', false],
  ['fade', true],
])('opens Plans with the animation %s if reduced motion is %s', async (expected, isReduced) => {
  useReducedMotion.mockReturnValue(isReduced);
  await renderApp();
  await pressControl(/^Teach/, 'tab');
  await screen.findByRole('button', { name: /^Get Premium/ });
  const nativeScreens = screen.UNSAFE_root.findAll(({ props }) => props.stackAnimation);
  expect(nativeScreens.at(-1).props.stackAnimation).toBe(expected);
});

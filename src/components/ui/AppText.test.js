import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './AppText';

jest.mock('../../contexts/AppearanceContext', () => ({ useAppearance: () => ({ colors: {} }) }));

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
// On Android the live region is read by the system, and an announcement would repeat it.
const getExpectedCalls = (text) => (Platform.OS === 'ios' ? [[text]] : []);

beforeEach(() => announce.mockClear());

it('makes live text a native live region', () => {
  render(<AppText aria-live="polite">18</AppText>);
  expect(screen.getByText('18')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('announces a change of live text on iOS, but not its first value', () => {
  render(<AppText aria-live="polite">{18} ms</AppText>);
  screen.rerender(<AppText aria-live="polite">{22} ms</AppText>);
  expect(announce.mock.calls).toEqual(getExpectedCalls('22 ms'));
});

it('announces an alert on iOS when it appears', () => {
  render(
    <AppText role="alert" aria-live="polite">
      Enter a title
    </AppText>,
  );
  expect(announce.mock.calls).toEqual(getExpectedCalls('Enter a title'));
});

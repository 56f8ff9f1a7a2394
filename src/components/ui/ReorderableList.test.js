import { fireEvent, screen } from '@testing-library/react-native';
import { createGigData } from '../../../tests/support/gigFixtures';
import { pressControl, renderApp } from '../../../tests/support/renderApp';

it('moves an item with a screen reader action', async () => {
  await renderApp(createGigData());
  await pressControl('Stage', 'tab');
  await pressControl('Edit Friday');
  fireEvent(await screen.findByLabelText('Reorder Closer'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveToTop' },
  });
  expect(await screen.findByLabelText('1. Closer')).toBeOnTheScreen();
});

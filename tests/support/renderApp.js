import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { STACK_ROUTES } from '../../src/navigation/stackRoutes';
import { TABS } from '../../src/navigation/tabs';
import { createSeededServices } from './loadTestStores';

const CHART_LAYOUT = { x: 0, y: 0, width: 390, height: 560 };

// Loading every screen here keeps Jest's transform time out of the tests' timeouts.
for (const route of [...TABS, ...STACK_ROUTES]) route.getComponent();

/** Renders the whole app and waits for its first screen. `options` are those of createSeededServices. */
export async function renderApp(options) {
  // A real timer, such as that of a navigation transition, can set state between two act() calls.
  jest.useFakeTimers();
  const services = createSeededServices(options);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Presses the control named `name` once it exists. */
export async function pressControl(name, role = 'button') {
  await fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1));
}

/** Gives the chart on screen a phone's size, since Jest computes no layout. */
export async function layOutChart() {
  fireEvent(await screen.findByTestId('chart'), 'layout', {
    nativeEvent: { layout: CHART_LAYOUT },
  });
}

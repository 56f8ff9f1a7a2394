import { render, screen } from '@testing-library/react-native';
import { VirtualList } from './VirtualList';

function renderCell(onLayout) {
  const Cell = VirtualList({}).props.CellRendererComponent;
  render(<Cell testID="cell" index={3} onLayout={onLayout} />);
  return { Cell, sendLayoutEvent: screen.getByTestId('cell').props.onLayout };
}

it('drops a layout event that arrives after its cell unmounted', () => {
  const onLayout = jest.fn();
  const { sendLayoutEvent } = renderCell(onLayout);
  screen.unmount();
  sendLayoutEvent({});
  expect(onLayout).not.toHaveBeenCalled();
});

it('sends a late layout event to the handler of the current index', () => {
  const onCurrentLayout = jest.fn();
  const { Cell, sendLayoutEvent } = renderCell(jest.fn());
  screen.rerender(<Cell testID="cell" index={0} onLayout={onCurrentLayout} />);
  sendLayoutEvent({});
  expect(onCurrentLayout).toHaveBeenCalledTimes(1);
});

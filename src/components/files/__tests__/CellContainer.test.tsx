import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { CellContainer } from '@/components/files/list/CellContainer';

/** Returns a function that sends a layout event to a cell that has since been removed. */
function removeLastCell(Cell: typeof CellContainer | undefined) {
  const createList = (names: string[]) => (
    <FlashList
      data={names}
      CellRendererComponent={Cell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
  render(createList(['first', 'last']));
  const cells = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.onLayout);
  const onLayout = cells.at(-1)?.props.onLayout;
  screen.rerender(createList(['first']));
  return () => onLayout({ nativeEvent: { layout: { width: 100, height: 60 } } });
}

test('ignores the layout event of a removed cell', () => {
  expect(removeLastCell(CellContainer)).not.toThrow();
});

test('reports a late layout event of a recycled cell to its current handler', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  render(<CellContainer onLayout={previousHandler} />);
  const { onLayout } = screen.UNSAFE_getByType(View).props;
  screen.rerender(<CellContainer onLayout={currentHandler} />);

  onLayout({});

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalled();
});

test('is still needed, because the default cell throws', () => {
  expect(removeLastCell(undefined)).toThrow('index out of bounds');
});

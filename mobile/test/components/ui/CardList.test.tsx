import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CardList } from '../../../src/components/ui/CardList';

jest.useFakeTimers();

function createList(ids) {
  return <CardList items={ids.map((id) => ({ id }))} renderItem={({ id }) => <Text>{id}</Text>} fallback={null} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

// Fails without the patch of @shopify/flash-list.
test('ignores a layout event that arrives after its row was removed', () => {
  render(createList(['first', 'second']));
  const handleLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(createList(['first']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 100 } } })).not.toThrow();
});

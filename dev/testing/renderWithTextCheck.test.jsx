import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import { create } from 'zustand';
import { renderWithTextCheck } from './renderWithTextCheck';

test('throws when an update renders a number outside Text', () => {
  const useCounter = create(() => ({ count: null }));
  function Counter() {
    return <View>{useCounter().count}</View>;
  }
  renderWithTextCheck(<Counter />);

  expect(() => act(() => useCounter.setState({ count: 0 }))).toThrow('String "0" is in <View>');
});

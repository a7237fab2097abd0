import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { Text } from '../Text';
import { QueryView } from './QueryView';

function renderQuery(query) {
  renderComponent(<QueryView query={query}>{(name) => <Text>{name}</Text>}</QueryView>);
}

test('shows cached data although its refetch failed', () => {
  renderQuery({ data: 'Dawn Patrol', isError: true, error: new Error('timeout') });

  expect(screen.getByText('Dawn Patrol')).toBeOnTheScreen();
});

test('says that the phone is offline when nothing is cached', () => {
  renderQuery({ isPaused: true });

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('refetches a failed query on Retry', async () => {
  const refetch = jest.fn();
  renderQuery({ isError: true, error: new Error('timeout'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

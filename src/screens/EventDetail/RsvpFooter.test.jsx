import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { RsvpFooter } from './RsvpFooter';

test('a started ride opens Record in the mode of a ride', () => {
  const navigation = { navigate: jest.fn() };
  const event = { status: 'scheduled', startAt: '2020-01-01T09:00Z', sport: 'ride', routeId: null };
  renderComponent(
    <NavigationContext value={navigation}>
      <RsvpFooter event={event} />
    </NavigationContext>,
  );

  fireEvent.press(screen.getByRole('button'));

  expect(navigation.navigate).toHaveBeenCalledWith('Record', { mode: 'ride' });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { DistanceField } from './DistanceField';

test.each([
  ['10.5', 10_500],
  ['10,5', 10_500],
  [' 5. ', 5000],
  ['', null],
  ['1,234', NaN],
  ['ten', NaN],
  ['-3', NaN],
])('reads %p km as %p m', (text, expectedM) => {
  const onChange = jest.fn();
  renderComponent(<DistanceField label="Distance" value={1000} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Distance'), text);

  expect(onChange).toHaveBeenCalledWith(expectedM);
});

test('shows a stored distance in the user’s units', () => {
  renderComponent(<DistanceField label="Distance" value={10_000} />, { units: 'mi' });

  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('6.21');
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('@react-native-community/datetimepicker').default,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date('2027-03-02T07:30:00Z');

function buildProps() {
  return {
    mode: 'date',
    label: 'Date',
    value: new Date(0),
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

test('the wheel on iOS reports the chosen date', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const props = buildProps();
  render(<DateTimePicker {...props} />);

  fireEvent(screen.getByLabelText('Date'), 'change', {
    nativeEvent: { timestamp: CHOSEN_DATE.getTime() },
  });

  expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE);
});

describe('the dialog on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('does not reopen when its props change identity', () => {
    render(<DateTimePicker {...buildProps()} />);
    screen.rerender(<DateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the chosen date to the latest callbacks', () => {
    render(<DateTimePicker {...buildProps()} />);
    const props = buildProps();
    screen.rerender(<DateTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, CHOSEN_DATE);

    expect(props.onChange).toHaveBeenCalledWith(CHOSEN_DATE);
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when dismissed', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });
});

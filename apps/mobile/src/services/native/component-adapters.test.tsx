import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import { Gradient } from './Gradient';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

describe('Gradient', () => {
  function renderGradient(style) {
    render(
      <Gradient colors={['#000000', '#FFFFFF']} direction="horizontal" style={style}>
        <Text>4.5 millions</Text>
      </Gradient>,
    );
    return screen.root.findAll(node => typeof node.type === 'string');
  }

  it('applies the padding to the view that holds the children', () => {
    const [container] = renderGradient({ padding: 8 });

    expect(container).toHaveStyle({ padding: 8 });
  });

  it('rounds the background, which takes no part in the layout', () => {
    const [, background] = renderGradient([{ padding: 8 }, { borderRadius: 20 }]);

    expect(background).toHaveStyle({ position: 'absolute', inset: 0, borderRadius: 20 });
  });

  it('renders its children without a style', () => {
    renderGradient(undefined);

    expect(screen.getByText('4.5 millions')).toBeOnTheScreen();
  });
});

describe('DateTimePicker', () => {
  const selectedValue = new Date('2027-01-09T15:30:00Z');
  const props = {
    mode: 'time',
    value: new Date('2027-01-09T10:00:00Z'),
    timeZone: 'Africa/Algiers',
    locale: 'ar-DZ',
    colorScheme: 'light',
    accessibilityLabel: 'Time',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };

  function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  beforeEach(() => {
    jest.clearAllMocks();
    render(<DateTimePicker {...props} />);
  });

  if (Platform.OS === 'android') {
    it('opens a 24-hour dialog in the time zone', () => {
      expect(getDialogOptions()).toMatchObject({ is24Hour: true, timeZoneName: 'Africa/Algiers' });
    });

    it('keeps the open dialog when a callback prop changes', () => {
      screen.rerender(<DateTimePicker {...props} onChange={jest.fn()} />);

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('reports the confirmed value', () => {
      getDialogOptions().onValueChange({}, selectedValue);

      expect(props.onChange).toHaveBeenCalledWith(selectedValue);
    });

    it('reports no value on cancel', () => {
      getDialogOptions().onDismiss();

      expect(props.onChange).not.toHaveBeenCalled();
    });

    it.each(['onValueChange', 'onDismiss', 'onError'])('calls onDismiss after %s', callbackName => {
      getDialogOptions()[callbackName]({}, selectedValue);

      expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });
  } else {
    it('shows a 24-hour clock in the time zone', () => {
      expect(screen.getByLabelText('Time').props).toMatchObject({
        locale: 'en-GB',
        timeZoneName: 'Africa/Algiers',
      });
    });

    it('reports the selected value', () => {
      fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, selectedValue);

      expect(props.onChange).toHaveBeenCalledWith(selectedValue);
    });
  }
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SystemDateTimePicker } from '../../../src/services/native/SystemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View aria-label="Calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const PICKED_DATE = new Date(2099, 2, 10);

function buildPicker(props) {
  return (
    <SystemDateTimePicker
      mode="date"
      title="Date"
      initialValue={new Date()}
      {...props}
    />
  );
}

it('confirms the changed value on iOS only after Done', async () => {
  const onConfirm = jest.fn();
  render(buildPicker({ onConfirm }));
  fireEvent(
    await screen.findByLabelText('Calendar'),
    'valueChange',
    {},
    PICKED_DATE,
  );
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

describe('Android', () => {
  let platformReplacement;
  beforeEach(() => {
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
  });
  afterEach(() => platformReplacement.restore());

  it('does not reopen the dialog on a rerender', () => {
    render(buildPicker());
    screen.rerender(buildPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the value of the dialog', () => {
    const onConfirm = jest.fn();
    render(buildPicker({ onConfirm }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('cancels when the dialog is dismissed', () => {
    const onCancel = jest.fn();
    render(buildPicker({ onCancel }));
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();
    expect(onCancel).toHaveBeenCalled();
  });
});

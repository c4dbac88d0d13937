import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from '../../../src/components/common/DateField';
import { TimeField } from '../../../src/components/common/TimeField';
import { ServicesContext } from '../../../src/services';
import { createFakeServices } from '../../support/fakeServices';

function openPicker(FieldComponent, props = {}) {
  const onChange = jest.fn();
  render(
    <ServicesContext value={createFakeServices()}>
      <FieldComponent
        label="Start"
        value={null}
        onChange={onChange}
        {...props}
      />
    </ServicesContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Start/ }));
  return { onChange, picker: screen.getByLabelText('Picker') };
}

it('reports the local date of the picked instant', () => {
  const { onChange, picker } = openPicker(DateField);
  fireEvent(picker, 'confirm', new Date(2099, 2, 10, 0, 5));
  expect(onChange).toHaveBeenCalledWith('2099-03-10');
});

it('reports the picked time with two-digit hours', () => {
  const { onChange, picker } = openPicker(TimeField);
  fireEvent(picker, 'confirm', new Date(2099, 2, 10, 7, 5));
  expect(onChange).toHaveBeenCalledWith('07:05');
});

it('opens at minimumDate when the value is earlier', () => {
  const { picker } = openPicker(DateField, {
    value: '2099-03-01',
    minimumDate: '2099-03-10',
  });
  expect(picker).toHaveProp('initialValue', new Date(2099, 2, 10));
});

it('closes without a change on cancel', () => {
  const { onChange, picker } = openPicker(DateField);
  fireEvent(picker, 'cancel');
  expect(screen.queryByLabelText('Picker')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});

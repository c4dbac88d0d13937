import { useState } from 'react';
import { useServices } from '../../services';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateTimeFieldProps
  extends FieldProps, Omit<DateTimePickerProps, 'title' | 'onCancel'> {
  text: string | null;
  placeholder: string;
}

/** The field and the system picker that DateField and TimeField share. */
export function DateTimeField({
  text,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        value={text}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          initialValue={initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={value => {
            setIsPickerOpen(false);
            onConfirm(value);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

import dayjs from 'dayjs';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

const DEFAULT_TIME = '18:00';
// Pickers take a Date. No time zone changes its offset on this day, so every wall time exists.
const REFERENCE_DATE = '2001-01-10';

interface TimeFieldProps extends FieldProps {
  /** HH:mm */
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
}

export function TimeField({
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: TimeFieldProps) {
  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      text={value || null}
      placeholder={placeholder}
      initialValue={dayjs(
        `${REFERENCE_DATE}T${value || DEFAULT_TIME}`,
      ).toDate()}
      onConfirm={date => onChange(dayjs(date).format('HH:mm'))}
    />
  );
}

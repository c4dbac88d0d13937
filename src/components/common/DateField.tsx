import dayjs from 'dayjs';
import { formatShortDate } from '../../utils/dates';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './Field';

const DATE_FORMAT = 'YYYY-MM-DD';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD */
  value: string | null;
  onChange: (value: string) => void;
  placeholder?: string;
  /** A Date or YYYY-MM-DD. The bounds include their whole day. */
  minimumDate?: Date | string;
  maximumDate?: Date | string;
}

function clampDate(date: Date, minimum = date, maximum?: Date): Date {
  const raisedDate = date < minimum ? minimum : date;
  return maximum && raisedDate > maximum ? maximum : raisedDate;
}

export function DateField({
  value,
  onChange,
  placeholder = 'Choose',
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const minimum = minimumDate
    ? dayjs(minimumDate).startOf('day').toDate()
    : undefined;
  const maximum = maximumDate
    ? dayjs(maximumDate).endOf('day').toDate()
    : undefined;
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      text={value ? formatShortDate(value) : null}
      placeholder={placeholder}
      initialValue={clampDate(
        dayjs(value || undefined).toDate(),
        minimum,
        maximum,
      )}
      minimumDate={minimum}
      maximumDate={maximum}
      onConfirm={date => onChange(dayjs(date).format(DATE_FORMAT))}
    />
  );
}

import dayjs from 'dayjs';
import { useState } from 'react';
import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { useAppTheme } from '../../src/styles/theme';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** The browser's stand-in for the system date and time pickers. */
export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { isDark } = useAppTheme();
  const formatDate = (date: Date) => dayjs(date).format(INPUT_FORMATS[mode]);
  const [text, setText] = useState(formatDate(initialValue));
  const [isValid, setIsValid] = useState(true);
  const datePrefix =
    mode === 'time' ? dayjs(initialValue).format('YYYY-MM-DD[T]') : '';

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label="Done"
          isDisabled={!isValid}
          onPress={() => onConfirm(dayjs(datePrefix + text).toDate())}
        />
      }
    >
      <input
        required
        type={mode}
        aria-label={title}
        className={`date-time-input ${isDark ? 'dark' : ''}`}
        value={text}
        min={minimumDate && formatDate(minimumDate)}
        max={maximumDate && formatDate(maximumDate)}
        onChange={({ target }) => {
          setText(target.value);
          setIsValid(target.validity.valid);
        }}
      />
    </Sheet>
  );
}

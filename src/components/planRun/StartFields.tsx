import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { DateField } from '../common/DateField';
import { TimeField } from '../common/TimeField';
import type { RunFormValues } from './formValues';

/** The date and the wall time at the meeting point. */
export function StartFields() {
  const date = useController<RunFormValues, 'date'>({ name: 'date' });
  const time = useController<RunFormValues, 'time'>({ name: 'time' });
  return (
    <View style={fieldRowStyles.row}>
      <DateField
        label="Date"
        value={date.field.value}
        onChange={date.field.onChange}
        minimumDate={new Date()}
        error={date.fieldState.error?.message}
        style={layout.fill}
      />
      <TimeField
        label="Time"
        value={time.field.value}
        onChange={time.field.onChange}
        error={time.fieldState.error?.message}
        style={layout.fill}
      />
    </View>
  );
}

export const fieldRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});

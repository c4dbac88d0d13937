import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import type { DatePreset } from '../../api/generated';
import type { RunFilters } from '../../store/runFiltersSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Chip } from '../common/Chip';
import { DateField } from '../common/DateField';
import { Field } from '../common/Field';
import { DATE_PRESET_OPTIONS } from './filterOptions';

const DATE_FORMAT = 'YYYY-MM-DD';
const DEFAULT_RANGE_DAY_COUNT = 14;
const NO_DATES = { datePreset: null, fromDate: null, toDate: null };

interface DateFilterProps {
  label: string;
  filters: RunFilters;
  onChange: (changes: RunFilters) => void;
}

/** A preset or a custom range. Pressing the selected chip turns the filter off. */
export function DateFilter({ label, filters, onChange }: DateFilterProps) {
  const { datePreset, fromDate, toDate } = filters;
  const today = dayjs().format(DATE_FORMAT);

  function togglePreset(preset: DatePreset): void {
    onChange({
      ...NO_DATES,
      datePreset: preset === datePreset ? null : preset,
    });
  }

  function toggleCustomRange(): void {
    const defaultRange = {
      fromDate: today,
      toDate: dayjs().add(DEFAULT_RANGE_DAY_COUNT, 'day').format(DATE_FORMAT),
    };
    onChange(fromDate ? NO_DATES : { ...NO_DATES, ...defaultRange });
  }

  return (
    <Field label={label}>
      <View style={styles.chips}>
        {DATE_PRESET_OPTIONS.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === datePreset}
            onPress={() => togglePreset(option.value)}
          />
        ))}
        <Chip
          label="Dates"
          icon="calendar-range"
          isSelected={Boolean(fromDate)}
          onPress={toggleCustomRange}
        />
      </View>
      {fromDate && toDate ? (
        <View style={layout.row}>
          <DateField
            label="From"
            value={fromDate}
            minimumDate={today}
            onChange={date =>
              onChange({
                fromDate: date,
                toDate: date > toDate ? date : toDate,
              })
            }
            style={layout.fill}
          />
          <DateField
            label="To"
            value={toDate}
            minimumDate={fromDate}
            onChange={date => onChange({ toDate: date })}
            style={layout.fill}
          />
        </View>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface MultiChipGroupProps<Value> {
  options: Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** Wrapping chips of which one is selected. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Wrapping chips of which any number is selected. onChange receives values in option order. */
export function MultiChipGroup<Value>({
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>) {
  function toggleValue(toggledValue: Value): void {
    const isSelected = (value: Value) =>
      values.includes(value) !== (value === toggledValue);
    onChange(options.map(option => option.value).filter(isSelected));
  }

  return (
    <View style={styles.group}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm - 2 },
});

import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  preferencesChanged,
  type Appearance,
} from '../../store/preferencesSlice';
import { spacing } from '../../styles/tokens';
import type { UnitSystem } from '../../utils/units';
import { Field } from '../common/Field';
import { SegmentedControl } from '../common/SegmentedControl';
import { SettingsSection } from './SettingsSection';

const APPEARANCE_OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const UNIT_OPTIONS: { value: UnitSystem; label: string }[] = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
];

export function DisplaySettings() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return (
    <SettingsSection title="Display">
      <Field label="Appearance" style={styles.field}>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preferences.appearance}
          onChange={appearance => dispatch(preferencesChanged({ appearance }))}
        />
      </Field>
      <Field label="Units" style={styles.field}>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={preferences.unitSystem}
          onChange={unitSystem => dispatch(preferencesChanged({ unitSystem }))}
        />
      </Field>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: spacing.sm } });

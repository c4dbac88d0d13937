import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  StyleSheet,
  TextInput,
  View,
  type KeyboardTypeOptions,
} from 'react-native';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { Field, useInputStyles } from '../common/Field';
import { IconButton } from '../common/IconButton';
import { stepText, type NumberScale } from './numberScales';
import type { RunFormValues } from './formValues';

const MAX_TEXT_LENGTH = 12;

interface StepperFieldProps {
  name: 'pace' | 'length' | 'capacity';
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  scale: NumberScale;
  keyboardType: KeyboardTypeOptions;
  placeholder?: string;
}

/** A number of the run form that can be stepped or typed. */
export function StepperField({
  name,
  label,
  decreaseLabel,
  increaseLabel,
  scale,
  keyboardType,
  placeholder,
}: StepperFieldProps) {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController<RunFormValues, typeof name>({
    name,
  });
  const value = scale.parse(field.value);

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
    // Shows how the text was read: "5.30" becomes "5:30".
    if (!Number.isNaN(value) && scale.parse(scale.format(value)) === value) {
      field.onChange(scale.format(value));
    }
  }

  return (
    <Field label={label} error={fieldState.error?.message} style={layout.fill}>
      <View
        style={[
          inputStyles.box,
          styles.box,
          fieldState.error
            ? inputStyles.invalid
            : isFocused && inputStyles.focused,
        ]}
      >
        <IconButton
          icon="minus"
          label={decreaseLabel}
          isDisabled={value <= scale.minimum}
          onPress={() => field.onChange(stepText(scale, field.value, -1))}
        />
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          keyboardType={keyboardType}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholder={placeholder}
          placeholderTextColor={colors.onSurfaceVariant}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={1.2}
          selectTextOnFocus
          style={[inputStyles.text, styles.text]}
        />
        <IconButton
          icon="plus"
          label={increaseLabel}
          isDisabled={value >= scale.maximum}
          onPress={() => field.onChange(stepText(scale, field.value, 1))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 0, gap: 0 },
  text: { textAlign: 'center' },
});

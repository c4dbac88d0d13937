import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles, useAppTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Field, useInputStyles } from '../common/Field';
import { CODE_LENGTH } from './credentialSchemas';

const LABEL = 'Six-digit code';
const DIGIT_INDEXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

/** One text input drawn as a box for each digit, so that pasting and autofill work. */
export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values, Output>) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { isDark } = useAppTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code: string = field.value;
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    field.onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      onComplete();
    }
  }

  return (
    <Field
      label={LABEL}
      hint="It works for 15 minutes. Not there? Look in your spam folder."
      error={fieldState.error?.message}
    >
      <View>
        <View aria-hidden style={layout.row}>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.digit,
                fieldState.error
                  ? inputStyles.invalid
                  : index === activeIndex && inputStyles.focused,
              ]}
            >
              <AppText variant="detailTitle" maxFontSizeMultiplier={1.2}>
                {code[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          aria-label={LABEL}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={code}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = defineStyles(colors => ({
  digit: {
    flex: 1,
    minHeight: 58,
    paddingHorizontal: 0,
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.surface,
  },
}));

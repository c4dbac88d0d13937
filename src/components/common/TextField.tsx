import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { MAX_FONT_SCALE } from '../../styles/tokens';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useInputStyles();
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      style={style}
      isFocused={isFocused}
    >
      <View
        style={[
          styles.box,
          error ? styles.invalid : isFocused && styles.focused,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.text, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

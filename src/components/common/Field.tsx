import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii, sizes, spacing, typography } from '../../styles/tokens';
import { AppText } from './AppText';
import { useFieldRegistration } from './FieldScrollView';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
  /** For a tall control, below which the error would be off a small screen. */
  isErrorAbove?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  isFocused = false,
  isErrorAbove = false,
  children,
}: FieldLayoutProps) {
  const viewRef = useFieldRegistration({
    isInvalid: Boolean(error),
    isFocused,
  });
  const errorText = error ? (
    <AppText role="alert" variant="secondary" color="error">
      {error}
    </AppText>
  ) : null;
  return (
    <View ref={viewRef} style={[styles.field, style]}>
      <AppText variant="secondaryStrong" color="onSurfaceVariant">
        {label}
      </AppText>
      {isErrorAbove && errorText}
      {children}
      {!isErrorAbove && errorText}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs + 2 } });

/** The box that text fields, picker fields and steppers share. */
export const useInputStyles = defineStyles(colors => ({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accentForeground,
    boxShadow: `0 0 0 1px ${colors.accentForeground}`,
  },
  invalid: { borderColor: colors.error },
  text: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));

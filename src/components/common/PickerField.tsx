import { Keyboard } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet, on a map or in a system picker. */
export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Icon name={icon} size={20} color="onSurfaceVariant" />
        <AppText
          color={value ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          style={layout.fill}
        >
          {value ?? placeholder}
        </AppText>
      </Touchable>
    </Field>
  );
}

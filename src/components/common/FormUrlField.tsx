import type { FieldValues } from 'react-hook-form';
import { MAX_TYPED_URL_LENGTH } from '../../utils/webLinks';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormUrlField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      icon="link-variant"
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TYPED_URL_LENGTH}
      {...props}
    />
  );
}

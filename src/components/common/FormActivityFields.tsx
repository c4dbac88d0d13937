import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { Activity } from '../../api/generated';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { ChipGroup, MultiChipGroup } from './ChipGroup';
import { Field } from './Field';

interface FormFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

/** Selects one activity. */
export function FormActivityField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, Activity>,
) {
  const { field } = useController(props);
  return (
    <Field label="Activity">
      <ChipGroup
        options={ACTIVITY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** Selects any number of activities. */
export function FormActivitiesField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, Activity[]>,
) {
  const { field, fieldState } = useController(props);
  return (
    <Field label="Activities" error={fieldState.error?.message}>
      <MultiChipGroup
        options={ACTIVITY_OPTIONS}
        values={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

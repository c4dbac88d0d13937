import { useController, type Control } from 'react-hook-form';
import { ChipGroup, type Option } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormActivityField } from '../common/FormActivityFields';
import { FormTextField } from '../common/FormTextField';
import { MAX_ROUTE_NAME_LENGTH, type RouteFormValues } from './routeForm';

const VISIBILITY_OPTIONS: Option<'private' | 'shared'>[] = [
  { value: 'private', label: 'Private', icon: 'lock-outline' },
  { value: 'shared', label: 'Shared to the library', icon: 'earth' },
];

export const SHARING_CONSEQUENCE =
  'Any runner can find it and see exactly where it starts and ends.';

interface RouteFormFieldsProps {
  control: Control<RouteFormValues>;
}

export function RouteFormFields({ control }: RouteFormFieldsProps) {
  const isShared = useController({ control, name: 'isShared' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Route name"
        placeholder="Two bridges loop"
        maxLength={MAX_ROUTE_NAME_LENGTH}
        returnKeyType="done"
      />
      <FormActivityField control={control} name="activity" />
      <Field
        label="Who can see it"
        hint={
          isShared.value
            ? SHARING_CONSEQUENCE
            : 'Only you, and anyone who can see a run you plan on it.'
        }
      >
        <ChipGroup
          options={VISIBILITY_OPTIONS}
          value={isShared.value ? 'shared' : 'private'}
          onChange={visibility => isShared.onChange(visibility === 'shared')}
        />
      </Field>
    </>
  );
}

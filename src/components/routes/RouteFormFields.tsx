import { useController, type Control } from 'react-hook-form';
import { ACTIVITY_OPTIONS } from '../../config/activities';
import { ChipGroup, type Option } from '../common/ChipGroup';
import { Field } from '../common/Field';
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
  const activity = useController({ control, name: 'activity' }).field;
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
      <Field label="Activity">
        <ChipGroup
          options={ACTIVITY_OPTIONS}
          value={activity.value}
          onChange={activity.onChange}
        />
      </Field>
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

import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { TownSummary } from '../../api/generated';
import { AppText } from '../common/AppText';
import { PickerField } from '../common/PickerField';
import { Sheet } from '../common/Sheet';
import { TownSearch } from './TownSearch';

interface FormTownFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Its value is a town or null. */
  name: FieldPath<Values>;
  label: string;
}

export function FormTownField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormTownFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(town: TownSummary): void {
    setIsOpen(false);
    field.onChange(town);
  }

  return (
    <>
      <PickerField
        label={label}
        error={fieldState.error?.message}
        icon="map-marker-outline"
        value={field.value?.name}
        placeholder="Choose a town"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isTall
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <TownSearch autoFocus onSelect={handleSelect}>
          <AppText variant="secondary">
            Type the first letters of the town’s name.
          </AppText>
        </TownSearch>
      </Sheet>
    </>
  );
}

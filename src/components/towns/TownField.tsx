import { useState } from 'react';
import type { TownSummary } from '../../api/generated';
import { AppText } from '../common/AppText';
import type { FieldProps } from '../common/Field';
import { PickerField } from '../common/PickerField';
import { Sheet } from '../common/Sheet';
import { TownSearch } from './TownSearch';

interface TownFieldProps extends FieldProps {
  value: Pick<TownSummary, 'name'> | null;
  onChange: (town: TownSummary) => void;
}

export function TownField({ value, onChange, ...fieldProps }: TownFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(town: TownSummary): void {
    setIsOpen(false);
    onChange(town);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="map-marker-outline"
        value={value?.name}
        placeholder="Choose a town"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isTall
        title={fieldProps.label}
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

import { useState } from 'react';
import type { Currency } from '../../api/generated';
import { CURRENCIES, CURRENCY_CODES } from '../../config/currencies';
import { ChipGroup } from '../common/ChipGroup';
import type { FieldProps } from '../common/Field';
import { PickerField } from '../common/PickerField';
import { Sheet } from '../common/Sheet';

const OPTIONS = CURRENCY_CODES.map(value => ({
  value,
  label: CURRENCIES[value].name,
}));

interface CurrencyFieldProps extends FieldProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

export function CurrencyField({ onChange, ...fieldProps }: CurrencyFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="cash"
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={fieldProps.label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ChipGroup
          options={OPTIONS}
          value={fieldProps.value}
          onChange={currency => {
            setIsOpen(false);
            onChange(currency);
          }}
        />
      </Sheet>
    </>
  );
}

import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { LEVEL_OPTIONS } from '../../config/levels';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { Field } from '../common/Field';
import { SegmentedControl } from '../common/SegmentedControl';
import {
  createLengthScale,
  createPaceScale,
  type NumberScale,
} from './numberScales';
import type { RunFormValues } from './formValues';
import { fieldRowStyles } from './StartFields';
import { StepperField } from './StepperField';

interface EffortFieldsProps {
  capacityScale: NumberScale;
  capacityPlaceholder?: string;
}

/** The level, pace, capacity and length. */
export function EffortFields({
  capacityScale,
  capacityPlaceholder,
}: EffortFieldsProps) {
  const units = useUnitFormat();
  const { field: level } = useController<RunFormValues, 'level'>({
    name: 'level',
  });
  return (
    <>
      <Field label="Level">
        <SegmentedControl
          label="Level"
          options={LEVEL_OPTIONS}
          value={level.value}
          onChange={level.onChange}
        />
      </Field>
      <View style={fieldRowStyles.row}>
        <StepperField
          name="pace"
          label={`Pace (min/${units.lengthUnit})`}
          decreaseLabel="Faster"
          increaseLabel="Slower"
          scale={createPaceScale(units)}
          keyboardType="decimal-pad"
          placeholder="Any"
        />
        <StepperField
          name="capacity"
          label="Places"
          decreaseLabel="Fewer places"
          increaseLabel="More places"
          scale={capacityScale}
          placeholder={capacityPlaceholder}
          keyboardType="number-pad"
        />
      </View>
      <View style={fieldRowStyles.row}>
        <StepperField
          name="length"
          label={`Length (${units.lengthUnit})`}
          decreaseLabel="Shorter"
          increaseLabel="Longer"
          scale={createLengthScale(units)}
          keyboardType="decimal-pad"
          placeholder="Not set"
        />
      </View>
    </>
  );
}

import { View } from 'react-native';
import { LEVEL_OPTIONS } from '../../config/levels';
import { layout } from '../../styles/layout';
import { LevelBars } from '../common/LevelBars';
import { RadioOption } from '../common/RadioOption';

interface LevelPickerProps {
  value: number | null;
  onChange: (level: number) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps) {
  return (
    <View role="radiogroup" aria-label="Level" style={layout.stack}>
      {LEVEL_OPTIONS.map(option => (
        <RadioOption
          key={option.value}
          label={option.label}
          description={option.description}
          leading={<LevelBars level={option.value} />}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

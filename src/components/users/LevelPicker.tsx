import { View } from 'react-native';
import { LEVEL_OPTIONS } from '../../config/levels';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LevelBars } from '../common/LevelBars';
import { Touchable } from '../common/Touchable';

interface LevelPickerProps {
  value: number | null;
  onChange: (level: number) => void;
}

export function LevelPicker({ value, onChange }: LevelPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Level" style={layout.stack}>
      {LEVEL_OPTIONS.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              layout.wideRow,
              styles.option,
              isSelected && styles.selected,
            ]}
          >
            <LevelBars level={option.value} />
            <View style={layout.fill}>
              <AppText variant="bodyStrong">{option.label}</AppText>
              <AppText variant="secondary">{option.description}</AppText>
            </View>
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'accentForeground' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {
    borderColor: colors.accentForeground,
    backgroundColor: colors.primaryContainer,
  },
}));

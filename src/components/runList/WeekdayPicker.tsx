import { View } from 'react-native';
import { defineStyles } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { WEEKDAY_OPTIONS } from './filterOptions';

interface WeekdayPickerProps {
  /** ISO weekday numbers, in ascending order. */
  values: number[];
  onChange: (values: number[]) => void;
}

/** The seven days in one row, which chips of natural width would overflow. */
export function WeekdayPicker({ values, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAY_OPTIONS.map(({ value, label }) => {
        const isSelected = values.includes(value);
        const otherValues = values.filter(weekday => weekday !== value);
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? otherValues : [...values, value].sort())
            }
            style={styles.touchTarget}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'accentForeground' : 'onSurface'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: { flexDirection: 'row', marginHorizontal: -2 },
  touchTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    justifyContent: 'center',
  },
  day: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: {
    borderColor: colors.accentForeground,
    backgroundColor: colors.primaryContainer,
  },
}));

import { useWindowDimensions, View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

const SEGMENT_HIT_SLOP = { top: 3, bottom: 3 };
// Below this width, five enlarged labels would be truncated.
const MIN_WIDTH_FOR_LARGE_LABELS = 360;

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_LABELS;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              layout.tightRow,
              styles.segment,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'accentForeground' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={isNarrow ? 1 : 1.2}
            >
              {option.label}
            </AppText>
            {option.badgeCount ? (
              <CountBadge count={option.badgeCount} />
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));

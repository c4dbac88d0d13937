import { View } from 'react-native';
import { LEVEL_OPTIONS } from '../../config/levels';
import { defineStyles } from '../../styles/theme';

interface LevelBarsProps {
  level: number;
}

export function LevelBars({ level }: LevelBarsProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {LEVEL_OPTIONS.map(({ value }) => (
        <View
          key={value}
          style={[
            styles.bar,
            value <= level && styles.filled,
            { height: 3 + value * 2 },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.divider },
  filled: { backgroundColor: colors.accentForeground },
}));
